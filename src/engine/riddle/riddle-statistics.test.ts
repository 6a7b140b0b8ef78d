import { getRiddleStatistics } from './riddle-statistics';

const SCHEDULE = [{ id: 'only', title: 'Only', par: 3 }];

it.each([
  ['inProgress', 1, { playedCount: 0, solvedCount: 0, withinParCount: 0 }],
  ['gaveUp', 1, { playedCount: 1, solvedCount: 0, withinParCount: 0 }],
  ['solved', 3, { playedCount: 1, solvedCount: 1, withinParCount: 1 }],
  ['solved', 4, { playedCount: 1, solvedCount: 1, withinParCount: 0 }],
])('counts an attempt with outcome=%s and moveCount=%i', (outcome, moveCount, expected) => {
  const attempts = new Map([['2027-01-04', { date: '2027-01-04', riddleId: 'only', outcome, moveCount }]]);

  expect(getRiddleStatistics(SCHEDULE, attempts)).toEqual(expected);
});
