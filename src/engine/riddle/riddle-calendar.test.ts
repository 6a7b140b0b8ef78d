import dayjs from 'dayjs';

import { formatTimeUntilNextRiddle, listEarlierDates, selectDailyRiddle } from './riddle-calendar';

const SCHEDULE = Array.from({ length: 14 }, (_, index) => ({ id: `riddle-${index}`, title: 'Title', par: 3 }));
const NO_ATTEMPTS = new Map();

describe('selectDailyRiddle', () => {
  it.each([
    ['the first date', '2027-01-04', 'riddle-0', 1],
    ['the last date of the first cycle', '2027-01-17', 'riddle-13', 14],
    ['the first date of the second cycle', '2027-01-18', 'riddle-0', 15],
    ['a Monday after a leap day', '2028-03-06', 'riddle-7', 428],
    ['the Sunday before the first date', '2027-01-03', 'riddle-13', 14],
    ['a Thursday decades before the first date', '1970-01-01', 'riddle-10', 11],
  ])('selects the riddle of %s', (_description, date, id, number) => {
    expect(selectDailyRiddle(SCHEDULE, date, NO_ATTEMPTS)).toMatchObject({ id, number, date });
  });

  it('keeps the attempted riddle after the schedule moves it', () => {
    const attempts = new Map([['2027-01-04', { riddleId: 'riddle-7' }]]);

    expect(selectDailyRiddle(SCHEDULE, '2027-01-04', attempts).id).toBe('riddle-7');
  });

  it('falls back to the scheduled riddle after the attempted one is removed', () => {
    const attempts = new Map([['2027-01-04', { riddleId: 'removed' }]]);

    expect(selectDailyRiddle(SCHEDULE, '2027-01-04', attempts).id).toBe('riddle-0');
  });
});

describe('listEarlierDates', () => {
  it('lists the dates since the first riddle, newest first', () => {
    expect(listEarlierDates('2027-01-06', 14, NO_ATTEMPTS)).toEqual(['2027-01-05', '2027-01-04']);
  });

  it.each(['2027-01-04', '2026-06-01'])('lists nothing on %s', (today) => {
    expect(listEarlierDates(today, 14, NO_ATTEMPTS)).toEqual([]);
  });

  it("stops before the previous occurrence of today's riddle", () => {
    expect(listEarlierDates('2027-02-15', 14, NO_ATTEMPTS).at(-1)).toBe('2027-02-02');
  });

  it('includes an attempt from an older cycle', () => {
    const attempts = new Map([['2027-01-05', {}]]);

    expect(listEarlierDates('2027-02-15', 14, attempts).at(-1)).toBe('2027-01-05');
  });
});

it.each([
  ['09:41:00', '14 h 19 min'],
  ['23:00:00', '1 h 0 min'],
  ['23:59:59', '1 min'],
])('formats the time until the next riddle at %s as %s', (timeOfDay, expected) => {
  expect(formatTimeUntilNextRiddle(dayjs(`2027-01-09 ${timeOfDay}`).valueOf())).toBe(expected);
});
