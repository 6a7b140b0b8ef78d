import { readFileSync } from 'node:fs';
import * as v from 'valibot';

import { FsNodeSchema } from '@/engine/schema/fs-node';
import { getOutputText } from '@/engine/simulator/output-text';
import { createTestShell, FIXTURE_MTIME } from '@test/conformance/test-shell';

import { processJsonLines } from './json-lines';

const [fixturePath] = process.argv.slice(2);
if (fixturePath === undefined) {
  throw new Error('usage: npm run batch:shell -- FIXTURE.json');
}
const homeTree = { mtime: FIXTURE_MTIME, ...v.parse(FsNodeSchema, JSON.parse(readFileSync(fixturePath, 'utf8'))) };

processJsonLines(({ inputs }: { inputs: string[] }) => {
  const shell = createTestShell({ homeTree, getCurrentTime: Date.now });
  const steps = inputs.map((input) => {
    const startTime = performance.now();
    const result = shell.runLine(input);
    const output = getOutputText(result);
    return { output, exitCode: result.exitCode, durationMs: performance.now() - startTime };
  });
  return { steps };
});
