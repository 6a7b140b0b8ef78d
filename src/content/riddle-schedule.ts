import type { CalendarDate } from '@/engine/progress/calendar';
import { type DailyRiddle, type RiddleAttempts, selectDailyRiddle } from '@/engine/riddle/riddle-calendar';
import type { RiddleSummary } from '@/engine/schema/riddle';

/** The bundled riddles in calendar order. Importing it evaluates no riddle file. */
export const riddleSchedule: readonly RiddleSummary[] = require('../../content/riddles/schedule.json');

export function getDailyRiddle(date: CalendarDate, attempts: RiddleAttempts): DailyRiddle {
  return selectDailyRiddle(riddleSchedule, date, attempts);
}
