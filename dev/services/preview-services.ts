import { FakeAppSwitcherCover } from '@test/fakes/fake-app-switcher-cover';
import { FakeDeviceIdentity } from '@test/fakes/fake-device-identity';
import { FakeReminderScheduler } from '@test/fakes/fake-reminder-scheduler';
import { createFakeTimePicker } from '@test/fakes/fake-time-picker';
import { FakeWidgetStore } from '@test/fakes/fake-widget-store';

import { systemAppLifecycle } from '@/platform/system-app-lifecycle';
import { systemClipboard } from '@/platform/system-clipboard';
import type { Services } from '@/services/services';

import { PreviewClock } from './preview-clock';
import { PreviewDatabase } from './preview-database';
import { PreviewDialogs } from './preview-dialogs';
import { PreviewSyncStore } from './preview-sync-store';

export interface PreviewServices extends Services {
  clock: PreviewClock;
  database: PreviewDatabase;
  dialogs: PreviewDialogs;
  reminderScheduler: FakeReminderScheduler;
  syncStore: PreviewSyncStore;
  widgetStore: FakeWidgetStore;
}

export function createPreviewServices(): PreviewServices {
  const clock = new PreviewClock();
  const dialogs = new PreviewDialogs();
  return {
    appLifecycle: systemAppLifecycle,
    appSwitcherCover: new FakeAppSwitcherCover(),
    clipboard: systemClipboard,
    clock,
    database: new PreviewDatabase(),
    deviceIdentity: new FakeDeviceIdentity('preview'),
    dialogs,
    reminderScheduler: new FakeReminderScheduler(clock),
    syncStore: new PreviewSyncStore(),
    TimePicker: createFakeTimePicker((initialTime) => dialogs.pickTime(initialTime)),
    widgetStore: new FakeWidgetStore(),
  };
}
