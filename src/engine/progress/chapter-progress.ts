import type { Chapter, LessonSummary } from '../schema/course';
import type { CourseProgress, LessonStatus } from './course-progress';

export interface ChapterProgress {
  chapter: Chapter;
  /** `open` if the chapter holds the next lesson. */
  status: LessonStatus;
  lessons: { lesson: LessonSummary; status: LessonStatus }[];
  completedLessonCount: number;
}

function combineStatuses(statuses: readonly LessonStatus[]): LessonStatus {
  if (statuses.includes('open')) {
    return 'open';
  }
  return statuses.includes('locked') ? 'locked' : 'done';
}

export function getChapterProgress(chapter: Chapter, { statusesByLessonId }: CourseProgress): ChapterProgress {
  const lessons = chapter.lessons.map((lesson) => ({ lesson, status: statusesByLessonId.get(lesson.id) ?? 'locked' }));
  const statuses = lessons.map(({ status }) => status);
  const completedLessonCount = statuses.filter((status) => status === 'done').length;
  return { chapter, status: combineStatuses(statuses), lessons, completedLessonCount };
}
