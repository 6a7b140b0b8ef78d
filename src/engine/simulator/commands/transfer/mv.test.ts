import { createTestShell } from '@test/conformance/test-shell';

import { getOutputText } from '../../output-text';

it('prompts at the keyboard before it replaces a read-only file', () => {
  const result = createTestShell().runLine('mv notes.txt readonly.txt');

  expect(getOutputText(result, 'stderr')).toBe("mv: replace 'readonly.txt', overriding mode 0444 (r--r--r--)? ");
});
