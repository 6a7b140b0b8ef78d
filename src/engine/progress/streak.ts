import type { DayActivity } from '../schema/user-data';
import { addDaysToDate, type CalendarDate, countDaysBetween, countDaysSinceEpoch } from './calendar';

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

/** The streak at the end of one goal day. */
interface GoalDay {
  date: CalendarDate;
  streakLength: number;
  longest: number;
  freezeUsedOn: CalendarDate | null;
}

type Days = ReadonlyMap<CalendarDate, DayActivity>;

/** The reminders and the widget timeline need the streak of one history on about 60 dates. */
const goalDaysCache = new WeakMap<Days, GoalDay[]>();

function isFreezeAvailable(freezeUsedOn: CalendarDate | null, date: CalendarDate): boolean {
  return freezeUsedOn === null || countDaysBetween(freezeUsedOn, date) > FREEZE_COOLDOWN_DAYS;
}

/** Sorted by date. */
function listGoalDays(days: Days): GoalDay[] {
  const goalDates = [...days.keys()].filter((date) => days.get(date)?.isGoalMet).sort();
  const goalDays: GoalDay[] = [];
  let streakLength = 0;
  let longest = 0;
  let freezeUsedOn: CalendarDate | null = null;
  let previousDayNumber = -Infinity;
  for (const date of goalDates) {
    const dayNumber = countDaysSinceEpoch(date);
    const gapDays = dayNumber - previousDayNumber;
    // A recorded freeze always holds, so that merging in an earlier goal day cannot shorten a streak.
    if (gapDays === FREEZE_GAP_DAYS && (days.get(date)?.isFreezeUsed || isFreezeAvailable(freezeUsedOn, date))) {
      freezeUsedOn = date;
    } else if (gapDays > 1) {
      streakLength = 0;
    }
    streakLength += 1;
    longest = Math.max(longest, streakLength);
    goalDays.push({ date, streakLength, longest, freezeUsedOn });
    previousDayNumber = dayNumber;
  }
  return goalDays;
}

/** Tomorrow can be a goal day after travel to the west. Later dates come from a wrong clock and do not count yet. */
function findLastGoalDay(days: Days, today: CalendarDate): GoalDay | undefined {
  const goalDays = goalDaysCache.get(days) ?? listGoalDays(days);
  goalDaysCache.set(days, goalDays);
  const tomorrow = addDaysToDate(today, 1);
  return goalDays.findLast(({ date }) => date <= tomorrow);
}

export function computeStreak(days: Days, today: CalendarDate): Streak {
  const lastGoalDay = findLastGoalDay(days, today);
  if (!lastGoalDay) {
    return { current: 0, longest: 0, lapsedLength: 0, freezeUsedOn: null, isFreezePending: false };
  }
  const { date, streakLength, longest, freezeUsedOn } = lastGoalDay;
  const daysSinceGoal = countDaysBetween(date, today);
  const isFreezePending = daysSinceGoal === FREEZE_GAP_DAYS && isFreezeAvailable(freezeUsedOn, today);
  const current = daysSinceGoal <= 1 || isFreezePending ? streakLength : 0;
  return { current, longest, lapsedLength: streakLength - current, freezeUsedOn, isFreezePending };
}
