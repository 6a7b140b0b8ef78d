import { startBackgroundTasks } from '@/state/background-tasks';
import { syncStatusAtom } from '@/state/sync';
import { FakeDeviceIdentity } from '@test/fakes/fake-device-identity';

import { createICloudTestStore } from './icloud-test-store';
import { completeLesson, launchDevice, listCompletedLessons, syncDevices } from './test-device';

const MINUTE_MS = 60_000;

let account;
let tablet;
let phone;

async function launchICloudDevice(deviceId) {
  const { iCloud, syncStore } = createICloudTestStore(account);
  iCloud.deliverKeyValues();
  const device = await launchDevice({ deviceIdentity: new FakeDeviceIdentity(deviceId), syncStore });
  await syncDevices(device);
  return { ...device, iCloud };
}

// The phone has merged the tablet's lesson. A test that never syncs the tablet again treats it as retired.
beforeEach(async () => {
  account = [];
  tablet = await launchICloudDevice('tablet');
  completeLesson(tablet, 'pwd');
  await syncDevices(tablet);
  phone = await launchICloudDevice('phone');
  completeLesson(phone, 'ls');
  await syncDevices(phone);
  [tablet, phone].forEach(({ iCloud }) => iCloud.deleteFiles());
});

afterEach(() => jest.useRealTimers());

it('deletes no local record', async () => {
  await syncDevices(phone);

  expect(listCompletedLessons(phone)).toEqual(['ls', 'pwd']);
});

it("uploads a retired device's records with its own", async () => {
  await syncDevices(phone);

  expect(listCompletedLessons(await launchICloudDevice('mac'))).toEqual(['ls', 'pwd']);
});

it('repeats an upload that failed after it created the directory', async () => {
  phone.iCloud.remainingWriteCount = 0;
  await syncDevices(phone);
  phone.iCloud.clearFailures();

  await syncDevices(phone);

  expect(listCompletedLessons(await launchICloudDevice('mac'))).toEqual(['ls', 'pwd']);
});

it("completes a sync although a retired device's manifest lists deleted files", async () => {
  const { store, clock } = await launchICloudDevice('mac');

  expect(store.get(syncStatusAtom)).toMatchObject({ isRetryNeeded: false, lastSyncedAt: clock.getTime() });
});

it('polls for a file that arrives after its manifest', async () => {
  await syncDevices(phone);
  const fileUploads = account.filter(({ kind }) => kind === 'file');
  phone.iCloud.deleteFiles();
  const mac = await launchICloudDevice('mac');
  jest.useFakeTimers();
  startBackgroundTasks(mac.store);
  await jest.advanceTimersByTimeAsync(0);

  account.push(...fileUploads);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(listCompletedLessons(mac)).toEqual(['ls', 'pwd']);
});
