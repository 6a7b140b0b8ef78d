import { createTestShell } from '@test/conformance/test-shell';

import { getOutputText } from '../../output-text';

it.each([
  ['less readonly.txt', 'look but do not touch\n'],
  ['less empty.txt', ''],
  ['seq 2 | less', '1\n2\n'],
  ['less -N no-newline.txt', '      1 first line\n      2 last line'],
])('opens the pager for %s', (line, expectedText) => {
  const result = createTestShell().runLine(line);

  expect(result).toMatchObject({ pagerText: expectedText, chunks: [] });
});

it.each([
  ['less readonly.txt | cat', 'look but do not touch\n'],
  ['less', 'Missing filename ("less --help" for help)\n'],
  ['less missing.txt', 'missing.txt: No such file or directory\n'],
  ['less secret.txt', 'secret.txt: Permission denied\n'],
  ['less docs', 'docs is a directory\n'],
])('prints instead of opening the pager for %s', (line, expectedOutput) => {
  const result = createTestShell().runLine(line);

  expect(getOutputText(result)).toBe(expectedOutput);
  expect(result.pagerText).toBeUndefined();
});

it.each(['-S', '+G'])('opens the pager with a note for %s', (option) => {
  const result = createTestShell().runLine(`less ${option} readonly.txt`);

  expect(result).toMatchObject({ pagerText: 'look but do not touch\n', chunks: [{ stream: 'note' }] });
});
