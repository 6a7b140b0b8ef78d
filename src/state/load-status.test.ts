import { completeLesson, launchDevice, listCompletedLessons, relaunchDevice } from '@test/sync/test-device';

import { loadAppDataAtom, loadStatusAtom } from './load-status';

it('is ready after a fresh install', async () => {
  const { store } = await launchDevice();

  expect(store.get(loadStatusAtom)).toBe('ready');
});

describe.each(['shouldFailOpen', 'shouldFailReads'])('with %s', (failure) => {
  let device;

  beforeEach(async () => {
    const firstLaunch = await launchDevice();
    completeLesson(firstLaunch, 'pwd');
    firstLaunch.database[failure] = true;
    device = await relaunchDevice(firstLaunch);
  });

  it('reports the failure', () => {
    expect(device.store.get(loadStatusAtom)).toBe('failed');
  });

  it('refuses an action, which could overwrite unread data', () => {
    expect(() => completeLesson(device, 'pwd', 0)).toThrow('before loadData()');
  });

  it('loads the saved progress on a retry', async () => {
    device.database[failure] = false;

    await device.store.set(loadAppDataAtom);

    expect(listCompletedLessons(device)).toEqual(['pwd']);
  });
});

describe('with a database from a newer release', () => {
  const upgrade = [{ sql: 'PRAGMA user_version = 999' }];
  let device;

  beforeEach(async () => {
    const firstLaunch = await launchDevice();
    await firstLaunch.database.executeBatch(upgrade);
    device = await relaunchDevice(firstLaunch);
  });

  it('reports the newer version', () => {
    expect(device.store.get(loadStatusAtom)).toBe('newerVersion');
  });

  it('writes nothing', () => {
    expect(device.database.committedBatches.at(-1)).toBe(upgrade);
  });
});
