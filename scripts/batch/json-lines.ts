import { readFileSync } from 'node:fs';

const STDIN_DESCRIPTOR = 0;

export function parseJsonLines<Row>(text: string): Row[] {
  return text
    .split('\n')
    .filter((line) => line.trim() !== '')
    .map((line): Row => JSON.parse(line));
}

export function formatJsonLines(rows: readonly unknown[]): string {
  return rows.map((row) => `${JSON.stringify(row)}\n`).join('');
}

/** Reads one JSON value a line from standard input, and prints the result of `handleRow` for each. */
export function processJsonLines<Row>(handleRow: (row: Row) => unknown): void {
  const rows = parseJsonLines<Row>(readFileSync(STDIN_DESCRIPTOR, 'utf8'));
  process.stdout.write(formatJsonLines(rows.map((row) => handleRow(row))));
}
