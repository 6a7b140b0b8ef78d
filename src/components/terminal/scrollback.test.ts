import { createTestShell } from '@test/conformance/test-shell';

import { getLineText } from './output/output-lines';
import { appendToScrollback, MAX_SCROLLBACK_LINE_COUNT } from './scrollback';

function createScrollback(lines) {
  const shell = createTestShell();
  const entries = lines.map((line) => ({ promptPath: '~', line, result: shell.runLine(line) }));
  return appendToScrollback([], entries);
}

function listOutputTexts(rows) {
  return rows.flatMap((row) => (row.kind === 'output' ? row.lines.map(getLineText) : []));
}

it('gives every row its own id', () => {
  const rows = createScrollback(['ls', 'ls', 'seq 100']);

  expect(new Set(rows.map(({ id }) => id)).size).toBe(rows.length);
});

it('keeps a note out of the output', () => {
  const rows = createScrollback(['git status']);

  expect(rows.map(({ kind }) => kind)).toEqual(['command', 'note']);
});

it('keeps only what was printed after clear', () => {
  const rows = createScrollback(['ls', 'clear; echo after']);

  expect(rows).toMatchObject([{ kind: 'output', lines: [[{ text: 'after' }]] }]);
});

it('keeps the end of an output that exceeds the limit', () => {
  const texts = listOutputTexts(createScrollback(['seq 5000']));

  expect([texts[0], texts.at(-1)]).toEqual(['3001', '5000']);
});

it('says that an output was truncated', () => {
  const rows = createScrollback(['seq 5000']);

  expect(rows[1]).toMatchObject({ kind: 'note', text: expect.stringContaining('only the end') });
});

it('stays within the line limit over many commands', () => {
  const rows = createScrollback(Array(10).fill('seq 1000'));

  expect(listOutputTexts(rows).length).toBeLessThanOrEqual(MAX_SCROLLBACK_LINE_COUNT);
});
