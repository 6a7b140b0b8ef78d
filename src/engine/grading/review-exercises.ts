import type { Course, LessonSummary } from '../schema/course';
import type { Exercise } from '../schema/exercise';
import type { ReviewItem } from '../schema/user-data';
import { rotateItems } from './permutations';

export interface ReviewExercise {
  reviewItem: ReviewItem;
  exercise: Exercise;
}

/** A Set of lesson ids, or a Map keyed by them. */
type LessonIdSet = Pick<ReadonlySet<string>, 'has'>;

/** A lesson opens with a recognition exercise, so the first review starts one later, where a line is built. */
const FIRST_REVIEW_INDEX = 1;

/** Loads only the lesson that `exerciseId` names. */
export function findExercise(exerciseId: string, course: Course): Exercise | undefined {
  const lessonId = exerciseId.slice(0, exerciseId.lastIndexOf('-'));
  return course.getLesson(lessonId)?.exercises.find(({ id }) => id === exerciseId);
}

function listCompletedLessons(topicId: string, course: Course, completedLessonIds: LessonIdSet): LessonSummary[] {
  return course.lessons.filter(({ id, topicIds }) => topicIds.includes(topicId) && completedLessonIds.has(id));
}

/** Returns true if `course` has an exercise that can serve the item. */
export function isReviewAvailable(
  { kind, subjectId }: ReviewItem,
  course: Course,
  completedLessonIds: LessonIdSet,
): boolean {
  return kind === 'mistake'
    ? findExercise(subjectId, course) !== undefined
    : listCompletedLessons(subjectId, course, completedLessonIds).length > 0;
}

/** Returns the exercises that can serve `reviewItem`, rotated by its `answerCount`. */
function listCandidates(reviewItem: ReviewItem, course: Course, completedLessonIds: LessonIdSet): Exercise[] {
  const { kind, subjectId, answerCount } = reviewItem;
  if (kind === 'mistake') {
    const exercise = findExercise(subjectId, course);
    return exercise ? [exercise] : [];
  }
  const exercises = listCompletedLessons(subjectId, course, completedLessonIds).flatMap(
    ({ id }) => course.getLesson(id)?.exercises ?? [],
  );
  return rotateItems(exercises, (answerCount + FIRST_REVIEW_INDEX) % exercises.length);
}

/**
 * Picks one exercise for each item of a practice round. A command item skips an exercise that is already in the round
 * if it has another. An item that no exercise can serve, such as one synced from a newer version, is omitted.
 */
export function pickReviewExercises(
  reviewItems: readonly ReviewItem[],
  course: Course,
  completedLessonIds: LessonIdSet,
): ReviewExercise[] {
  const usedExerciseIds = new Set(
    reviewItems.filter(({ kind }) => kind === 'mistake').map(({ subjectId }) => subjectId),
  );
  const reviewExercises: ReviewExercise[] = [];
  for (const reviewItem of reviewItems) {
    const candidates = listCandidates(reviewItem, course, completedLessonIds);
    const exercise = candidates.find(({ id }) => !usedExerciseIds.has(id)) ?? candidates[0];
    if (exercise) {
      usedExerciseIds.add(exercise.id);
      reviewExercises.push({ reviewItem, exercise });
    }
  }
  return reviewExercises;
}
