import { addDaysToDate } from '@/engine/progress/calendar';
import type { DaySummary } from '@/engine/progress/day-summary';
import type { GoalProgress } from '@/engine/progress/goal';
import { formatWeekday } from '@/engine/progress/relative-time';

const LESSON_COUNT_WORDS = ['One', 'Two', 'Three', 'Four', 'Five'];
const NO_STREAK_MESSAGE = 'Meet your goal to start a streak.';

export function describeGoal({ isMet, completedFraction, remainingLessonCount }: GoalProgress): string {
  if (isMet) {
    return 'Today’s goal is met';
  }
  const countWord = LESSON_COUNT_WORDS[remainingLessonCount - 1];
  const noun = remainingLessonCount === 1 ? 'lesson' : 'lessons';
  return completedFraction > 0 ? `${countWord} more ${noun} today` : `${countWord} ${noun} today`;
}

function describeExtendedStreak({ date, streak }: DaySummary): string {
  if (streak.freezeUsedOn === date) {
    return `Yesterday was forgiven. That makes ${streak.current} days.`;
  }
  return streak.current > 1 ? `That makes ${streak.current} days running.` : 'Your streak has begun.';
}

function describeOpenStreak({ week, streak }: DaySummary): string {
  if (streak.current === 0) {
    return NO_STREAK_MESSAGE;
  }
  const frozenDay = week.find(({ status }) => status === 'frozen');
  return frozenDay
    ? `${formatWeekday(frozenDay.date)} was forgiven.`
    : `That will make it ${streak.current + 1} days running.`;
}

export function describeStreak(summary: DaySummary): string {
  const { habitStatus, date, streak } = summary;
  switch (habitStatus) {
    case 'firstDay':
      return NO_STREAK_MESSAGE;
    case 'inProgress':
      return describeOpenStreak(summary);
    case 'goalMet':
      return describeExtendedStreak(summary);
    case 'freezePending':
      return `Meet your goal and ${formatWeekday(addDaysToDate(date, -1))} is forgiven.`;
    case 'streakLapsed':
      return streak.longest > 1
        ? `Welcome back. A new streak starts here; your best is ${streak.longest} days.`
        : 'Welcome back. A new streak starts here.';
  }
}
