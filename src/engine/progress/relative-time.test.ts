import dayjs from 'dayjs';

import { formatRelativeTime, formatWeekday } from './relative-time';

const CURRENT_TIME = dayjs('2027-01-09 23:50').valueOf();

it.each([
  ['2027-01-08 08:05', '08:05 yesterday'],
  ['2027-01-09 23:55', '23:55 today'],
  ['2027-01-10 00:05', '00:05 tomorrow'],
  ['2027-01-15 09:41', '09:41 on Friday'],
  ['2027-01-16 09:41', '09:41 on 16 January'],
  ['2026-12-20 18:00', '18:00 on 20 December'],
])('formats %s as "%s"', (time, expectedText) => {
  expect(formatRelativeTime(dayjs(time).valueOf(), CURRENT_TIME)).toBe(expectedText);
});

it('names the weekday of a date', () => {
  expect(formatWeekday('2027-01-09')).toBe('Saturday');
});
