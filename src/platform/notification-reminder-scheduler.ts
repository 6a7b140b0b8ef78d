import dayjs from 'dayjs';
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationBehavior,
  type NotificationPermissionsStatus,
  requestPermissionsAsync,
  type SchedulableNotificationTriggerInput,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';

import { getTriggerTime, type ReminderTrigger } from '@/engine/reminder/reminder';
import type { Unsubscribe } from '@/services/emitter';
import type { NotificationPermission, ReminderScheduler } from '@/services/reminder-scheduler';

const CHANNEL_ID = 'daily-reminder';

const FOREGROUND_BEHAVIOR: NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

type TriggerFactory = (trigger: ReminderTrigger) => SchedulableNotificationTriggerInput;

/**
 * Android 13 reports the `status` "denied" before its first prompt. It also keeps `granted` true if the runtime
 * permission is held while the app's notifications are turned off, which no prompt can change.
 */
function parsePermission(response: NotificationPermissionsStatus): NotificationPermission {
  if (response.status === 'granted') {
    return 'granted';
  }
  return response.canAskAgain && !response.granted ? 'undetermined' : 'denied';
}

/** Without a `timezone`, iOS matches the components in whichever zone the device is in by then. */
const createCalendarTrigger: TriggerFactory = (trigger) => {
  const localTime = dayjs(getTriggerTime(trigger));
  return {
    type: SchedulableTriggerInputTypes.CALENDAR,
    year: localTime.year(),
    month: localTime.month() + 1,
    day: localTime.date(),
    hour: localTime.hour(),
    minute: localTime.minute(),
  };
};

const createDateTrigger: TriggerFactory = (trigger) => ({
  type: SchedulableTriggerInputTypes.DATE,
  date: getTriggerTime(trigger),
  channelId: CHANNEL_ID,
});

/** A tap that launches the app precedes every listener. The library keeps the last tap until it is cleared. */
function subscribeToTaps(listener: () => void): Unsubscribe {
  function handleTap(): void {
    clearLastNotificationResponse();
    listener();
  }

  const subscription = addNotificationResponseReceivedListener(handleTap);
  if (getLastNotificationResponse()) {
    handleTap();
  }
  return () => subscription.remove();
}

function createScheduler(createTrigger: TriggerFactory): ReminderScheduler {
  // Without a handler, a reminder that falls due while the app is open is dropped.
  setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
  return {
    getPermission: async () => parsePermission(await getPermissionsAsync()),
    requestPermission: async () =>
      parsePermission(await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })),
    listPendingIds: async () => (await getAllScheduledNotificationsAsync()).map((request) => request.identifier),
    scheduleReminder: async (reminder) => {
      await scheduleNotificationAsync({
        identifier: reminder.id,
        content: { title: reminder.title, body: reminder.body, sound: true },
        trigger: createTrigger(reminder),
      });
    },
    cancelReminder: (id) => cancelScheduledNotificationAsync(id),
    dismissDeliveredReminders: () => dismissAllNotificationsAsync(),
    subscribeToTaps,
  };
}

/** Android's settings can turn off one channel while the app keeps its permission. */
async function runWithChannel(readPermission: () => Promise<NotificationPermission>): Promise<NotificationPermission> {
  // The channel must exist before the prompt. Setting it again keeps the user's changes.
  const channel = await setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Daily reminder',
    importance: AndroidImportance.DEFAULT,
  });
  const permission = await readPermission();
  const isChannelBlocked = channel?.importance === AndroidImportance.NONE;
  return permission === 'granted' && isChannelBlocked ? 'denied' : permission;
}

export function createIosReminderScheduler(): ReminderScheduler {
  return createScheduler(createCalendarTrigger);
}

export function createAndroidReminderScheduler(): ReminderScheduler {
  const scheduler = createScheduler(createDateTrigger);
  return {
    ...scheduler,
    getPermission: () => runWithChannel(scheduler.getPermission),
    requestPermission: () => runWithChannel(scheduler.requestPermission),
  };
}
