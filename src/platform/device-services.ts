import { Platform } from 'react-native';
import { CloudKVStorage, CloudStorage, CloudStorageProvider, CloudStorageScope } from 'react-native-cloud-storage';

import type { Services } from '@/services/services';
import type { SyncStore } from '@/services/sync-store';

import { androidAppSwitcherCover, iosAppSwitcherCover } from './app-switcher-covers';
import { cachedDeviceIdentity } from './cached-device-identity';
import { ICloudSyncStore } from './icloud/icloud-sync-store';
import { createAndroidReminderScheduler, createIosReminderScheduler } from './notification-reminder-scheduler';
import { SqliteDatabase } from './sqlite-database';
import { systemAppLifecycle } from './system-app-lifecycle';
import { systemClipboard } from './system-clipboard';
import { systemClock } from './system-clock';
import { systemDialogs } from './system-dialogs';
import { AndroidTimePicker, IosTimePicker } from './time-pickers';
import { unavailableSyncStore } from './unavailable-sync-store';
import { createAndroidWidgetStore } from './widgets/android-widget-store';
import { createIosWidgetStore } from './widgets/ios-widget-store';

/** iOS only: the library's constructors throw for the iCloud provider on other platforms. */
function createICloudSyncStore(): SyncStore {
  return new ICloudSyncStore(
    new CloudStorage(CloudStorageProvider.ICloud, { scope: CloudStorageScope.AppData }),
    new CloudKVStorage(CloudStorageProvider.ICloud),
  );
}

export function createDeviceServices(): Services {
  const isIos = Platform.OS === 'ios';
  return {
    appLifecycle: systemAppLifecycle,
    appSwitcherCover: isIos ? iosAppSwitcherCover : androidAppSwitcherCover,
    clipboard: systemClipboard,
    clock: systemClock,
    database: new SqliteDatabase(),
    deviceIdentity: cachedDeviceIdentity,
    dialogs: systemDialogs,
    reminderScheduler: isIos ? createIosReminderScheduler() : createAndroidReminderScheduler(),
    syncStore: isIos ? createICloudSyncStore() : unavailableSyncStore,
    TimePicker: isIos ? IosTimePicker : AndroidTimePicker,
    widgetStore: isIos ? createIosWidgetStore() : createAndroidWidgetStore(systemClock),
  };
}
