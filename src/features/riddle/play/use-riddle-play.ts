import { useRef, useState } from 'react';

import { useConfirmations } from '@/components/dialogs/use-confirmations';
import { type TerminalSession, useTerminalSession } from '@/components/terminal/use-terminal-session';
import { type AttemptState, countHints, giveUpAttempt, recordStep } from '@/engine/riddle/riddle-attempt';
import type { MessageStep } from '@/engine/riddle/riddle-game';
import type { LineResult } from '@/engine/simulator/shell-types';
import { getSpokenProse } from '@/engine/text/spoken-code';
import type { ConfirmationRequest } from '@/services/dialogs';
import { playResultHaptic } from '@/ui/feedback/haptics';
import { announceMessage } from '@/ui/feedback/use-announcement';
import { SPACING } from '@/ui/theme/metrics';

import { useReplayedGame } from '../use-replayed-game';
import type { ActiveAttempt } from '../use-riddle-attempt';
import { createGiveUpConfirmation, createHintConfirmation, RESTORE_CONFIRMATION } from './confirmations';
import { createMessageEntry, createTranscriptEntry, getDisplayedResult } from './step-entries';

export interface RiddlePlay {
  session: TerminalSession;
  moveCount: number;
  remainingHintCount: number;
  /** Once both hints are used, repeats them at no cost. */
  requestHint(): void;
  requestRestore(): void;
  requestGiveUp(): void;
}

/** Keeps its own copy of the attempt, so that a sync cannot separate the events from the shell that ran them. */
export function useRiddlePlay({ riddle, attempt: initialAttempt, isScored, updateAttempt }: ActiveAttempt): RiddlePlay {
  const requestConfirmations = useConfirmations();
  const { game, steps } = useReplayedGame(riddle, initialAttempt.events, SPACING.lg);
  const [attempt, setAttempt] = useState(initialAttempt);
  // A confirmation resolves after later renders, so handlers read the attempt through a ref.
  const attemptRef = useRef(attempt);
  const session = useTerminalSession({
    shell: game.getShell(),
    runLine,
    initialEntries: steps.map(createTranscriptEntry),
  });
  const usedHintCount = countHints(attempt);
  const remainingHintCount = riddle.hints.length - usedHintCount;

  function commitAttempt(nextAttempt: AttemptState): void {
    attemptRef.current = nextAttempt;
    setAttempt(nextAttempt);
    updateAttempt(nextAttempt);
  }

  function runLine(line: string): LineResult {
    const step = game.runLine(line);
    if (step.run.result.status !== 'blank') {
      commitAttempt(recordStep(attemptRef.current, step));
    }
    if (step.verdict.isSolved) {
      playResultHaptic(true);
    }
    return getDisplayedResult(step);
  }

  function showMessages(messageSteps: readonly MessageStep[]): void {
    const entries = messageSteps.map(createMessageEntry);
    session.appendEntries(entries);
    announceMessage(entries.map(({ text }) => getSpokenProse(text)).join(' '));
  }

  function commitStep(step: MessageStep): void {
    commitAttempt(recordStep(attemptRef.current, step));
    showMessages([step]);
  }

  async function confirmAction(request: ConfirmationRequest, runAction: () => void): Promise<void> {
    if (await requestConfirmations(request)) {
      runAction();
    }
  }

  function requestHint(): void {
    if (remainingHintCount > 0) {
      void confirmAction(createHintConfirmation(usedHintCount), () => commitStep(game.revealHint()));
    } else {
      showMessages(riddle.hints.map((text, index) => ({ kind: 'hint', hintNumber: index + 1, text })));
    }
  }

  return {
    session,
    moveCount: attempt.moveCount,
    remainingHintCount,
    requestHint,
    requestRestore: () => confirmAction(RESTORE_CONFIRMATION, () => commitStep(game.restoreSnapshot())),
    requestGiveUp: () =>
      confirmAction(createGiveUpConfirmation(isScored), () => commitAttempt(giveUpAttempt(attemptRef.current))),
  };
}
