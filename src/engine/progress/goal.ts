import type { DailyGoal, DayActivity } from '../schema/user-data';

export const DEFAULT_DAILY_GOAL: DailyGoal = 3;
const REVIEWS_PER_LESSON = 5;

export type ActivityCounts = Pick<DayActivity, 'lessonIds' | 'reviewCount'>;

export const NO_ACTIVITY: ActivityCounts = { lessonIds: [], reviewCount: 0 };

export interface GoalProgress {
  dailyGoal: DailyGoal;
  /** Whole lessons, with five reviews counted as one. It can exceed `dailyGoal`. */
  completedCount: number;
  /** From 0 to 1. */
  completedFraction: number;
  isMet: boolean;
  /** Either this many lessons or `remainingReviewCount` reviews meet the goal. */
  remainingLessonCount: number;
  remainingReviewCount: number;
}

/** A review is one point. Integer points avoid the rounding errors of fifths. */
function countPoints({ lessonIds, reviewCount }: ActivityCounts): number {
  return REVIEWS_PER_LESSON * lessonIds.length + reviewCount;
}

export function isGoalReached(counts: ActivityCounts, dailyGoal: DailyGoal): boolean {
  return countPoints(counts) >= REVIEWS_PER_LESSON * dailyGoal;
}

export function getGoalProgress(day: DayActivity | undefined, dailyGoal: DailyGoal): GoalProgress {
  const pointCount = countPoints(day ?? NO_ACTIVITY);
  const goalPointCount = REVIEWS_PER_LESSON * dailyGoal;
  const remainingPointCount = day?.isGoalMet ? 0 : Math.max(0, goalPointCount - pointCount);
  return {
    dailyGoal,
    completedCount: Math.floor(pointCount / REVIEWS_PER_LESSON),
    completedFraction: (goalPointCount - remainingPointCount) / goalPointCount,
    isMet: remainingPointCount === 0,
    remainingLessonCount: Math.ceil(remainingPointCount / REVIEWS_PER_LESSON),
    remainingReviewCount: remainingPointCount,
  };
}
