import { addDaysToDate, type CalendarDate, getCalendarDate } from '../progress/calendar';
import type { ProgressData } from '../progress/day-summary';
import { getGoalProgress } from '../progress/goal';
import { listDueReviews } from '../progress/reviews';
import { computeStreak } from '../progress/streak';
import { getTriggerTime, type Reminder, type ReminderHistory, type ReminderTrigger } from './reminder';
import { createReminderMessage } from './reminder-message';
import { type LessonActivity, suggestActivity } from './suggested-activity';

/** A repeating trigger cannot skip a day, so each date has its own notification. iOS keeps at most 64. */
const PLANNED_DAY_COUNT = 30;

interface PlanInput {
  currentTime: number;
  /** `HH:mm`, or null if no reminder is to be delivered. */
  timeOfDay: string | null;
  history: ReminderHistory;
  /** The ids of the reminders that the system has not delivered yet. */
  pendingIds: readonly string[];
  progress: ProgressData;
  lesson: LessonActivity;
}

interface ReminderPlan {
  reminders: Reminder[];
  /** The `history` to pass to the next call. */
  history: ReminderHistory;
}

function getReminderId({ date }: ReminderTrigger): string {
  return `reminder-${date}`;
}

/**
 * The time of a delivered reminder is in the future again after travel to the west or a clock that was set back. The
 * system delivers in order, so every reminder before the first pending one also counts as delivered.
 */
function findLastDeliveredDate({ history, currentTime, pendingIds }: PlanInput): CalendarDate | null {
  const { scheduledTriggers, lastDeliveredDate } = history;
  const firstPendingIndex = scheduledTriggers.findIndex((trigger) => pendingIds.includes(getReminderId(trigger)));
  const deliveredTrigger = scheduledTriggers.findLast(
    (trigger, index) => index < firstPendingIndex || getTriggerTime(trigger) <= currentTime,
  );
  return deliveredTrigger?.date ?? lastDeliveredDate;
}

function listTriggers(input: PlanInput, lastDeliveredDate: CalendarDate | null): ReminderTrigger[] {
  const { currentTime, timeOfDay, progress } = input;
  if (timeOfDay === null) {
    return [];
  }
  const today = getCalendarDate(currentTime);
  return Array.from({ length: PLANNED_DAY_COUNT }, (_, dayIndex) => addDaysToDate(today, dayIndex))
    .filter((date) => date !== lastDeliveredDate && !getGoalProgress(progress.days.get(date), progress.dailyGoal).isMet)
    .map((date) => ({ date, timeOfDay }))
    .filter((trigger) => getTriggerTime(trigger) > currentTime);
}

function createReminder(trigger: ReminderTrigger, { progress, lesson }: PlanInput): Reminder {
  const { date } = trigger;
  const dueCount = listDueReviews(progress.reviewItems, getTriggerTime(trigger)).length;
  const message = createReminderMessage({
    date,
    goal: getGoalProgress(progress.days.get(date), progress.dailyGoal),
    streak: computeStreak(progress.days, date),
    activity: suggestActivity(date, lesson, dueCount),
  });
  return { id: getReminderId(trigger), ...trigger, ...message };
}

/** Returns every reminder that should be pending: at most one a day, and none on a day whose goal is met. */
export function planReminders(input: PlanInput): ReminderPlan {
  const lastDeliveredDate = findLastDeliveredDate(input);
  const scheduledTriggers = listTriggers(input, lastDeliveredDate);
  return {
    reminders: scheduledTriggers.map((trigger) => createReminder(trigger, input)),
    history: { scheduledTriggers, lastDeliveredDate },
  };
}
