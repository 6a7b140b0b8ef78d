import { completeLesson, launchDevice, listCompletedLessons, relaunchDevice } from '@test/sync/test-device';
import { listSandboxNodes, runLine } from '@test/sync/test-sandbox';

import { repositoryAtom } from '../dependencies';
import { resetProgressAtom } from '../progress/progress-actions';
import { retrySaveAtom } from '../save-status';
import { resetSandboxAtom, sandboxAtom } from './sandbox';

let device;

async function listStoredPaths() {
  await device.store.set(retrySaveAtom);
  const rows = await device.database.queryRows('SELECT id FROM records ORDER BY id');
  return rows.map((row) => JSON.parse(row.id));
}

beforeEach(async () => {
  device = await launchDevice();
});

it.each([
  'mkdir projects',
  'rm -r shelves welcome.txt',
  'mv desk logs/desk',
  'rm -r logs; echo replaced > logs',
  'chmod 000 intake',
  "echo 'é 🎺' > __proto__; mkdir constructor 'two words'",
])('reloads the same files after %s', async (line) => {
  runLine(device, line);

  expect(listSandboxNodes(await relaunchDevice(device))).toEqual(listSandboxNodes(device));
});

it.each([
  ['ls -R', []],
  ['echo more >> desk/todo.txt', ['desk/todo.txt']],
  ['rm desk/todo.txt', ['desk', 'desk/todo.txt']],
])('stores only the paths that %s changes', async (line, expectedPaths) => {
  runLine(device, line);

  expect(await listStoredPaths()).toEqual(expectedPaths);
});

it('saves a line in one transaction', async () => {
  device.database.committedBatches.length = 0;

  runLine(device, 'mkdir a; cd a; touch b c');
  await device.store.set(retrySaveAtom);

  expect(device.database.committedBatches).toHaveLength(1);
});

it.each([
  ['working directory', 'cd desk', 'pwd', '/home/keeper/desk\n'],
  ['environment', 'export BOAT=Puffin', 'echo $BOAT', 'Puffin\n'],
])('restores the %s', async (_name, setupLine, line, expectedOutput) => {
  runLine(device, setupLine);

  expect(runLine(await relaunchDevice(device), line)).toBe(expectedOutput);
});

it('restores the latest 200 lines of history', async () => {
  const lines = Array.from({ length: 205 }, (_, index) => `echo ${index}`);
  lines.forEach((line) => runLine(device, line));

  const { store } = await relaunchDevice(device);

  expect(store.get(sandboxAtom).shell.getHistory()).toEqual(lines.slice(5));
});

it('keeps its files when progress is reset', async () => {
  runLine(device, 'echo kept > mine.txt');

  device.store.set(resetProgressAtom);

  expect(runLine(await relaunchDevice(device), 'cat mine.txt')).toBe('kept\n');
});

describe('bundled files that a later release added to a directory', () => {
  /** Stores what a release with an empty `desk` directory would store: a record for the directory alone. */
  async function launchWithDeskRecord(body) {
    device.store.get(repositoryAtom).saveChanges([{ entity: 'sandboxNode', id: 'desk', body }]);
    return relaunchDevice(device);
  }

  it('do not restore the directory if the user removed it', async () => {
    const updatedDevice = await launchWithDeskRecord(null);

    expect(runLine(updatedDevice, 'ls desk')).toContain('No such file');
  });

  it("do not displace the user's file of that name", async () => {
    const updatedDevice = await launchWithDeskRecord({ kind: 'file', content: 'mine\n' });

    expect(runLine(updatedDevice, 'cat desk')).toBe('mine\n');
  });

  it('do not appear in a directory that the user made again', async () => {
    const updatedDevice = await launchWithDeskRecord(null);

    runLine(updatedDevice, 'mkdir desk');

    expect(runLine(await relaunchDevice(updatedDevice), 'ls desk')).toBe('');
  });
});

describe('a reset', () => {
  it('restores the bundled files', async () => {
    const bundledNodes = listSandboxNodes(device);
    runLine(device, 'rm -r desk; mkdir -p a/b; echo changed > welcome.txt');

    device.store.set(resetSandboxAtom);

    expect(listSandboxNodes(await relaunchDevice(device))).toEqual(bundledNodes);
  });

  it('starts a new shell', () => {
    runLine(device, 'cd desk; export BOAT=Puffin');

    device.store.set(resetSandboxAtom);

    expect(runLine(device, 'echo "$PWD:$BOAT"')).toBe('/home/keeper:\n');
  });

  it('keeps progress', () => {
    completeLesson(device, 'pwd');

    device.store.set(resetSandboxAtom);

    expect(listCompletedLessons(device)).toEqual(['pwd']);
  });
});
