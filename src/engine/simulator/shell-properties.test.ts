import fc from 'fast-check';
import * as v from 'valibot';

import { lineArbitrary } from '@test/conformance/line-arbitraries';
import { createTestShell, FIXTURE_TREE, FIXTURE_USER_NAME } from '@test/conformance/test-shell';

import { convertRecordsToTree, convertTreeToRecords } from '../filesystem/fs-records';
import { getByteLength } from '../filesystem/utf8';
import { FsNodeSchema, FsRecordSchema } from '../schema/fs-node';
import { getOutputText } from './output-text';

/** Low enough for a few short lines to reach them. */
const LIMITS = { maxNodeCount: 45, maxFileBytes: 1024, maxStepCount: 1000, maxOutputLength: 2000 };

function assertAfterAnyLines(checkOutcome) {
  const property = fc.property(fc.array(lineArbitrary, { minLength: 1, maxLength: 8 }), (lines) => {
    const shell = createTestShell({ limits: LIMITS });
    const results = lines.map((line) => shell.runLine(line));
    checkOutcome(shell, results);
  });
  fc.assert(property, { seed: 3, numRuns: 150 });
}

function listRecords(shell) {
  return convertTreeToRecords(shell.getHomeTree(), FIXTURE_USER_NAME).slice(1);
}

it('ends every line with a valid exit code', () => {
  assertAfterAnyLines((_shell, results) => {
    expect(results.filter(({ exitCode }) => exitCode !== (exitCode & 0xff))).toEqual([]);
  });
});

it('never exceeds the output limit', () => {
  assertAfterAnyLines((_shell, results) => {
    expect(results.filter((result) => getOutputText(result).length > LIMITS.maxOutputLength)).toEqual([]);
  });
});

it('never exceeds the node limit', () => {
  assertAfterAnyLines((shell) => {
    expect(listRecords(shell).length).toBeLessThanOrEqual(LIMITS.maxNodeCount);
  });
});

it('never exceeds the file size limit', () => {
  assertAfterAnyLines((shell) => {
    expect(listRecords(shell).filter(({ content = '' }) => getByteLength(content) > LIMITS.maxFileBytes)).toEqual([]);
  });
});

it('always leaves a valid tree', () => {
  assertAfterAnyLines((shell) => {
    expect(v.safeParse(FsNodeSchema, shell.getHomeTree()).issues).toBeUndefined();
  });
});

it('reloads the same tree from the changes of each line', () => {
  assertAfterAnyLines((shell, results) => {
    const storedRows = new Map();
    const storeRecord = (record) => storedRows.set(record.path, JSON.stringify(record));
    convertTreeToRecords(FIXTURE_TREE, FIXTURE_USER_NAME).forEach(storeRecord);
    for (const { changedRecords, removedPaths } of results) {
      removedPaths.forEach((path) => storedRows.delete(path));
      changedRecords.forEach(storeRecord);
    }

    const records = [...storedRows.values()].map((row) => v.parse(FsRecordSchema, JSON.parse(row)));
    const reloadedShell = createTestShell({ homeTree: convertRecordsToTree(records, FIXTURE_USER_NAME) });

    expect(reloadedShell.getHomeTree()).toEqual(shell.getHomeTree());
  });
});

it('offers only completions whose span contains the cursor', () => {
  const property = fc.property(lineArbitrary, fc.nat(), (line, position) => {
    const cursorOffset = position % (line.length + 1);

    const completions = createTestShell().getCompletions(line, cursorOffset);

    expect(completions.filter(({ span }) => span.start > cursorOffset || span.end < cursorOffset)).toEqual([]);
  });
  fc.assert(property, { seed: 3, numRuns: 500 });
});
