import { setImmediate as waitForPendingWrites } from 'node:timers/promises';

import { FakeDeviceIdentity } from '@test/fakes/fake-device-identity';
import { FakeSyncStore } from '@test/fakes/fake-sync-store';
import {
  completeLesson,
  launchDevice,
  listCompletedLessons,
  relaunchDevice,
  syncDevices,
} from '@test/sync/test-device';

import { dailyGoalAtom } from './progress/progress';
import { hasSaveFailureAtom, retrySaveAtom } from './save-status';
import { setDailyGoalAtom } from './settings';

describe('after a failed write', () => {
  let device;

  beforeEach(async () => {
    device = await launchDevice();
    device.database.shouldFailWrites = true;
    completeLesson(device, 'pwd');
    await waitForPendingWrites();
  });

  it('reports the failure', () => {
    expect(device.store.get(hasSaveFailureAtom)).toBe(true);
  });

  it('keeps the change in memory', () => {
    expect(listCompletedLessons(device)).toEqual(['pwd']);
  });

  it('pushes no unsaved record', async () => {
    await syncDevices(device);

    expect(device.syncStore.pushes.flat()).toEqual([]);
  });

  it('merges a document again if the app quit before the merge was saved', async () => {
    const deviceIdentity = new FakeDeviceIdentity('tablet');
    const tablet = await launchDevice({ deviceIdentity, syncStore: new FakeSyncStore(device.syncStore.account) });
    completeLesson(tablet, 'ls');
    await syncDevices(tablet, device);
    const relaunchedDevice = await relaunchDevice(device);

    await syncDevices(relaunchedDevice);

    expect(listCompletedLessons(relaunchedDevice)).toEqual(['ls']);
  });

  it('clears the failure when a retry succeeds', async () => {
    device.database.shouldFailWrites = false;

    await device.store.set(retrySaveAtom);

    expect(device.store.get(hasSaveFailureAtom)).toBe(false);
  });

  it('saves the change with the next write', async () => {
    device.database.shouldFailWrites = false;

    completeLesson(device, 'ls');
    await waitForPendingWrites();

    expect(listCompletedLessons(await launchDevice({ database: device.database }))).toEqual(['ls', 'pwd']);
  });

  it('saves later changes in their original order', async () => {
    device.store.set(setDailyGoalAtom, 5);
    await waitForPendingWrites();
    device.database.shouldFailWrites = false;

    device.store.set(setDailyGoalAtom, 1);

    expect((await relaunchDevice(device)).store.get(dailyGoalAtom)).toBe(1);
  });
});
