import { FakeDeviceIdentity } from '@test/fakes/fake-device-identity';
import { FakeSyncStore } from '@test/fakes/fake-sync-store';

import { retrySaveAtom } from '@/state/save-status';
import { setSyncEnabledAtom, syncStatusAtom } from '@/state/sync';

import {
  completeLesson,
  launchDevice,
  launchSyncedDevices,
  listCompletedLessons,
  relaunchDevice,
  syncDevices,
} from './test-device';

let phone;
let tablet;
let account;

/** Truncates the rows of `tableName` that contain `text`, then relaunches the phone. */
async function corruptRows(tableName, text) {
  await phone.store.set(retrySaveAtom);
  const sql = `UPDATE ${tableName} SET json = substr(json, 1, 9) WHERE instr(json, ?)`;
  await phone.database.executeBatch([{ sql, parameters: [text] }]);
  phone = await relaunchDevice(phone);
}

function corruptLessonRow(lessonId) {
  return corruptRows('records', `"entity":"lessonProgress","id":"${lessonId}"`);
}

beforeEach(async () => {
  ({ phone, tablet, account } = await launchSyncedDevices());
  for (const lessonId of ['cd', 'pwd']) {
    completeLesson(phone, lessonId);
    await syncDevices(phone, tablet);
  }
});

describe('a corrupt record', () => {
  it('does not keep the other records from loading', async () => {
    await corruptLessonRow('pwd');

    expect(listCompletedLessons(phone)).toEqual(['cd']);
  });

  it("is restored from this device's documents", async () => {
    await corruptLessonRow('pwd');

    await syncDevices(phone);

    expect(listCompletedLessons(phone)).toEqual(['cd', 'pwd']);
  });

  it("is restored from another device's documents", async () => {
    completeLesson(tablet, 'ls', 0.25);
    await syncDevices(tablet, phone);
    await corruptRows('records', '"bestAccuracy":0.25');

    await syncDevices(phone);

    expect(listCompletedLessons(phone)).toContain('ls');
  });

  it('does not block the sync queue if it was never pushed', async () => {
    completeLesson(phone, 'ls');
    await corruptLessonRow('ls');

    await syncDevices(phone);

    expect(phone.store.get(syncStatusAtom)).toMatchObject({ waitingChangeCount: 0, isRetryNeeded: false });
  });
});

it('delivers later changes after a document layout is corrupted', async () => {
  await corruptRows('sync_documents', 'recordKeys');

  completeLesson(phone, 'ls');
  await syncDevices(phone, tablet);

  expect(listCompletedLessons(tablet)).toContain('ls');
});

describe('a corrupt sync state', () => {
  beforeEach(() => corruptRows('device_values', 'mergedRevisions'));

  it('leaves sync off, which the user may have chosen', async () => {
    await syncDevices(phone);

    expect(phone.store.get(syncStatusAtom).state).toBe('off');
  });

  it('delivers later changes once sync is on', async () => {
    await phone.store.set(setSyncEnabledAtom, true);

    completeLesson(phone, 'ls');
    await syncDevices(phone, tablet);

    expect(listCompletedLessons(tablet)).toContain('ls');
  });
});

it('restores an empty database whose device id survived', async () => {
  const deviceIdentity = new FakeDeviceIdentity('phone');
  const emptyPhone = await launchDevice({ deviceIdentity, syncStore: new FakeSyncStore(account) });

  await syncDevices(emptyPhone);

  expect(listCompletedLessons(emptyPhone)).toEqual(['cd', 'pwd']);
});
