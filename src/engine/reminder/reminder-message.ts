import type { CalendarDate } from '../progress/calendar';
import type { GoalProgress } from '../progress/goal';
import type { Streak } from '../progress/streak';
import { formatCount } from '../text/prose';
import type { ReminderMessage } from './reminder';
import { selectByDate, type SuggestedActivity } from './suggested-activity';

/** The user's progress on `date`, if they do nothing until then. */
interface MessageContext {
  date: CalendarDate;
  goal: GoalProgress;
  streak: Streak;
  activity: SuggestedActivity;
}

const MIN_MENTIONED_STREAK_DAYS = 2;

const GENERAL_TITLES = [
  'Got two minutes?',
  'The lamp is lit',
  'Time for a line or two',
  'Your prompt is ready',
  'A little at a time',
  'The door is open',
  'Ready when you are',
] as const;

function createTitle({ date, goal, streak }: MessageContext): string {
  if (goal.completedFraction > 0) {
    return `${formatCount(goal.remainingLessonCount, 'lesson')} to go today`;
  }
  if (streak.current < MIN_MENTIONED_STREAK_DAYS) {
    return selectByDate(GENERAL_TITLES, date);
  }
  if (streak.isFreezePending) {
    return `Your ${streak.current}-day streak is still here`;
  }
  return selectByDate(
    [
      `Make it ${streak.current + 1} days`,
      `${streak.current} days and counting`,
      `Keep your ${streak.current}-day streak going`,
    ],
    date,
  );
}

function listBodies(activity: SuggestedActivity): [string, ...string[]] {
  switch (activity.kind) {
    case 'lesson':
      return [
        `Next up is “${activity.title}”. It takes about two minutes.`,
        `Your next lesson, “${activity.title}”, fits into a tea break.`,
        `The story goes on with “${activity.title}”.`,
      ];
    case 'replay':
      return [
        `Another go at “${activity.title}” counts towards today’s goal.`,
        `How much of “${activity.title}” do you remember?`,
        `Keep your hand in with “${activity.title}”.`,
      ];
    case 'practice': {
      const reviews = formatCount(activity.dueCount, 'review');
      return [
        `You have ${reviews} due. A short round keeps things fresh.`,
        `See what has stuck, with ${reviews} to try.`,
        `A little practice goes a long way. You have ${reviews} waiting.`,
      ];
    }
  }
}

export function createReminderMessage(context: MessageContext): ReminderMessage {
  return { title: createTitle(context), body: selectByDate(listBodies(context.activity), context.date) };
}
