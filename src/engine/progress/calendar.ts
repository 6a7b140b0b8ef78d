import dayjs from 'dayjs';

/** A local calendar date as `YYYY-MM-DD`. Dates sort correctly as strings. */
export type CalendarDate = string;

const DATE_FORMAT = 'YYYY-MM-DD';
const DAYS_PER_WEEK = 7;
export const MILLISECONDS_PER_UTC_DAY = 86_400_000;

export function getCalendarDate(time: number): CalendarDate {
  return dayjs(time).format(DATE_FORMAT);
}

/** `Date.parse` reads a date without a time as UTC, in which every day has 24 hours. */
export function countDaysSinceEpoch(date: CalendarDate): number {
  return Date.parse(date) / MILLISECONDS_PER_UTC_DAY;
}

export function addDaysToDate(date: CalendarDate, dayCount: number): CalendarDate {
  const utcMidnight = new Date((countDaysSinceEpoch(date) + dayCount) * MILLISECONDS_PER_UTC_DAY);
  return utcMidnight.toISOString().slice(0, DATE_FORMAT.length);
}

/** Keeps the local time of day, also across a daylight saving transition. */
export function addDaysToTime(time: number, dayCount: number): number {
  return dayjs(time).add(dayCount, 'day').valueOf();
}

export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return countDaysSinceEpoch(endDate) - countDaysSinceEpoch(startDate);
}

export function getNextMidnight(time: number): number {
  return dayjs(time).add(1, 'day').startOf('day').valueOf();
}

/** Returns Monday to Sunday of the week that contains `date`. */
export function listWeekDates(date: CalendarDate): CalendarDate[] {
  const daysSinceMonday = (dayjs(date).day() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDaysToDate(date, index - daysSinceMonday));
}
