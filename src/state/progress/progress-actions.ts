import { atom } from 'jotai';

import { getCalendarDate } from '@/engine/progress/calendar';
import { compareLessonProgress } from '@/engine/progress/course-progress';
import { createReviewItem, getReviewId, isReviewDue, scheduleMistake, scheduleReview } from '@/engine/progress/reviews';
import type { AttemptState } from '@/engine/riddle/riddle-attempt';
import type { ReviewItem } from '@/engine/schema/user-data';
import type { Entity, RecordChange } from '@/engine/schema/user-record';
import type { Repository } from '@/storage/repository';

import { repositoryAtom, servicesAtom } from '../dependencies';
import { createActivityChange } from './activity-changes';
import { daysAtom } from './progress';

const PROGRESS_ENTITIES: Entity[] = ['lessonProgress', 'reviewItem', 'dayActivity', 'riddleAttempt'];

interface LessonCompletion {
  lessonId: string;
  topicIds: readonly string[];
  /** The fraction of first answers that were correct, from 0 to 1. */
  accuracy: number;
}

export interface LessonOutcome {
  isFirstCompletion: boolean;
  isGoalNewlyMet: boolean;
}

interface ExerciseAnswer {
  exerciseId: string;
  isCorrect: boolean;
}

function createReviewChange(item: ReviewItem): RecordChange {
  return { entity: 'reviewItem', id: item.id, body: item };
}

function createMistakeChanges({ records }: Repository, answer: ExerciseAnswer, time: number): RecordChange[] {
  if (answer.isCorrect) {
    return [];
  }
  const existingItem = records.getBody('reviewItem', getReviewId('mistake', answer.exerciseId));
  const item = scheduleMistake(answer.exerciseId, existingItem, time);
  return item ? [createReviewChange(item)] : [];
}

/** Records the first answer to an exercise in a lesson. Repeating the call changes nothing. */
export const recordFirstAnswerAtom = atom(null, (get, _set, answer: ExerciseAnswer) => {
  const repository = get(repositoryAtom);
  repository.saveChanges(createMistakeChanges(repository, answer, get(servicesAtom).clock.getTime()));
});

/** Saves the accuracy, the new review items and the day's activity together. A lesson counts once a day. */
export const completeLessonAtom = atom(null, (get, _set, completion: LessonCompletion): LessonOutcome => {
  const { lessonId, topicIds, accuracy } = completion;
  const repository = get(repositoryAtom);
  const time = get(servicesAtom).clock.getTime();
  const isGoalMet = (): boolean => get(daysAtom).get(getCalendarDate(time))?.isGoalMet ?? false;
  const wasGoalMet = isGoalMet();

  const changes = topicIds
    .map((topicId) => createReviewItem('command', topicId, time))
    .filter((item) => repository.records.getBody('reviewItem', item.id) === null)
    .map(createReviewChange);
  const previousProgress = repository.records.getBody('lessonProgress', lessonId);
  const progress = { bestAccuracy: accuracy, completedAt: time };
  if (previousProgress === null || compareLessonProgress(progress, previousProgress) > 0) {
    changes.push({ entity: 'lessonProgress', id: lessonId, body: progress });
  }
  changes.push(createActivityChange(get, time, { lessonIds: [lessonId], reviewCount: 0 }));
  repository.saveChanges(changes);

  return { isFirstCompletion: previousProgress === null, isGoalNewlyMet: !wasGoalMet && isGoalMet() };
});

/** Records an answer in Practice. An answered item is no longer due, so a requeue or a double tap changes nothing. */
export const answerReviewAtom = atom(null, (get, _set, answer: ExerciseAnswer & { reviewId: string }) => {
  const repository = get(repositoryAtom);
  const time = get(servicesAtom).clock.getTime();
  const item = repository.records.getBody('reviewItem', answer.reviewId);
  if (item !== null && isReviewDue(item, time)) {
    repository.saveChanges([
      createReviewChange(scheduleReview(item, answer.isCorrect, time)),
      ...createMistakeChanges(repository, answer, time),
      createActivityChange(get, time, { lessonIds: [], reviewCount: 1 }),
    ]);
  }
});

/** Stores the scored attempt of `attempt.date`. Once that attempt is finished, later plays are ignored. */
export const saveRiddleAttemptAtom = atom(null, (get, _set, attempt: AttemptState) => {
  const repository = get(repositoryAtom);
  const storedAttempt = repository.records.getBody('riddleAttempt', attempt.date);
  if (storedAttempt === null || storedAttempt.outcome === 'inProgress') {
    const finishedAt = attempt.outcome === 'inProgress' ? null : get(servicesAtom).clock.getTime();
    repository.saveChanges([{ entity: 'riddleAttempt', id: attempt.date, body: { ...attempt, finishedAt } }]);
  }
});

/** Deletes lessons, reviews, the streak and riddle scores on every synced device. The sandbox and settings stay. */
export const resetProgressAtom = atom(null, (get) => {
  const repository = get(repositoryAtom);
  repository.saveChanges(
    PROGRESS_ENTITIES.flatMap((entity) =>
      [...repository.records.getBodies(entity).keys()].map((id) => ({ entity, id, body: null })),
    ),
  );
});
