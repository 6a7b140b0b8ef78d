import { createGoalDays, createProgressData } from '@test/fixtures/progress-fixtures';

import { getDaySummary } from './day-summary';

const SATURDAY = new Date(2027, 0, 9, 9, 41).getTime();

function getSummary(overrides) {
  return getDaySummary(createProgressData(overrides), SATURDAY);
}

it.each([
  ['firstDay', []],
  ['inProgress', [8]],
  ['goalMet', [9]],
  ['freezePending', [7]],
  ['streakLapsed', [5]],
])('reports %s after goal days %j', (expectedStatus, daysOfJanuary) => {
  expect(getSummary({ days: createGoalDays(daysOfJanuary) }).habitStatus).toBe(expectedStatus);
});

it.each([
  [[4, 5, 7, 8], 'met met frozen met met open future'],
  [[6, 7], 'missed missed met met frozen open future'],
  [[4, 9], 'met missed missed missed missed met future'],
])('lists the week after goal days %j', (daysOfJanuary, expectedStatuses) => {
  const { week } = getSummary({ days: createGoalDays(daysOfJanuary) });

  expect(week.map((day) => day.status).join(' ')).toBe(expectedStatuses);
});

it.each([
  { date: '2027-01-09', outcome: 'solved', riddleDate: '2027-01-09', riddleStatus: 'solved' },
  { date: '2027-01-08', outcome: 'gaveUp', riddleDate: '2027-01-09', riddleStatus: 'notPlayed' },
  { date: '2027-01-08', outcome: 'inProgress', riddleDate: '2027-01-08', riddleStatus: 'inProgress' },
  { date: '2027-01-07', outcome: 'inProgress', riddleDate: '2027-01-09', riddleStatus: 'notPlayed' },
])('offers the riddle of $riddleDate when that of $date is $outcome', ({ date, outcome, ...expected }) => {
  expect(getSummary({ riddleOutcomes: new Map([[date, outcome]]) })).toMatchObject(expected);
});
