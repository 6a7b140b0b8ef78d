import { MIN_EASE, type ReviewItem } from '../schema/user-data';
import { addDaysToTime, MILLISECONDS_PER_UTC_DAY } from './calendar';

const DEFAULT_EASE = 2.5;
const EASE_PENALTY = 0.2;
const FIRST_INTERVAL_DAYS = 1;
/** The intervals after the first and second consecutive correct answers. */
const FIXED_INTERVALS_DAYS = [FIRST_INTERVAL_DAYS, 3];
const MAX_INTERVAL_DAYS = 365;
const CLOCK_TOLERANCE_DAYS = 7;

export function getReviewId(kind: ReviewItem['kind'], subjectId: string): string {
  return `${kind}:${subjectId}`;
}

export function createReviewItem(kind: ReviewItem['kind'], subjectId: string, time: number): ReviewItem {
  return {
    id: getReviewId(kind, subjectId),
    kind,
    subjectId,
    ease: DEFAULT_EASE,
    intervalDays: FIRST_INTERVAL_DAYS,
    dueAt: addDaysToTime(time, FIRST_INTERVAL_DAYS),
    lapses: 0,
    repetitionCount: 0,
    answerCount: 0,
  };
}

function applyCorrectAnswer(item: ReviewItem): ReviewItem {
  const intervalDays =
    FIXED_INTERVALS_DAYS[item.repetitionCount] ??
    Math.min(MAX_INTERVAL_DAYS, Math.round(item.intervalDays * item.ease));
  return { ...item, intervalDays, repetitionCount: item.repetitionCount + 1 };
}

function applyWrongAnswer(item: ReviewItem): ReviewItem {
  const ease = Math.max(MIN_EASE, Number((item.ease - EASE_PENALTY).toFixed(1)));
  return { ...item, ease, intervalDays: FIRST_INTERVAL_DAYS, lapses: item.lapses + 1, repetitionCount: 0 };
}

/** Returns `item` after an answer given at `time`. */
export function scheduleReview(item: ReviewItem, isCorrect: boolean, time: number): ReviewItem {
  const answeredItem = isCorrect ? applyCorrectAnswer(item) : applyWrongAnswer(item);
  return { ...answeredItem, dueAt: addDaysToTime(time, answeredItem.intervalDays), answerCount: item.answerCount + 1 };
}

/**
 * Returns the mistake item for a wrong answer to `exerciseId`, or null if `existingItem` needs no change because it is
 * already due or already at the start of its schedule.
 */
export function scheduleMistake(exerciseId: string, existingItem: ReviewItem | null, time: number): ReviewItem | null {
  if (existingItem === null) {
    return createReviewItem('mistake', exerciseId, time);
  }
  const isAlreadyScheduled = existingItem.repetitionCount === 0 || isReviewDue(existingItem, time);
  return isAlreadyScheduled ? null : scheduleReview(existingItem, false, time);
}

/** An item that is further away than its interval allows was scheduled by a wrong clock, and is due at once. */
export function isReviewDue({ dueAt, intervalDays }: ReviewItem, time: number): boolean {
  const remainingDays = (dueAt - time) / MILLISECONDS_PER_UTC_DAY;
  return remainingDays <= 0 || remainingDays > intervalDays + CLOCK_TOLERANCE_DAYS;
}

/** Returns the due items, longest overdue first. */
export function listDueReviews(items: readonly ReviewItem[], time: number): ReviewItem[] {
  return items.filter((item) => isReviewDue(item, time)).sort((left, right) => left.dueAt - right.dueAt);
}

/** Returns the first time after `time` at which an item falls due, or null if none will. */
export function getNextReviewTime(items: readonly ReviewItem[], time: number): number | null {
  const dueTimes = items.filter((item) => !isReviewDue(item, time)).map((item) => item.dueAt);
  return dueTimes.length === 0 ? null : Math.min(...dueTimes);
}
