import {
  completeLesson,
  launchDevice,
  launchSyncedDevices,
  listCompletedLessons,
  relaunchDevice,
  syncDevices,
} from '@test/sync/test-device';

import { unavailableSyncStore } from '@/platform/unavailable-sync-store';
import { requestSyncAtom, setSyncEnabledAtom, syncStatusAtom } from '@/state/sync';

import { MAX_DOCUMENT_BYTES } from './document-layout';

let phone;
let tablet;
let account;

beforeEach(async () => {
  ({ phone, tablet, account } = await launchSyncedDevices());
  completeLesson(phone, 'pwd');
});

describe('the status', () => {
  it('reports a completed sync', async () => {
    phone.clock.advanceDays(1);

    await syncDevices(phone);

    expect(phone.store.get(syncStatusAtom)).toMatchObject({
      state: 'on',
      lastSyncedAt: phone.clock.getTime(),
      waitingChangeCount: 0,
    });
  });

  it('reports the waiting changes after a failure', async () => {
    phone.syncStore.shouldFail = true;

    await syncDevices(phone);

    expect(phone.store.get(syncStatusAtom)).toMatchObject({ state: 'on', isRetryNeeded: true, waitingChangeCount: 3 });
  });

  it('is unavailable on a platform without iCloud', async () => {
    const device = await launchDevice({ syncStore: unavailableSyncStore });

    await syncDevices(device);

    expect(device.store.get(syncStatusAtom)).toMatchObject({ state: 'unavailable', isRetryNeeded: false });
  });
});

it('exchanges nothing while it is off', async () => {
  await phone.store.set(setSyncEnabledAtom, false);
  completeLesson(tablet, 'ls');

  await syncDevices(phone, tablet);

  expect([phone, tablet].map(listCompletedLessons)).toEqual([['pwd'], ['ls']]);
});

it('keeps the records that change during a push in the queue', async () => {
  jest.spyOn(phone.syncStore, 'pushRecords').mockImplementationOnce(async () => completeLesson(phone, 'ls'));

  await phone.store.set(requestSyncAtom);

  expect(phone.store.get(syncStatusAtom).waitingChangeCount).toBe(3);
});

it('does not push back the records that it pulled', async () => {
  await syncDevices(phone, tablet);

  expect(tablet.syncStore.pushes.flat()).toEqual([]);
});

it('pushes its documents again if the store lost them', async () => {
  await syncDevices(phone);
  account.documents.clear();
  account.revisionsByWriterId.set('phone-1', []);

  await syncDevices(phone, tablet);

  expect(listCompletedLessons(tablet)).toEqual(['pwd']);
});

it('rewrites at most two documents for a replay after three years of history', async () => {
  for (let dayIndex = 0; dayIndex < 3 * 365; dayIndex += 1) {
    completeLesson(phone, 'pwd');
    phone.clock.advanceDays(1);
  }
  await syncDevices(phone);

  completeLesson(phone, 'pwd');
  await syncDevices(phone);

  expect(JSON.stringify(phone.syncStore.pushes.at(-1)).length).toBeLessThan(2 * MAX_DOCUMENT_BYTES);
}, 30_000);

describe('a document with an unreadable record', () => {
  async function syncWithRecord(overrides) {
    await syncDevices(phone);
    const validRecord = account.documents.get('phone-1/0').records.find(({ entity }) => entity === 'lessonProgress');
    const tombstone = { ...validRecord, updatedAt: validRecord.updatedAt + 100, deleted: true, body: null };
    const records = [{ ...tombstone, ...overrides }, null, { ...validRecord, id: 'ls' }];
    account.documents.set('mac-1/0', { writerId: 'mac-1', index: 0, revision: 1, records });
    await syncDevices(phone);
  }

  it.each([
    { deleted: false },
    { updatedAt: 1e300 },
    { entity: 'constructor' },
    { deleted: false, id: 'cd', body: { bestAccuracy: 7, completedAt: 0 } },
    { schemaVersion: 2 },
  ])('merges only the other records if it has %j', async (overrides) => {
    await syncWithRecord(overrides);

    expect(listCompletedLessons(phone)).toEqual(['ls', 'pwd']);
  });

  it('still asks for an update after a relaunch if the schema is newer', async () => {
    await syncWithRecord({ schemaVersion: 2 });
    const device = await relaunchDevice(phone);

    await syncDevices(device);

    expect(device.store.get(syncStatusAtom).isUpdateNeeded).toBe(true);
  });
});
