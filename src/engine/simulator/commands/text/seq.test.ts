import { createTestShell } from '@test/conformance/test-shell';

import { getOutputText } from '../../output-text';

const LIMITS = { maxStepCount: 200 };

it.each(['seq 999999999', 'seq 999999999 > /dev/null'])('stops %s at the step limit', (line) => {
  const result = createTestShell({ limits: LIMITS }).runLine(line);

  expect(result.status).toBe('stopped');
});

it('passes the start of a huge sequence to head', () => {
  const result = createTestShell({ limits: LIMITS }).runLine('seq 999999999 | head -n 2');

  expect(getOutputText(result)).toBe('1\n2\n');
});
