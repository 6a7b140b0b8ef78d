import { getCourseProgress } from './course-progress';

const LESSON_IDS = ['pwd', 'ls', 'cd'];

function getProgress(completions) {
  const entries = completions.map(([id, bestAccuracy = 1, completedAt = 0]) => [id, { bestAccuracy, completedAt }]);
  return getCourseProgress(LESSON_IDS, new Map(entries));
}

it.each([
  [[], ['open', 'locked', 'locked']],
  [[['pwd']], ['done', 'open', 'locked']],
  [[['ls']], ['open', 'done', 'locked']],
])('opens only the first incomplete lesson after %j', (completions, expectedStatuses) => {
  expect([...getProgress(completions).statusesByLessonId.values()]).toEqual(expectedStatuses);
});

it('has no next lesson when the course is finished', () => {
  expect(getProgress([['pwd'], ['ls'], ['cd']]).nextLessonId).toBeNull();
});

it('ignores a lesson that is not in the course', () => {
  expect(getProgress([['removed']]).completedLessonCount).toBe(0);
});

it('picks the lowest accuracy as the weakest lesson', () => {
  expect(getProgress([['pwd'], ['ls', 0.5], ['cd', 0.75]]).weakestLessonId).toBe('ls');
});

it('picks the least recent of equally weak lessons', () => {
  expect(
    getProgress([
      ['pwd', 1, 300],
      ['ls', 1, 100],
    ]).weakestLessonId,
  ).toBe('ls');
});
