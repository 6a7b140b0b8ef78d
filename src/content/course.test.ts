import { course } from './course';

it('has 43 lessons in 7 chapters', () => {
  expect(course.chapters.map(({ lessons }) => lessons.length)).toEqual([8, 5, 6, 6, 5, 7, 6]);
});

it('numbers a lesson within its chapter and within the course', () => {
  const summary = course.lessons.find(({ id }) => id === 'known-associates');

  expect(summary).toMatchObject({ chapterNumber: 5, numberInChapter: 4, numberInCourse: 29 });
});

it('returns the same lesson object at every call', () => {
  expect(course.getLesson('bait')).toBe(course.getLesson('bait'));
});

it.each(['missing', 'constructor'])('has no lesson with the id %s', (lessonId) => {
  expect(course.getLesson(lessonId)).toBeUndefined();
});
