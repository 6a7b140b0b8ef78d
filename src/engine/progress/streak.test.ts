import { createDay, createGoalDays } from '@test/fixtures/progress-fixtures';

import { computeStreak } from './streak';

const TODAY = '2027-01-12';

it.each([
  ['there is no goal day', [], 0],
  ['only today is met', [12], 1],
  ['yesterday was met', [10, 11], 2],
  ['today follows yesterday', [10, 11, 12], 3],
  ['the freeze can still cover yesterday', [9, 10], 2],
  ['two days were missed', [8, 9], 0],
  ['today follows two missed days', [8, 9, 12], 1],
  ['the freeze was last used 8 days ago', [2, 4, 5, 6, 7, 8, 9, 10, 12], 9],
  ['the freeze was last used 7 days ago', [3, 5, 6, 7, 8, 9, 10, 12], 1],
  ['yesterday was missed without a freeze', [7, 9, 10], 0],
  ['tomorrow was met before travel to the west', [11, 12, 13], 3],
  ['a wrong clock recorded a distant goal day', [11, 12, 30], 2],
])('computes the current streak when %s', (_condition, daysOfJanuary, expectedLength) => {
  expect(computeStreak(createGoalDays(daysOfJanuary), TODAY).current).toBe(expectedLength);
});

it('uses the freeze when the goal is met after one missed day', () => {
  const streak = computeStreak(createGoalDays([6, 7, 8, 9, 10, 12]), TODAY);

  expect(streak).toMatchObject({ current: 6, freezeUsedOn: TODAY });
});

it('does not use the freeze before the goal is met', () => {
  expect(computeStreak(createGoalDays([10]), TODAY)).toMatchObject({ freezeUsedOn: null, isFreezePending: true });
});

it('keeps the longest streak after a lapse', () => {
  expect(computeStreak(createGoalDays([1, 2, 3, 12]), TODAY).longest).toBe(3);
});

it('reports the length of a lapsed streak', () => {
  expect(computeStreak(createGoalDays([1, 2, 3]), TODAY).lapsedLength).toBe(3);
});

it('computes the streak of one history on each date separately', () => {
  const days = createGoalDays([10, 11, 20]);

  const lengths = ['2027-01-20', '2027-01-12', '2027-01-15'].map((date) => computeStreak(days, date).current);

  expect(lengths).toEqual([1, 2, 0]);
});

it('keeps a recorded freeze when a merge adds an earlier goal day', () => {
  const days = createGoalDays([7, 9, 10]).set(TODAY, createDay(TODAY, { isGoalMet: true, isFreezeUsed: true }));

  expect(computeStreak(days, TODAY).current).toBe(4);
});
