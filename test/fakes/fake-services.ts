import type { Services } from '@/services/services';

import { FakeAppLifecycle } from './fake-app-lifecycle';
import { FakeAppSwitcherCover } from './fake-app-switcher-cover';
import { FakeClipboard } from './fake-clipboard';
import { FakeClock } from './fake-clock';
import { FakeDatabase } from './fake-database';
import { FakeDeviceIdentity } from './fake-device-identity';
import { FakeDialogs } from './fake-dialogs';
import { FakeReminderScheduler } from './fake-reminder-scheduler';
import { FakeSyncStore } from './fake-sync-store';
import { createFakeTimePicker } from './fake-time-picker';
import { FakeWidgetStore } from './fake-widget-store';

export interface FakeServices extends Services {
  appLifecycle: FakeAppLifecycle;
  appSwitcherCover: FakeAppSwitcherCover;
  clipboard: FakeClipboard;
  clock: FakeClock;
  database: FakeDatabase;
  dialogs: FakeDialogs;
  reminderScheduler: FakeReminderScheduler;
  syncStore: FakeSyncStore;
  widgetStore: FakeWidgetStore;
}

export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  const clock = overrides.clock ?? new FakeClock();
  const dialogs = overrides.dialogs ?? new FakeDialogs();
  return {
    appLifecycle: new FakeAppLifecycle(),
    appSwitcherCover: new FakeAppSwitcherCover(),
    clipboard: new FakeClipboard(),
    clock,
    database: new FakeDatabase(),
    deviceIdentity: new FakeDeviceIdentity('phone'),
    dialogs,
    reminderScheduler: new FakeReminderScheduler(clock),
    syncStore: new FakeSyncStore(),
    TimePicker: createFakeTimePicker((initialTime) => dialogs.pickTime(initialTime)),
    widgetStore: new FakeWidgetStore(),
    ...overrides,
  };
}
