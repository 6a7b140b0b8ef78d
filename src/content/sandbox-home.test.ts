import { launchDevice } from '@test/sync/test-device';
import * as v from 'valibot';

import { convertTreeToRecords } from '@/engine/filesystem/fs-records';
import { FsNodeSchema } from '@/engine/schema/fs-node';
import { runSandboxLineAtom } from '@/state/sandbox/sandbox';

import { loadSandboxHome, SANDBOX_USER_NAME } from './sandbox-home';

const PHONE_COLUMN_COUNT = 36;

const nodes = convertTreeToRecords(loadSandboxHome(), SANDBOX_USER_NAME);
const welcomeLines = nodes.find(({ path }) => path === 'welcome.txt').content.split('\n');

it('is a valid snapshot', () => {
  expect(v.safeParse(FsNodeSchema, loadSandboxHome()).issues).toBeUndefined();
});

it('has no line that wraps on a phone', () => {
  const lines = nodes.flatMap(({ content = '' }) => content.split('\n'));

  expect(lines.filter((line) => line.length > PHONE_COLUMN_COUNT)).toEqual([]);
});

it("does not reveal the course's mystery", () => {
  expect(JSON.stringify(nodes)).not.toMatch(/edith/i);
});

it.each(welcomeLines.filter((line) => line.startsWith('  ')))('runs the suggested line%s', async (line) => {
  const { store } = await launchDevice();

  expect(store.set(runSandboxLineAtom, line).exitCode).toBe(0);
});
