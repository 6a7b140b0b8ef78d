import type { DayActivity } from '../schema/user-data';
import { addDaysToDate, type CalendarDate, countDaysBetween } from './calendar';

const FREEZE_COOLDOWN_DAYS = 7;
/** The distance between two goal days that have exactly one missed day between them. */
const FREEZE_GAP_DAYS = 2;

export interface Streak {
  /** The length of the streak while meeting today's goal continues it, and otherwise 0. */
  current: number;
  longest: number;
  /** The length of the latest streak if it has ended, and otherwise 0. */
  lapsedLength: number;
  /** The latest goal day that used the freeze. The frozen day is the day before it. */
  freezeUsedOn: CalendarDate | null;
  /** True if yesterday was missed and meeting today's goal will use the freeze. */
  isFreezePending: boolean;
}

function isFreezeAvailable(freezeUsedOn: CalendarDate | null, date: CalendarDate): boolean {
  return freezeUsedOn === null || countDaysBetween(freezeUsedOn, date) > FREEZE_COOLDOWN_DAYS;
}

/** Tomorrow can be a goal day after travel to the west. Later dates come from a wrong clock and do not count yet. */
function listGoalDates(days: ReadonlyMap<CalendarDate, DayActivity>, today: CalendarDate): CalendarDate[] {
  const tomorrow = addDaysToDate(today, 1);
  return [...days.values()]
    .filter((day) => day.isGoalMet && day.date <= tomorrow)
    .map((day) => day.date)
    .sort();
}

export function computeStreak(days: ReadonlyMap<CalendarDate, DayActivity>, today: CalendarDate): Streak {
  let length = 0;
  let longest = 0;
  let lastGoalDate: CalendarDate | null = null;
  let freezeUsedOn: CalendarDate | null = null;
  for (const date of listGoalDates(days, today)) {
    const gapDays = countDaysBetween(lastGoalDate ?? date, date);
    // A recorded freeze always holds, so that merging in an earlier goal day cannot shorten a streak.
    if (gapDays === FREEZE_GAP_DAYS && (days.get(date)?.isFreezeUsed || isFreezeAvailable(freezeUsedOn, date))) {
      freezeUsedOn = date;
    } else if (gapDays > 1) {
      length = 0;
    }
    length += 1;
    longest = Math.max(longest, length);
    lastGoalDate = date;
  }

  const daysSinceGoal = countDaysBetween(lastGoalDate ?? today, today);
  const isFreezePending = daysSinceGoal === FREEZE_GAP_DAYS && isFreezeAvailable(freezeUsedOn, today);
  const current = daysSinceGoal <= 1 || isFreezePending ? length : 0;
  return { current, longest, lapsedLength: length - current, freezeUsedOn, isFreezePending };
}
