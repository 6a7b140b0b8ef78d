import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { getOutputText } from '@/engine/simulator/output-text';

import { parseJsonLines } from '../../scripts/batch/json-lines';
import { normalizeSteps } from './conformance-case';
import { createTestShell } from './test-shell';

const CASE_DIRECTORY = join(__dirname, 'cases');

function runSteps(steps) {
  const shell = createTestShell();
  return steps.map(({ input }) => {
    const result = shell.runLine(input);
    return { input, output: getOutputText(result), exitCode: result.exitCode };
  });
}

describe.each(readdirSync(CASE_DIRECTORY))('%s', (fileName) => {
  const cases = parseJsonLines(readFileSync(join(CASE_DIRECTORY, fileName), 'utf8'));

  it.each(cases)('matches real bash in $id', ({ steps, unordered }) => {
    const actualSteps = runSteps(steps);

    expect(normalizeSteps(actualSteps, unordered)).toEqual(normalizeSteps(steps, unordered));
  });
});
