import type { Services } from '@/services/services';

import { FakeAppLifecycle } from './fake-app-lifecycle';
import { FakeAppSwitcherCover } from './fake-app-switcher-cover';
import { FakeClipboard } from './fake-clipboard';
import { FakeClock } from './fake-clock';
import { FakeDatabase } from './fake-database';
import { FakeDeviceIdentity } from './fake-device-identity';
import { FakeDialogs } from './fake-dialogs';
import { FakeSyncStore } from './fake-sync-store';
import { createFakeTimePicker } from './fake-time-picker';

export interface FakeServices extends Services {
  appLifecycle: FakeAppLifecycle;
  appSwitcherCover: FakeAppSwitcherCover;
  clipboard: FakeClipboard;
  clock: FakeClock;
  database: FakeDatabase;
  dialogs: FakeDialogs;
  syncStore: FakeSyncStore;
}

export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  const dialogs = overrides.dialogs ?? new FakeDialogs();
  return {
    appLifecycle: new FakeAppLifecycle(),
    appSwitcherCover: new FakeAppSwitcherCover(),
    clipboard: new FakeClipboard(),
    clock: new FakeClock(),
    database: new FakeDatabase(),
    deviceIdentity: new FakeDeviceIdentity('phone'),
    dialogs,
    syncStore: new FakeSyncStore(),
    TimePicker: createFakeTimePicker((initialTime) => dialogs.pickTime(initialTime)),
    ...overrides,
  };
}
