import { restoreTimeZone, setTimeZone } from '@test/fakes/fake-time-zone';

import {
  addDaysToDate,
  addDaysToTime,
  countDaysBetween,
  getCalendarDate,
  getNextMidnight,
  listWeekDates,
} from './calendar';

afterEach(restoreTimeZone);

it.each([
  ['America/Los_Angeles', '2027-01-09'],
  ['Pacific/Auckland', '2027-01-10'],
])('returns the local date in %s', (timeZone, expectedDate) => {
  setTimeZone(timeZone);

  expect(getCalendarDate(Date.parse('2027-01-09T20:00:00Z'))).toBe(expectedDate);
});

describe.each([
  { hourCount: 23, date: '2027-03-28', nextDate: '2027-03-29', midnight: '2027-03-28T00:00:00Z' },
  { hourCount: 25, date: '2027-10-31', nextDate: '2027-11-01', midnight: '2027-10-30T23:00:00Z' },
])('on a daylight saving day of $hourCount hours', ({ hourCount, date, nextDate, midnight }) => {
  const startTime = Date.parse(midnight);
  const endTime = startTime + hourCount * 3_600_000;

  beforeEach(() => setTimeZone('Europe/London'));

  it('counts one day to the next date', () => {
    expect(countDaysBetween(date, nextDate)).toBe(1);
  });

  it('adds one day to the date', () => {
    expect(addDaysToDate(date, 1)).toBe(nextDate);
  });

  it('keeps the time of day when adding a day', () => {
    expect(addDaysToTime(startTime, 1)).toBe(endTime);
  });

  it('finds the next midnight', () => {
    expect(getNextMidnight(startTime)).toBe(endTime);
  });
});

it('finds the start of a day whose midnight is skipped', () => {
  setTimeZone('America/Santiago');

  const startOfDay = getNextMidnight(Date.parse('2024-09-07T16:00:00Z'));

  expect([getCalendarDate(startOfDay - 1), getCalendarDate(startOfDay)]).toEqual(['2024-09-07', '2024-09-08']);
});

it.each(['2027-01-04', '2027-01-07', '2027-01-10'])('lists the week of %s from Monday to Sunday', (date) => {
  const dates = listWeekDates(date);

  expect([dates[0], dates[6]]).toEqual(['2027-01-04', '2027-01-10']);
});
