import { manual } from '@/content/manual';
import { createTestShell } from '@test/conformance/test-shell';

import { formatManualPage } from '../../manual-page';
import { getOutputText } from '../../output-text';

it.each(['man ls', 'man 1 ls'])('opens the page at the width of the terminal for %s', (line) => {
  const result = createTestShell({ columnCount: 36 }).runLine(line);

  expect(result.pagerText).toBe(formatManualPage(manual.getEntry('ls'), 36));
});

it('writes the page to a pipe', () => {
  const result = createTestShell().runLine('man ls | cat');

  expect(getOutputText(result)).toBe(formatManualPage(manual.getEntry('ls'), 80));
});

it.each([
  ['man', "What manual page do you want?\nFor example, try 'man man'.\n", 1],
  ['man -k', 'apropos what?\n', 1],
  ['man -k frobnicate', 'frobnicate: nothing appropriate.\n', 16],
  ['man -f mkd', 'mkd: nothing appropriate.\n', 16],
  ['man frobnicate', 'No manual entry for frobnicate\n', 16],
])('fails as man-db does for %s', (line, expectedOutput, expectedExitCode) => {
  const result = createTestShell().runLine(line);

  expect(getOutputText(result)).toBe(expectedOutput);
  expect(result.exitCode).toBe(expectedExitCode);
});

it.each(['man -k COPIES', "man -k '^cp$'", 'man -f cp'])('lists the summary of cp for %s', (line) => {
  const result = createTestShell().runLine(line);

  expect(getOutputText(result)).toContain(`cp (1)               - ${manual.getEntry('cp').summary}\n`);
});
