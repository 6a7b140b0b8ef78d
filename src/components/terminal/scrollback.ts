import { listEntryRows, MAX_OUTPUT_LINE_COUNT, type TranscriptEntry, type TranscriptRow } from './transcript';

export type ScrollbackRow = TranscriptRow & { id: number };

/** Exceeds the limit of one entry, so the latest command is never dropped. */
export const MAX_SCROLLBACK_LINE_COUNT = MAX_OUTPUT_LINE_COUNT + 1000;

function countLines(row: TranscriptRow): number {
  return row.kind === 'output' ? row.lines.length : 1;
}

function dropOldestRows(rows: readonly ScrollbackRow[]): ScrollbackRow[] {
  let remainingLineCount = rows.reduce((lineCount, row) => lineCount + countLines(row), 0);
  return rows.filter((row) => {
    const isWithinLimit = remainingLineCount <= MAX_SCROLLBACK_LINE_COUNT;
    remainingLineCount -= countLines(row);
    return isWithinLimit;
  });
}

function appendEntry(rows: readonly ScrollbackRow[], entry: TranscriptEntry): readonly ScrollbackRow[] {
  const firstId = (rows.at(-1)?.id ?? 0) + 1;
  const entryRows = listEntryRows(entry).map((row, index) => ({ ...row, id: firstId + index }));
  if ('result' in entry && entry.result.shouldClearScreen) {
    return entryRows.filter(({ kind }) => kind !== 'command');
  }
  return dropOldestRows([...rows, ...entryRows]);
}

export function appendToScrollback(
  rows: readonly ScrollbackRow[],
  entries: readonly TranscriptEntry[],
): readonly ScrollbackRow[] {
  return entries.reduce(appendEntry, rows);
}
