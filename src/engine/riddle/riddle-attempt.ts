import type { CalendarDate } from '../progress/calendar';
import type { RiddleAttempt } from '../schema/user-data';
import type { DailyRiddle } from './riddle-calendar';
import type { RiddleStep } from './riddle-game';

const HINT_MOVE_COUNT = 1;

/** A scored or unscored play. Storage adds `finishedAt` to a scored one. */
export type AttemptState = Omit<RiddleAttempt, 'finishedAt'>;

export function createAttempt({ id, date }: DailyRiddle): AttemptState {
  return { date, riddleId: id, events: [], moveCount: 0, outcome: 'inProgress' };
}

/** An unfinished attempt at a riddle that is no longer bundled restarts on the riddle that replaced it. */
export function resumeAttempt(dailyRiddle: DailyRiddle, storedAttempt: AttemptState | undefined): AttemptState {
  const isObsolete = storedAttempt?.outcome === 'inProgress' && storedAttempt.riddleId !== dailyRiddle.id;
  return storedAttempt && !isObsolete ? storedAttempt : createAttempt(dailyRiddle);
}

/** Only an attempt that begins on its own date is scored. It stays scored however late it is finished. */
export function isScoredDate(
  date: CalendarDate,
  today: CalendarDate,
  storedAttempt: AttemptState | undefined,
): boolean {
  return date === today || storedAttempt !== undefined;
}

/** A finished attempt is returned unchanged. */
export function recordStep(attempt: AttemptState, step: RiddleStep): AttemptState {
  const { events, moveCount, outcome } = attempt;
  if (outcome !== 'inProgress') {
    return attempt;
  }
  switch (step.kind) {
    case 'line':
      return {
        ...attempt,
        events: [...events, { kind: 'line', line: step.run.line }],
        moveCount: moveCount + step.run.result.moveCount,
        outcome: step.verdict.isSolved ? 'solved' : 'inProgress',
      };
    case 'hint':
      return { ...attempt, events: [...events, { kind: 'hint' }], moveCount: moveCount + HINT_MOVE_COUNT };
    case 'restore':
      return { ...attempt, events: [...events, { kind: 'restore' }] };
  }
}

/** A finished attempt is returned unchanged. */
export function giveUpAttempt(attempt: AttemptState): AttemptState {
  return attempt.outcome === 'inProgress' ? { ...attempt, outcome: 'gaveUp' } : attempt;
}

export function countHints({ events }: AttemptState): number {
  return events.filter(({ kind }) => kind === 'hint').length;
}
