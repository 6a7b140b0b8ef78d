import type { DailyGoal, DayActivity, ReviewItem, RiddleAttempt } from '../schema/user-data';
import { addDaysToDate, type CalendarDate, getCalendarDate, listWeekDates } from './calendar';
import { getGoalProgress, type GoalProgress } from './goal';
import { getNextReviewTime, listDueReviews } from './reviews';
import { computeStreak, type Streak } from './streak';

export interface ProgressData {
  dailyGoal: DailyGoal;
  /** The activity of all devices, summed. */
  days: ReadonlyMap<CalendarDate, DayActivity>;
  reviewItems: readonly ReviewItem[];
  /** The outcome of each scored attempt, by the date on which it began. */
  riddleOutcomes: ReadonlyMap<CalendarDate, RiddleAttempt['outcome']>;
}

type HabitStatus = 'firstDay' | 'inProgress' | 'goalMet' | 'freezePending' | 'streakLapsed';

export interface WeekDay {
  date: CalendarDate;
  /** `open` is today before its goal is met. */
  status: 'met' | 'frozen' | 'missed' | 'open' | 'future';
}

export interface DaySummary {
  date: CalendarDate;
  habitStatus: HabitStatus;
  goal: GoalProgress;
  streak: Streak;
  /** Monday to Sunday. */
  week: WeekDay[];
  /** Longest overdue first. */
  dueReviews: ReviewItem[];
  nextReviewTime: number | null;
  /** The date of the riddle to offer: yesterday while its attempt is unfinished and today has none, otherwise today. */
  riddleDate: CalendarDate;
  riddleStatus: 'notPlayed' | RiddleAttempt['outcome'];
}

function getHabitStatus({ days }: ProgressData, today: CalendarDate, goal: GoalProgress, streak: Streak): HabitStatus {
  if (goal.isMet) {
    return 'goalMet';
  }
  if (streak.isFreezePending) {
    return 'freezePending';
  }
  if (streak.lapsedLength > 0) {
    return 'streakLapsed';
  }
  const otherDayCount = days.size - (days.has(today) ? 1 : 0);
  return otherDayCount === 0 ? 'firstDay' : 'inProgress';
}

function listWeekDays({ days }: ProgressData, today: CalendarDate, streak: Streak): WeekDay[] {
  const latestFreezeDate = streak.isFreezePending ? today : streak.freezeUsedOn;

  function getStatus(date: CalendarDate): WeekDay['status'] {
    if (date > today) {
      return 'future';
    }
    if (days.get(date)?.isGoalMet) {
      return 'met';
    }
    if (date === today) {
      return 'open';
    }
    const nextDate = addDaysToDate(date, 1);
    return nextDate === latestFreezeDate || days.get(nextDate)?.isFreezeUsed ? 'frozen' : 'missed';
  }

  return listWeekDates(today).map((date) => ({ date, status: getStatus(date) }));
}

function getRiddleDate({ riddleOutcomes }: ProgressData, today: CalendarDate): CalendarDate {
  const yesterday = addDaysToDate(today, -1);
  return riddleOutcomes.get(yesterday) === 'inProgress' && !riddleOutcomes.has(today) ? yesterday : today;
}

/** Returns what Home shows at `time`. A future `time` gives an entry of the widget timeline. */
export function getDaySummary(data: ProgressData, time: number): DaySummary {
  const date = getCalendarDate(time);
  const goal = getGoalProgress(data.days.get(date), data.dailyGoal);
  const streak = computeStreak(data.days, date);
  const riddleDate = getRiddleDate(data, date);
  return {
    date,
    habitStatus: getHabitStatus(data, date, goal, streak),
    goal,
    streak,
    week: listWeekDays(data, date, streak),
    dueReviews: listDueReviews(data.reviewItems, time),
    nextReviewTime: getNextReviewTime(data.reviewItems, time),
    riddleDate,
    riddleStatus: data.riddleOutcomes.get(riddleDate) ?? 'notPlayed',
  };
}
