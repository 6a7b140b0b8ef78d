import { saveRiddleAttemptAtom } from '@/state/progress/progress-actions';

import { runTerminalLine } from './terminal-driver';

/** Solves the riddle of the fake clock's default date, whose par is 3. */
export const SOLVING_LINE = 'grep north gate.log | grep refused | wc -l';

export async function solveRiddleInParMoves() {
  for (const line of ['ls', 'head -n 5 gate.log', SOLVING_LINE]) {
    await runTerminalLine(line);
  }
}

/** Returns an `arrangeState` callback that stores one attempt. */
export function arrangeAttempt(attempt) {
  return (store) => store.set(saveRiddleAttemptAtom, { events: [], moveCount: 2, outcome: 'solved', ...attempt });
}
