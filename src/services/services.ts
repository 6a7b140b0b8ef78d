import type { AppLifecycle } from './app-lifecycle';
import type { AppSwitcherCover } from './app-switcher-cover';
import type { Clipboard } from './clipboard';
import type { Clock } from './clock';
import type { Database } from './database';
import type { DeviceIdentity } from './device-identity';
import type { Dialogs } from './dialogs';
import type { ReminderScheduler } from './reminder-scheduler';
import type { SyncStore } from './sync-store';
import type { TimePicker } from './time-picker';
import type { WidgetStore } from './widget-store';

/** Everything that the app needs from the device. An entry point or a test supplies the implementations. */
export interface Services {
  appLifecycle: AppLifecycle;
  appSwitcherCover: AppSwitcherCover;
  clipboard: Clipboard;
  clock: Clock;
  database: Database;
  deviceIdentity: DeviceIdentity;
  dialogs: Dialogs;
  reminderScheduler: ReminderScheduler;
  syncStore: SyncStore;
  TimePicker: TimePicker;
  widgetStore: WidgetStore;
}
