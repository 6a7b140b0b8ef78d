import { addDaysToDate, type CalendarDate, countDaysBetween, getNextMidnight } from '../progress/calendar';
import type { RiddleSummary } from '../schema/riddle';
import type { RiddleAttempt } from '../schema/user-data';

/** A Monday. */
const FIRST_RIDDLE_DATE = '2027-01-04';
export const RIDDLES_PER_WEEK = 7;
const MILLISECONDS_PER_MINUTE = 60_000;
const MINUTES_PER_HOUR = 60;

export type RiddleAttempts = ReadonlyMap<CalendarDate, RiddleAttempt>;

export interface DailyRiddle extends RiddleSummary {
  date: CalendarDate;
  /** Counts days from the first riddle. An earlier date takes the number that its riddle has in the first cycle. */
  number: number;
}

/**
 * Returns the riddle of `date`. The riddle of a stored attempt takes precedence while it is in `schedule`, so that an
 * update that reorders or extends the schedule does not change a day that was already played.
 */
export function selectDailyRiddle(
  schedule: readonly RiddleSummary[],
  date: CalendarDate,
  attempts: RiddleAttempts,
): DailyRiddle {
  const dayOffset = countDaysBetween(FIRST_RIDDLE_DATE, date);
  const scheduleIndex = ((dayOffset % schedule.length) + schedule.length) % schedule.length;
  const attemptedId = attempts.get(date)?.riddleId;
  const summary = schedule.find(({ id }) => id === attemptedId) ?? schedule[scheduleIndex];
  if (!summary) {
    throw new Error(`date="${date}" selects no riddle from a schedule of length ${schedule.length}`);
  }
  return { ...summary, date, number: (dayOffset < 0 ? scheduleIndex : dayOffset) + 1 };
}

/**
 * Returns the dates before `today` that can be opened, newest first: every date with an attempt, and the days of the
 * latest cycle. The previous date of today's riddle is excluded, so that it cannot be played unscored first.
 */
export function listEarlierDates(today: CalendarDate, riddleCount: number, attempts: RiddleAttempts): CalendarDate[] {
  const dayCount = Math.max(0, Math.min(countDaysBetween(FIRST_RIDDLE_DATE, today), riddleCount - 1));
  const cycleDates = Array.from({ length: dayCount }, (_, index) => addDaysToDate(today, -index - 1));
  const attemptDates = [...attempts.keys()].filter((date) => date < today);
  return [...new Set([...cycleDates, ...attemptDates])].sort().reverse();
}

/** Returns a duration such as "14 h 19 min". It is rounded up, so it is never zero. */
export function formatTimeUntilNextRiddle(time: number): string {
  const totalMinutes = Math.ceil((getNextMidnight(time) - time) / MILLISECONDS_PER_MINUTE);
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  return hours === 0 ? `${minutes} min` : `${hours} h ${minutes} min`;
}
