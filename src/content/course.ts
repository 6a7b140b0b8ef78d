import type { Chapter, ChapterFile, Course, Epilogue, Lesson } from '@/engine/schema/course';

import { cacheById } from './cache-by-id';
import { CHAPTER_FILES, LESSON_LOADERS } from './course-files';

function createChapter(file: ChapterFile, chapterIndex: number): Chapter {
  const earlierLessonCount = CHAPTER_FILES.slice(0, chapterIndex).flatMap(({ lessons }) => lessons).length;
  return {
    ...file,
    number: chapterIndex + 1,
    lessons: file.lessons.map((lesson, lessonIndex) => ({
      ...lesson,
      chapterId: file.id,
      chapterNumber: chapterIndex + 1,
      numberInChapter: lessonIndex + 1,
      numberInCourse: earlierLessonCount + lessonIndex + 1,
    })),
  };
}

const chapters = CHAPTER_FILES.map(createChapter);
const lessonSummaries = chapters.flatMap(({ lessons }) => lessons);

function loadLesson(lessonId: string): Lesson | undefined {
  const summary = lessonSummaries.find(({ id }) => id === lessonId);
  const file = LESSON_LOADERS.get(lessonId)?.();
  return summary && file ? { ...summary, ...file } : undefined;
}

/** The bundled course. Importing it evaluates only the chapter files. */
export const course: Course = { chapters, lessons: lessonSummaries, getLesson: cacheById(loadLesson) };

/** Returns the text that closes the course. */
export function getEpilogue(): Epilogue {
  return require('../../content/chapters/epilogue.json');
}
