import { getChapterProgress } from './chapter-progress';
import { getCourseProgress } from './course-progress';

const SECOND_CHAPTER = { lessons: [{ id: 'cat' }, { id: 'head' }] };

function getSecondChapterProgress(completedLessonIds) {
  const progressByLessonId = new Map(completedLessonIds.map((id) => [id, { bestAccuracy: 1, completedAt: 0 }]));
  return getChapterProgress(SECOND_CHAPTER, getCourseProgress(['pwd', 'cat', 'head'], progressByLessonId));
}

it.each([
  ['locked', []],
  ['open', ['pwd']],
  ['open', ['pwd', 'cat']],
  ['done', ['pwd', 'cat', 'head']],
])('is %s after the lessons %j', (expectedStatus, completedLessonIds) => {
  expect(getSecondChapterProgress(completedLessonIds).status).toBe(expectedStatus);
});

it('counts only its own completed lessons', () => {
  expect(getSecondChapterProgress(['pwd', 'cat']).completedLessonCount).toBe(1);
});
