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

/** Returns the chunks that hold the last `MAX_OUTPUT_LENGTH` characters of `chunks`. */
function takeLastChunks(chunks: readonly OutputChunk[]): OutputChunk[] {
  const lastChunks: OutputChunk[] = [];
  let remainingLength = MAX_OUTPUT_LENGTH;
  for (const chunk of [...chunks].reverse()) {
    lastChunks.push({ ...chunk, text: chunk.text.slice(-remainingLength) });
    remainingLength -= chunk.text.length;
    if (remainingLength <= 0) {
      break;
    }
  }
  return lastChunks.reverse();
}

function listOutputRows(chunks: readonly OutputChunk[]): TranscriptRow[] {
  const outputLength = chunks.reduce((length, { text }) => length + text.length, 0);
  const allLines = splitOutputLines(takeLastChunks(chunks));
  const blocks = groupOutputLines(allLines.slice(-MAX_OUTPUT_LINE_COUNT));
  const rows = blocks.map((lines): TranscriptRow => ({ kind: 'output', lines }));
  const isTruncated = outputLength > MAX_OUTPUT_LENGTH || allLines.length > MAX_OUTPUT_LINE_COUNT;
  return isTruncated ? [TRUNCATION_NOTE, ...rows] : rows;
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
