import type { RiddleSummary } from '../schema/riddle';
import { type RiddleAttempts, selectDailyRiddle } from './riddle-calendar';

/** The player's record over all finished scored attempts. */
export interface RiddleStatistics {
  playedCount: number;
  solvedCount: number;
  /** Solved in par moves or fewer. */
  withinParCount: number;
}

export function getRiddleStatistics(schedule: readonly RiddleSummary[], attempts: RiddleAttempts): RiddleStatistics {
  const finishedAttempts = [...attempts.values()].filter(({ outcome }) => outcome !== 'inProgress');
  const solvedAttempts = finishedAttempts.filter(({ outcome }) => outcome === 'solved');
  const withinParAttempts = solvedAttempts.filter(
    ({ date, moveCount }) => moveCount <= selectDailyRiddle(schedule, date, attempts).par,
  );
  return {
    playedCount: finishedAttempts.length,
    solvedCount: solvedAttempts.length,
    withinParCount: withinParAttempts.length,
  };
}
