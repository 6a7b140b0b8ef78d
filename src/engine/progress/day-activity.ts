import type { DailyGoal, DayActivity } from '../schema/user-data';
import type { CalendarDate } from './calendar';
import { type ActivityCounts, isGoalReached, NO_ACTIVITY } from './goal';
import { computeStreak } from './streak';

function addCounts(left: ActivityCounts, right: ActivityCounts): ActivityCounts {
  return {
    lessonIds: [...new Set([...left.lessonIds, ...right.lessonIds])],
    reviewCount: left.reviewCount + right.reviewCount,
  };
}

function combineActivities(left: DayActivity, right: DayActivity): DayActivity {
  const counts = addCounts(left, right);
  const dailyGoal = left.dailyGoal < right.dailyGoal ? left.dailyGoal : right.dailyGoal;
  return {
    date: left.date,
    ...counts,
    dailyGoal,
    isGoalMet: left.isGoalMet || right.isGoalMet || isGoalReached(counts, dailyGoal),
    isFreezeUsed: left.isFreezeUsed || right.isFreezeUsed,
  };
}

/** Sums the activity of all devices for each date. */
export function sumActivitiesByDate(activities: Iterable<DayActivity>): Map<CalendarDate, DayActivity> {
  const days = new Map<CalendarDate, DayActivity>();
  for (const activity of activities) {
    const day = days.get(activity.date);
    days.set(activity.date, day ? combineActivities(day, activity) : activity);
  }
  return days;
}

interface ActivityContext {
  date: CalendarDate;
  dailyGoal: DailyGoal;
  /** The activity of all devices, this one included. */
  days: ReadonlyMap<CalendarDate, DayActivity>;
}

/** Returns one device's activity on `date` with `addedCounts` included. */
export function addActivity(
  deviceActivity: DayActivity | null,
  addedCounts: ActivityCounts,
  { date, dailyGoal, days }: ActivityContext,
): DayActivity {
  const day = days.get(date);
  const isGoalMet = day?.isGoalMet || isGoalReached(addCounts(day ?? NO_ACTIVITY, addedCounts), dailyGoal);
  const isFreezeUsed = day?.isFreezeUsed || (isGoalMet && computeStreak(days, date).isFreezePending);
  return { date, ...addCounts(deviceActivity ?? NO_ACTIVITY, addedCounts), dailyGoal, isGoalMet, isFreezeUsed };
}
