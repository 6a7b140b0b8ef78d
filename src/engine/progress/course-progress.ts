import type { LessonProgress } from '../schema/user-data';

export type LessonStatus = 'locked' | 'open' | 'done';

export interface CourseProgress {
  statusesByLessonId: ReadonlyMap<string, LessonStatus>;
  completedLessonCount: number;
  /** The first lesson that is not done, or null if the course is finished. */
  nextLessonId: string | null;
  /** The completed lesson most in need of a replay, or null if no lesson is completed. */
  weakestLessonId: string | null;
}

/** Orders by accuracy and then by time, so that replaying the weakest of equal lessons moves on to another. */
export function compareLessonProgress(left: LessonProgress, right: LessonProgress): number {
  return left.bestAccuracy - right.bestAccuracy || left.completedAt - right.completedAt;
}

export function getCourseProgress(
  orderedLessonIds: readonly string[],
  progressByLessonId: ReadonlyMap<string, LessonProgress>,
): CourseProgress {
  const nextLessonId = orderedLessonIds.find((lessonId) => !progressByLessonId.has(lessonId)) ?? null;
  const completedLessons = orderedLessonIds.flatMap((lessonId) => {
    const progress = progressByLessonId.get(lessonId);
    return progress ? [{ lessonId, ...progress }] : [];
  });

  function getStatus(lessonId: string): LessonStatus {
    if (progressByLessonId.has(lessonId)) {
      return 'done';
    }
    return lessonId === nextLessonId ? 'open' : 'locked';
  }

  return {
    statusesByLessonId: new Map(orderedLessonIds.map((lessonId) => [lessonId, getStatus(lessonId)])),
    completedLessonCount: completedLessons.length,
    nextLessonId,
    weakestLessonId: completedLessons.sort(compareLessonProgress)[0]?.lessonId ?? null,
  };
}
