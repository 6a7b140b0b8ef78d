import { DAYS_PER_WEEK, SECOND_MS } from './calendar';
import { type DateItem, readCalendarDate, readFirstItem, readTimeOfDay } from './date-items';

/** Bounds the cost of parsing, which consumes no steps. */
const MAX_DATE_LENGTH = 100;
const SINGLE_USE_FIELDS = ['date', 'year', 'timeOfDay', 'weekday'] as const;

function getWeekdayOffset({ index, direction }: NonNullable<DateItem['weekday']>, date: Date): number {
  const dayCount = (index - date.getUTCDay() + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = direction === 1 && dayCount > 0 ? 0 : direction;
  return dayCount + weekCount * DAYS_PER_WEEK;
}

function hasRepeatedField(items: readonly DateItem[]): boolean {
  return SINGLE_USE_FIELDS.some((field) => items.filter((item) => item[field] !== undefined).length > 1);
}

function resolveItems(items: readonly DateItem[], baseTime: number): number | undefined {
  const { date: calendarDate, year, timeOfDay, weekday } = items.reduce((merged, item) => ({ ...merged, ...item }), {});
  const date = new Date(baseTime);
  if (calendarDate) {
    date.setUTCFullYear(calendarDate.year ?? year ?? date.getUTCFullYear(), calendarDate.month - 1, calendarDate.day);
  }
  const isDayOutOfRange = calendarDate !== undefined && date.getUTCMonth() !== calendarDate.month - 1;
  const hasYearWithoutDate = calendarDate === undefined && year !== undefined;
  if (isDayOutOfRange || hasYearWithoutDate) {
    return undefined;
  }
  if (weekday && !calendarDate) {
    date.setUTCDate(date.getUTCDate() + getWeekdayOffset(weekday, date));
  }
  if (calendarDate || weekday || timeOfDay !== undefined || items.length === 0) {
    date.setUTCHours(0, 0, 0, timeOfDay ?? 0);
  }
  date.setUTCMonth(items.reduce((month, { monthOffset = 0 }) => month + monthOffset, date.getUTCMonth()));
  date.setTime(items.reduce((time, { millisecondOffset = 0 }) => time + millisecondOffset, date.getTime()));
  return Number.isNaN(date.getTime()) ? undefined : date.getTime();
}

/** Parses the common forms of a GNU date string (`date -d`), relative to `baseTime`. Returns undefined if invalid. */
export function parseDate(text: string, baseTime: number): number | undefined {
  if (/^@-?\d+(\.\d+)?$/.test(text)) {
    return resolveItems([{ millisecondOffset: Number(text.slice(1)) * SECOND_MS }], 0);
  }
  if (text.length > MAX_DATE_LENGTH) {
    return undefined;
  }
  const items: DateItem[] = [];
  let remainingText = text.toLowerCase().replace(/[\s,]+/g, ' ');
  while (remainingText !== '') {
    const result = readFirstItem(remainingText);
    if (!result) {
      return undefined;
    }
    items.push(result.item);
    remainingText = remainingText.slice(result.length);
  }
  return hasRepeatedField(items) ? undefined : resolveItems(items, baseTime);
}

/** Parses the `[[CC]YY]MMDDhhmm[.ss]` of `touch -t`. The year defaults to that of `baseTime`. */
export function parseTimestamp(text: string, baseTime: number): number | undefined {
  const pattern = /^(?<year>\d\d|\d{4})?(?<month>\d\d)(?<day>\d\d)(?<hour>\d\d)(?<minute>\d\d)(?:\.(?<second>\d\d))?$/;
  const groups = pattern.exec(text)?.groups;
  return groups && resolveItems([readCalendarDate(groups), readTimeOfDay(groups)], baseTime);
}
