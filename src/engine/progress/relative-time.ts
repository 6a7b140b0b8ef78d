import dayjs from 'dayjs';

import { type CalendarDate, countDaysBetween, getCalendarDate } from './calendar';

const DAY_NAMES_BY_OFFSET = new Map([
  [-1, 'yesterday'],
  [0, 'today'],
  [1, 'tomorrow'],
]);
/** Beyond this distance, a weekday's name is ambiguous. */
const MAX_WEEKDAY_OFFSET = 6;

/** Returns a name such as "Saturday". */
export function formatWeekday(date: CalendarDate): string {
  return dayjs(date).format('dddd');
}

/** Counts the local calendar days from `currentTime` to `time`. The result is negative for an earlier day. */
export function getDayOffset(time: number, currentTime: number): number {
  return countDaysBetween(getCalendarDate(currentTime), getCalendarDate(time));
}

/** Returns "09:41 tomorrow", "09:41 on Tuesday" or "09:41 on 20 January", to follow the word "at". */
export function formatRelativeTime(time: number, currentTime: number): string {
  const dayOffset = getDayOffset(time, currentTime);
  const dateFormat = Math.abs(dayOffset) <= MAX_WEEKDAY_OFFSET ? 'dddd' : 'D MMMM';
  const dayName = DAY_NAMES_BY_OFFSET.get(dayOffset) ?? `on ${dayjs(time).format(dateFormat)}`;
  return `${dayjs(time).format('HH:mm')} ${dayName}`;
}
