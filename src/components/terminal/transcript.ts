import type { LineResult, OutputChunk } from '@/engine/simulator/shell-types';

import { groupOutputLines, type OutputLine, splitOutputLines } from './output/output-lines';

interface CommandEntry {
  promptPath: string;
  line: string;
  result: LineResult;
}

/** Prose from the app, which is displayed apart from the shell's output. */
export interface MessageEntry {
  kind: 'hint' | 'note';
  text: string;
  title?: string;
}

export type TranscriptEntry = CommandEntry | MessageEntry;

export type TranscriptRow =
  { kind: 'command'; promptPath: string; line: string } | { kind: 'output'; lines: OutputLine[] } | MessageEntry;

export const MAX_OUTPUT_LINE_COUNT = 2000;
const MAX_OUTPUT_LENGTH = 100_000;
const TRUNCATION_NOTE: MessageEntry = {
  kind: 'note',
  text: 'This is only the end of a very long output. Add `| less` to the line to read it from the top.',
};

function sumTextLengths(chunks: readonly OutputChunk[]): number {
  return chunks.reduce((length, { text }) => length + text.length, 0);
}

/** Returns the end of `chunks`, within `MAX_OUTPUT_LENGTH` characters and `MAX_OUTPUT_LINE_COUNT` newlines. */
function takeLastChunks(chunks: readonly OutputChunk[]): OutputChunk[] {
  const lastChunks: OutputChunk[] = [];
  let remainingLength = MAX_OUTPUT_LENGTH;
  let remainingNewlineCount = MAX_OUTPUT_LINE_COUNT;
  for (const chunk of [...chunks].reverse()) {
    const parts = chunk.text.slice(-remainingLength).split('\n');
    lastChunks.push({ ...chunk, text: parts.slice(-(remainingNewlineCount + 1)).join('\n') });
    remainingLength -= chunk.text.length;
    remainingNewlineCount -= parts.length - 1;
    if (remainingLength <= 0 || remainingNewlineCount < 0) {
      break;
    }
  }
  return lastChunks.reverse();
}

function listOutputRows(chunks: readonly OutputChunk[]): TranscriptRow[] {
  const lastChunks = takeLastChunks(chunks);
  const rows = groupOutputLines(splitOutputLines(lastChunks)).map((lines): TranscriptRow => ({
    kind: 'output',
    lines,
  }));
  return sumTextLengths(lastChunks) < sumTextLengths(chunks) ? [TRUNCATION_NOTE, ...rows] : rows;
}

export function listEntryRows(entry: TranscriptEntry): TranscriptRow[] {
  if (!('result' in entry)) {
    return [entry];
  }
  const { promptPath, line, result } = entry;
  const notes = result.chunks.filter(({ stream }) => stream === 'note');
  const rows: TranscriptRow[] = [
    { kind: 'command', promptPath, line },
    ...listOutputRows(result.chunks),
    ...notes.map(({ text }): MessageEntry => ({ kind: 'note', text })),
  ];
  return result.hint === undefined ? rows : [...rows, { kind: 'hint', text: result.hint }];
}
