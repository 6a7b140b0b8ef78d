import { resetSandboxAtom, sandboxAtom } from '@/state/sandbox/sandbox';

import { launchSyncedDevices, relaunchDevice, syncDevices } from './test-device';
import { listSandboxNodes, runLine } from './test-sandbox';

let phone;
let tablet;

/** Runs a line on each device without a sync between them, then syncs. The tablet's line is the later one. */
async function runConcurrently(phoneLine, tabletLine) {
  runLine(phone, phoneLine);
  tablet.clock.advanceDays(1);
  runLine(tablet, tabletLine);
  await syncDevices(phone, tablet);
}

function expectOutputOnBoth(line, expectedOutput) {
  expect([runLine(phone, line), runLine(tablet, line)]).toEqual([expectedOutput, expectedOutput]);
}

beforeEach(async () => {
  ({ phone, tablet } = await launchSyncedDevices());
});

it('keeps the directories made on either device', async () => {
  await runConcurrently('mkdir scratch/a', 'mkdir scratch/b');

  expectOutputOnBoth('echo scratch/*', 'scratch/a scratch/b\n');
});

it('keeps the older version of a file beside the newer one', async () => {
  await runConcurrently('echo phone > plan.txt', 'echo tablet > plan.txt');

  expectOutputOnBoth('cat plan.txt plan.txt.conflict-*', 'tablet\nphone\n');
});

it('makes no copy when both devices wrote the same content', async () => {
  await runConcurrently('echo same > plan.txt', 'echo same > plan.txt');

  expectOutputOnBoth('echo plan*', 'plan.txt\n');
});

it('makes no copy when one edit follows the other', async () => {
  await runConcurrently('echo phone > plan.txt', 'pwd');

  await runConcurrently('pwd', 'echo tablet > plan.txt');

  expectOutputOnBoth('cat plan*', 'tablet\n');
});

it('does not restore a copy that the user removed', async () => {
  await runConcurrently('echo phone > plan.txt', 'echo tablet > plan.txt');

  await runConcurrently('rm plan.txt.conflict-*', 'touch other.txt');

  expectOutputOnBoth('echo plan*', 'plan.txt\n');
});

it('keeps an edit to a file that the other device removed', async () => {
  await runConcurrently('echo edited > welcome.txt', 'rm welcome.txt');

  expectOutputOnBoth('cat welcome.txt.conflict-*', 'edited\n');
});

it('keeps a new file whose directory the other device removed', async () => {
  await runConcurrently('touch desk/new.txt', 'rm -r desk');

  expectOutputOnBoth('echo desk/*', 'desk/new.txt\n');
});

it('saves the removal of a file that a directory displaced', async () => {
  await runConcurrently('mkdir plan; touch plan/a', 'echo text > plan');

  runLine(phone, 'rm plan.file');

  expect(runLine(await relaunchDevice(phone), 'echo plan*')).toBe('plan\n');
});

it('never lets an untouched sandbox overwrite synced files', async () => {
  await runConcurrently('echo mine > welcome.txt', 'ls');

  expectOutputOnBoth('cat welcome.txt', 'mine\n');
});

it("keeps the shell's state on its device", async () => {
  await runConcurrently('cd desk; export BOAT=Puffin; touch a', 'cd logs');

  expect(runLine(tablet, 'echo "$PWD:$BOAT"')).toBe('/home/keeper/logs:\n');
});

it('notifies an open screen of a merge', async () => {
  const listener = jest.fn();
  tablet.store.sub(sandboxAtom, listener);

  runLine(phone, 'touch a');
  await syncDevices(phone, tablet);

  expect(listener).toHaveBeenCalled();
});

it('applies a reset on the other device', async () => {
  const bundledNodes = listSandboxNodes(tablet);
  await runConcurrently('rm -r desk', 'mkdir a');

  phone.store.set(resetSandboxAtom);
  await syncDevices(phone, tablet);

  expect(listSandboxNodes(tablet)).toEqual(bundledNodes);
});

it.each([
  ['a lone surrogate in a name', 'touch a\ud800 a\ud801'],
  ['a lone surrogate in a file', 'echo \ud800 > a'],
  ['a NUL byte in a file', "printf 'a\\0b' > a"],
  ['a file of the largest size', "printf '%65536s' '' | tr ' ' '\\1' > a"],
  ['a time after the year 9999', 'touch -d @999999999999 a'],
  ['a time before the year 0', 'touch -d @-99999999999 a'],
])('delivers %s after a relaunch', async (_description, line) => {
  runLine(phone, line);

  await syncDevices(await relaunchDevice(phone), tablet);

  expect(listSandboxNodes(tablet)).toEqual(listSandboxNodes(phone));
});

describe('a merge past 500 nodes', () => {
  beforeEach(() => runConcurrently('touch scratch/a{1..300}', 'touch scratch/b{1..300}'));

  it('keeps every file', () => {
    expectOutputOnBoth('ls scratch | wc -l', '600\n');
  });

  it('refuses further growth', () => {
    expect(runLine(phone, 'touch extra')).toContain('No space left on device');
  });

  it('still allows an edit', () => {
    expect(runLine(phone, 'echo text > scratch/a1; cat scratch/a1')).toBe('text\n');
  });
});
