import { getOutputText } from '@/engine/simulator/output-text';
import type { LineResult } from '@/engine/simulator/shell-types';
import { getSpokenProse } from '@/engine/text/spoken-code';

const MAX_SPOKEN_OUTPUT_LENGTH = 400;

/** Returns what a screen reader announces after a line: the start of its output, then its notes and its hint. */
export function getSpokenResult(result: LineResult): string {
  const parts = [
    getOutputText(result).slice(0, MAX_SPOKEN_OUTPUT_LENGTH).trim(),
    getSpokenProse(getOutputText(result, 'note')),
    getSpokenProse(result.hint ?? ''),
  ];
  return parts.filter((part) => part !== '').join('\n') || 'No output';
}
