import {
  DAY_MS,
  DAYS_PER_WEEK,
  findNameIndex,
  HOUR_MS,
  MINUTE_MS,
  MONTH_NAMES,
  SECOND_MS,
  WEEKDAY_NAMES,
} from './calendar';

/** The meaning of one item of a date string. Offsets add up; for any other field the last item wins. */
interface DateItem {
  date?: { year: number | undefined; month: number; day: number };
  year?: number;
  /** Milliseconds since midnight. NaN if a component is out of range. */
  timeOfDay?: number;
  /** `direction` is 1 for "next", -1 for "last" and otherwise 0. */
  weekday?: { index: number; direction: number };
  monthOffset?: number;
  millisecondOffset?: number;
}

type Groups = Partial<Record<string, string>>;

const UNIT_OFFSETS = new Map<string, DateItem>([
  ['year', { monthOffset: 12 }],
  ['month', { monthOffset: 1 }],
  ['fortnight', { millisecondOffset: 2 * DAYS_PER_WEEK * DAY_MS }],
  ['week', { millisecondOffset: DAYS_PER_WEEK * DAY_MS }],
  ['day', { millisecondOffset: DAY_MS }],
  ['hour', { millisecondOffset: HOUR_MS }],
  ['minute', { millisecondOffset: MINUTE_MS }],
  ['min', { millisecondOffset: MINUTE_MS }],
  ['second', { millisecondOffset: SECOND_MS }],
  ['sec', { millisecondOffset: SECOND_MS }],
]);

const WORD_VALUES = new Map(Object.entries({ last: -1, this: 0, next: 1, yesterday: -1, today: 0, tomorrow: 1 }));
/** Bounds the cost of parsing, which consumes no steps. */
const MAX_DATE_LENGTH = 100;
const FIRST_TWENTIETH_CENTURY_SHORT_YEAR = 69;

function parseYear(digits: string): number {
  const year = Number(digits);
  return digits.length === 2 ? year + (year < FIRST_TWENTIETH_CENTURY_SHORT_YEAR ? 2000 : 1900) : year;
}

function readCalendarDate({ year, month = '', day }: Groups): DateItem {
  const monthNumber = Number(month) || findNameIndex(MONTH_NAMES, month) + 1;
  return { date: { year: year ? parseYear(year) : undefined, month: monthNumber, day: Number(day) } };
}

function readTimeOfDay({
  hour,
  minute = '0',
  second = '0',
  meridiem,
  zoneSign,
  zoneHour,
  zoneMinute,
}: Groups): DateItem {
  const isValid = Number(hour) <= (meridiem ? 12 : 23) && Number(minute) < 60 && Number(second) < 60;
  const hourOfDay = meridiem ? (Number(hour) % 12) + (meridiem === 'pm' ? 12 : 0) : Number(hour);
  const zoneOffset = Number(zoneHour ?? 0) * HOUR_MS + Number(zoneMinute ?? 0) * MINUTE_MS;
  return {
    timeOfDay: isValid ? hourOfDay * HOUR_MS + Number(minute) * MINUTE_MS + Number(second) * SECOND_MS : NaN,
    millisecondOffset: zoneSign === '+' ? -zoneOffset : zoneOffset,
  };
}

function readOffset({ count = '1', unit = 'day', ago }: Groups): DateItem {
  const factor = (WORD_VALUES.get(count) ?? Number(count.replace(' ', ''))) * (ago ? -1 : 1);
  const { monthOffset = 0, millisecondOffset = 0 } = UNIT_OFFSETS.get(unit) ?? {};
  return { monthOffset: monthOffset * factor, millisecondOffset: millisecondOffset * factor };
}

function readWeekday({ ordinal = 'this', weekday = '' }: Groups): DateItem {
  return { weekday: { index: findNameIndex(WEEKDAY_NAMES, weekday), direction: WORD_VALUES.get(ordinal) ?? 0 } };
}

function createNamePattern(names: readonly string[]): string {
  return names.map((name) => `${name}|${name.slice(0, 3)}`.toLowerCase()).join('|');
}

const MONTH_NAME = `(?<month>${createNamePattern(MONTH_NAMES)}|sept)`;
const CLOCK_TIME = String.raw`(?<hour>\d\d?):(?<minute>\d\d)(?::(?<second>\d\d(?:\.\d+)?))?`;
const ZONE_OFFSET = String.raw`(?<zoneSign>[-+])(?<zoneHour>\d\d):?(?<zoneMinute>\d\d)`;
const UNIT_NAME = `(?<unit>${[...UNIT_OFFSETS.keys()].join('|')})s?`;

/** Regular expression sources with the reader of their groups. The first that matches is used. */
const ITEM_RULES: [string, (groups: Groups) => DateItem][] = [
  [String.raw`(?<year>\d{4})[-/](?<month>\d\d?)[-/](?<day>\d\d?)(?:t(?=\d))?`, readCalendarDate],
  [String.raw`(?<year>\d{4})(?<month>\d\d)(?<day>\d\d)\b`, readCalendarDate],
  [String.raw`(?<month>\d\d?)/(?<day>\d\d?)(?:/(?<year>\d+))?`, readCalendarDate],
  [String.raw`(?<day>\d\d?)[ -]?${MONTH_NAME}\b(?:-(?<year>\d+))?`, readCalendarDate],
  [String.raw`${MONTH_NAME} (?<day>\d\d?)\b`, readCalendarDate],
  [String.raw`${CLOCK_TIME} ?(?:(?<meridiem>[ap]m)|${ZONE_OFFSET})?`, readTimeOfDay],
  [String.raw`(?<hour>\d\d?) ?(?<meridiem>[ap]m)`, readTimeOfDay],
  [String.raw`(?<count>(?:[-+] ?)?\d+|last|this|next)? ?${UNIT_NAME}(?<ago> ago)?\b`, readOffset],
  [String.raw`(?<count>yesterday|today|tomorrow)\b`, readOffset],
  [String.raw`(?:(?<ordinal>last|this|next) )?(?<weekday>${createNamePattern(WEEKDAY_NAMES)})\b`, readWeekday],
  [String.raw`(?<year>\d{4})\b`, ({ year }) => ({ year: Number(year) })],
  [String.raw`(?:now|utc|gmt|z)\b| `, () => ({})],
];

function readFirstItem(text: string): { item: DateItem; length: number } | undefined {
  for (const [source, readItem] of ITEM_RULES) {
    const match = new RegExp(source, 'y').exec(text);
    if (match) {
      return { item: readItem(match.groups ?? {}), length: match[0].length };
    }
  }
  return undefined;
}

function getWeekdayOffset({ index, direction }: NonNullable<DateItem['weekday']>, date: Date): number {
  const dayCount = (index - date.getUTCDay() + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = direction === 1 && dayCount > 0 ? 0 : direction;
  return dayCount + weekCount * DAYS_PER_WEEK;
}

function resolveItems(items: readonly DateItem[], baseTime: number): number | undefined {
  const { date: calendarDate, year, timeOfDay, weekday } = items.reduce((merged, item) => ({ ...merged, ...item }), {});
  const date = new Date(baseTime);
  if (calendarDate) {
    date.setUTCFullYear(calendarDate.year ?? year ?? date.getUTCFullYear(), calendarDate.month - 1, calendarDate.day);
  }
  if (calendarDate ? date.getUTCMonth() !== calendarDate.month - 1 : year !== undefined) {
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
  return resolveItems(items, baseTime);
}

/** Parses the `[[CC]YY]MMDDhhmm[.ss]` of `touch -t`. The year defaults to that of `baseTime`. */
export function parseTimestamp(text: string, baseTime: number): number | undefined {
  const pattern = /^(?<year>\d\d|\d{4})?(?<month>\d\d)(?<day>\d\d)(?<hour>\d\d)(?<minute>\d\d)(?:\.(?<second>\d\d))?$/;
  const groups = pattern.exec(text)?.groups;
  return groups && resolveItems([readCalendarDate(groups), readTimeOfDay(groups)], baseTime);
}
