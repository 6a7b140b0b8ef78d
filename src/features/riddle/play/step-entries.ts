import type { MessageEntry, TranscriptEntry } from '@/components/terminal/transcript';
import type { LineStep, MessageStep, RiddleStep } from '@/engine/riddle/riddle-game';
import type { LineResult } from '@/engine/simulator/shell-types';

const RESTORE_NOTE = 'The files are as they were, and you are back where you started. Your moves still count.';

/** The checker's feedback replaces the shell's hint, because it is the more specific of the two. */
export function getDisplayedResult({ run: { result }, verdict }: LineStep): LineResult {
  return { ...result, hint: verdict.feedback ?? result.hint };
}

export function createMessageEntry(step: MessageStep): MessageEntry {
  return step.kind === 'hint'
    ? { kind: 'hint', title: `Hint ${step.hintNumber}`, text: step.text }
    : { kind: 'note', text: RESTORE_NOTE };
}

export function createTranscriptEntry(step: RiddleStep): TranscriptEntry {
  return step.kind === 'line' ? { ...step.run, result: getDisplayedResult(step) } : createMessageEntry(step);
}
