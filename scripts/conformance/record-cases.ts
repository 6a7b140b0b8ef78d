import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import { type ConformanceCase, normalizeSteps } from '@test/conformance/conformance-case';

import { formatJsonLines, parseJsonLines } from '../batch/json-lines';
import { recordSteps } from './record-steps';
import { buildRecordingRoot } from './recording-root';

/** Records twice, and returns `conformanceCase` unchanged unless both recordings are complete and equal. */
async function recordCase(conformanceCase: ConformanceCase, rootDirectory: string): Promise<ConformanceCase> {
  const { id, unordered } = conformanceCase;
  const inputs = conformanceCase.steps.map(({ input }) => input);
  const steps = await recordSteps(inputs, rootDirectory);
  const isComplete = steps.length === inputs.length;
  const repeatedSteps = isComplete ? await recordSteps(inputs, rootDirectory) : [];
  if (isComplete && isDeepStrictEqual(normalizeSteps(steps, unordered), normalizeSteps(repeatedSteps, unordered))) {
    console.log(`${id}: recorded`);
    return { ...conformanceCase, steps };
  }
  console.error(`${id}: ${isComplete ? 'two recordings differ' : `no prompt after input "${inputs[steps.length]}"`}`);
  process.exitCode = 1;
  return conformanceCase;
}

/** Fills in the cases of the JSON Lines file `casesPath` that have a step without an exit code. */
async function recordNewCases(casesPath: string): Promise<void> {
  const rootDirectory = mkdtempSync(join(tmpdir(), 'conformance-'));
  try {
    buildRecordingRoot(rootDirectory);
    const cases: ConformanceCase[] = [];
    for (const conformanceCase of parseJsonLines<ConformanceCase>(readFileSync(casesPath, 'utf8'))) {
      const isRecorded = conformanceCase.steps.every((step) => 'exitCode' in step);
      cases.push(isRecorded ? conformanceCase : await recordCase(conformanceCase, rootDirectory));
    }
    writeFileSync(casesPath, formatJsonLines(cases));
  } finally {
    rmSync(rootDirectory, { recursive: true });
  }
}

const [casesPath] = process.argv.slice(2);
if (casesPath === undefined || process.getuid?.() !== 0) {
  throw new Error('usage, as root because chroot(2) requires it: npm run conformance:record -- CASES.jsonl');
}
void recordNewCases(casesPath);
