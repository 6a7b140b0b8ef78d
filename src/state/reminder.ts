import { atom } from 'jotai';

import type { NotificationPermission } from '@/services/reminder-scheduler';

import { servicesAtom } from './dependencies';
import { deviceSettingsAtom, updateDeviceSettingsAtom } from './settings';

export interface ReminderStatus {
  /** The user's choice. It stays on without permission, so that reminders start as soon as they are allowed. */
  isEnabled: boolean;
  /** `HH:mm` */
  timeOfDay: string;
  /** Why an enabled reminder will not be delivered. */
  problem: 'permissionMissing' | 'schedulingFailed' | null;
}

/** Null before the first check. */
export const notificationPermissionAtom = atom<NotificationPermission | null>(null);

export const hasSchedulingFailureAtom = atom(false);

const isRequestingPermissionAtom = atom(false);

const reminderProblemAtom = atom((get): ReminderStatus['problem'] => {
  if (!get(deviceSettingsAtom).isReminderEnabled || get(isRequestingPermissionAtom)) {
    return null;
  }
  const permission = get(notificationPermissionAtom);
  if (get(hasSchedulingFailureAtom)) {
    return 'schedulingFailed';
  }
  return permission === null || permission === 'granted' ? null : 'permissionMissing';
});

export const reminderStatusAtom = atom((get): ReminderStatus => {
  const { isReminderEnabled, reminderTime } = get(deviceSettingsAtom);
  return { isEnabled: isReminderEnabled, timeOfDay: reminderTime, problem: get(reminderProblemAtom) };
});

const requestPermissionAtom = atom(null, async (get, set) => {
  if (get(isRequestingPermissionAtom)) {
    return;
  }
  set(isRequestingPermissionAtom, true);
  try {
    set(notificationPermissionAtom, await get(servicesAtom).reminderScheduler.requestPermission());
  } catch {
    set(hasSchedulingFailureAtom, true);
  }
  set(isRequestingPermissionAtom, false);
});

/** Turning the reminder on also requests the permission. `reminderStatusAtom` reports the outcome. */
export const setReminderEnabledAtom = atom(null, async (_get, set, isEnabled: boolean) => {
  set(updateDeviceSettingsAtom, { isReminderEnabled: isEnabled });
  if (isEnabled) {
    await set(requestPermissionAtom);
  }
});

export const setReminderTimeAtom = atom(null, (_get, set, timeOfDay: string) => {
  set(updateDeviceSettingsAtom, { reminderTime: timeOfDay });
});

/** iOS lists notifications in an app's system settings only after its prompt, so the prompt comes first. */
export const allowNotificationsAtom = atom(null, async (get, set) => {
  if (get(notificationPermissionAtom) === 'undetermined') {
    await set(requestPermissionAtom);
    return;
  }
  // If the settings cannot be opened, the hint stays on screen and says where to go.
  await get(servicesAtom)
    .dialogs.openSystemSettings()
    .catch(() => {});
});
