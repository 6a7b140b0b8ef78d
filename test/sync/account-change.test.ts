import { resetProgressAtom } from '@/state/progress/progress-actions';
import { resolveAccountChangeAtom, setSyncEnabledAtom, syncStatusAtom } from '@/state/sync';
import { FakeDeviceIdentity } from '@test/fakes/fake-device-identity';

import { createICloudTestStore } from './icloud-test-store';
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

beforeEach(async () => {
  ({ phone, tablet, account } = await launchSyncedDevices());
  completeLesson(phone, 'pwd');
  await syncDevices(phone);
});

describe('after an account change that no event reported', () => {
  let otherDevice;

  beforeEach(async () => {
    otherDevice = await launchDevice({ deviceIdentity: new FakeDeviceIdentity('mac') });
    completeLesson(otherDevice, 'ls');
    phone.syncStore.switchAccount(otherDevice.syncStore.account);
    await syncDevices(otherDevice, phone);
  });

  it('turns sync off until the user decides', () => {
    expect(phone.store.get(syncStatusAtom)).toMatchObject({ state: 'off', hasAccountChanged: true });
  });

  it('keeps the data of the two accounts apart', () => {
    expect([phone, otherDevice].map(listCompletedLessons)).toEqual([['pwd'], ['ls']]);
  });

  it('merges in both directions once the user agrees', async () => {
    await phone.store.set(resolveAccountChangeAtom, 'merge');
    await syncDevices(otherDevice);

    expect([phone, otherDevice].map(listCompletedLessons)).toEqual([
      ['ls', 'pwd'],
      ['ls', 'pwd'],
    ]);
  });

  it('does not apply a reset from the first account to the second', async () => {
    completeLesson(phone, 'ls');
    phone.clock.advanceDays(1);
    phone.store.set(resetProgressAtom);

    await phone.store.set(resolveAccountChangeAtom, 'merge');
    await syncDevices(otherDevice);

    expect([phone, otherDevice].map(listCompletedLessons)).toEqual([['ls'], ['ls']]);
  });

  it("does not apply a reset from the second account to this device's progress", async () => {
    completeLesson(otherDevice, 'pwd');
    otherDevice.clock.advanceDays(1);
    otherDevice.store.set(resetProgressAtom);
    await syncDevices(otherDevice);
    phone.clock.advanceDays(2);

    await phone.store.set(resolveAccountChangeAtom, 'merge');

    expect(listCompletedLessons(phone)).toEqual(['pwd']);
  });

  it('turns sync on if the first account returns before the user decides', async () => {
    phone.syncStore.switchAccount(account);

    await syncDevices(phone);

    expect(phone.store.get(syncStatusAtom)).toMatchObject({ state: 'on', hasAccountChanged: false });
  });

  it('keeps sync off if the first account returns after the user declined', async () => {
    await phone.store.set(resolveAccountChangeAtom, 'keepOff');
    phone.syncStore.switchAccount(account);

    await syncDevices(phone);

    expect(phone.store.get(syncStatusAtom).state).toBe('off');
  });

  it('keeps sync off without a prompt if the user declines', async () => {
    await phone.store.set(resolveAccountChangeAtom, 'keepOff');

    expect(phone.store.get(syncStatusAtom)).toMatchObject({ state: 'off', hasAccountChanged: false });
  });

  it('asks again when sync is turned on after declining', async () => {
    await phone.store.set(resolveAccountChangeAtom, 'keepOff');

    await phone.store.set(setSyncEnabledAtom, true);

    expect(phone.store.get(syncStatusAtom).hasAccountChanged).toBe(true);
  });

  it('asks again on a return to the first account', async () => {
    await phone.store.set(resolveAccountChangeAtom, 'merge');

    phone.syncStore.switchAccount(account);
    await syncDevices(phone);

    expect(phone.store.get(syncStatusAtom).hasAccountChanged).toBe(true);
  });
});

it("uploads nothing to a new account while iCloud still caches the previous account's manifest", async () => {
  const { iCloud, syncStore } = createICloudTestStore([]);
  const device = await launchDevice({ syncStore });
  completeLesson(device, 'pwd');
  await syncDevices(device);
  const cachedKeyValues = new Map(iCloud.keyValues);
  const newAccount = [];
  iCloud.switchAccount(newAccount);
  await syncDevices(device);
  cachedKeyValues.forEach((value, key) => iCloud.keyValues.set(key, value));

  await syncDevices(device);

  expect(newAccount).toHaveLength(0);
});

describe('on a device restored from a backup', () => {
  let restoredPhone;

  beforeEach(async () => {
    restoredPhone = await relaunchDevice(phone, { deviceIdentity: new FakeDeviceIdentity('restored') });
    completeLesson(restoredPhone, 'ls');
  });

  it("never writes the original device's documents", async () => {
    const originalDocument = account.documents.get('phone-1/0');

    await syncDevices(restoredPhone);

    expect(account.documents.get('phone-1/0')).toBe(originalDocument);
  });

  it("syncs although the account's data arrives after the first attempt", async () => {
    restoredPhone.syncStore.switchAccount();
    await syncDevices(restoredPhone);
    restoredPhone.syncStore.switchAccount(account);

    await syncDevices(restoredPhone, tablet);

    expect(listCompletedLessons(tablet)).toEqual(['ls', 'pwd']);
  });

  it('syncs without a prompt', async () => {
    await syncDevices(restoredPhone, tablet);

    expect(listCompletedLessons(tablet)).toEqual(['ls', 'pwd']);
  });
});
