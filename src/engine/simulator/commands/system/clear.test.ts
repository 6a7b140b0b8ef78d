import { createTestShell } from '@test/conformance/test-shell';

it('clears the screen', () => {
  const result = createTestShell().runLine('clear');

  expect(result.shouldClearScreen).toBe(true);
});

it('keeps the screen if its output is redirected', () => {
  const result = createTestShell().runLine('clear > /dev/null');

  expect(result.shouldClearScreen).toBe(false);
});
