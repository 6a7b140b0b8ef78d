import { createTestShell } from '@test/conformance/test-shell';

import { getOutputText } from '../simulator/output-text';

it.each([
  ['ls -@', "ls: invalid option -- '@'"],
  ['date -v-1d', "date: invalid option -- 'v'"],
  ['chmod -N notes.txt', "chmod: invalid option -- 'N'"],
  ['find -E .', "find: unknown predicate `-E'"],
])('leaves %j invalid in the simulator', (line, expectedError) => {
  expect(getOutputText(createTestShell().runLine(line))).toContain(expectedError);
});

it.each(['ls --help', 'man ls | cat'])('omits the macOS options from the output of %j', (line) => {
  expect(getOutputText(createTestShell().runLine(line))).not.toContain('-@');
});
