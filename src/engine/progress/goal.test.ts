import { createDay } from '@test/fixtures/progress-fixtures';

import { getGoalProgress } from './goal';

const DATE = '2027-01-09';

it.each([
  { lessonIds: ['a', 'b', 'c'], reviewCount: 0, isMet: true },
  { lessonIds: ['a', 'b'], reviewCount: 4, isMet: false },
  { lessonIds: ['a', 'b'], reviewCount: 5, isMet: true },
  { lessonIds: [], reviewCount: 15, isMet: true },
])('reports isMet=$isMet for lessons $lessonIds with $reviewCount reviews', ({ isMet, ...counts }) => {
  expect(getGoalProgress(createDay(DATE, counts), 3).isMet).toBe(isMet);
});

it('starts a day without activity at zero', () => {
  expect(getGoalProgress(undefined, 3)).toMatchObject({ completedCount: 0, completedFraction: 0 });
});

it('reports the remaining counts', () => {
  const progress = getGoalProgress(createDay(DATE, { lessonIds: ['a'], reviewCount: 7 }), 3);

  expect(progress).toMatchObject({ completedCount: 2, remainingLessonCount: 1, remainingReviewCount: 3 });
});

it('keeps a met day met after the goal is raised', () => {
  const day = createDay(DATE, { lessonIds: ['a'], dailyGoal: 1, isGoalMet: true });

  expect(getGoalProgress(day, 5)).toMatchObject({ isMet: true, completedFraction: 1 });
});
