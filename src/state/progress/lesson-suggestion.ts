import { atom } from 'jotai';

import { course } from '@/content/course';
import type { LessonSummary } from '@/engine/schema/course';

import { courseProgressAtom } from './course-progress';
import { lessonProgressAtom } from './progress';

export interface LessonSuggestion {
  kind: 'start' | 'continue' | 'replay';
  lesson: LessonSummary;
  /** From 0 to 1, and 0 for a lesson that was never completed. */
  bestAccuracy: number;
}

/** The next lesson, or the weakest one once the course is finished. */
export const lessonSuggestionAtom = atom((get): LessonSuggestion => {
  const { nextLessonId, weakestLessonId, completedLessonCount } = get(courseProgressAtom);
  const lessonId = nextLessonId ?? weakestLessonId;
  const lesson = course.lessons.find(({ id }) => id === lessonId);
  if (!lesson) {
    throw new Error(`lessonId="${lessonId}" does not reference a lesson`);
  }
  const progress = get(lessonProgressAtom).get(lesson.id);
  if (progress) {
    return { kind: 'replay', lesson, bestAccuracy: progress.bestAccuracy };
  }
  return { kind: completedLessonCount === 0 ? 'start' : 'continue', lesson, bestAccuracy: 0 };
});
