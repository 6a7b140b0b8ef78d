import type { Reminder } from '@/engine/reminder/reminder';

import type { Unsubscribe } from './emitter';

/** `undetermined` means that the system can still show its prompt. After `denied`, only the system settings help. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** The system's local notifications. Every asynchronous method rejects on failure. */
export interface ReminderScheduler {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt if the permission is `undetermined`. */
  requestPermission(): Promise<NotificationPermission>;
  /** Returns the ids of the reminders that have not been delivered yet. */
  listPendingIds(): Promise<string[]>;
  /** Replaces a pending reminder that has the same id. */
  scheduleReminder(reminder: Reminder): Promise<void>;
  cancelReminder(id: string): Promise<void>;
  /** Removes the delivered reminders from the system's notification list. */
  dismissDeliveredReminders(): Promise<void>;
  /** Calls `listener` once for each tap on a reminder, including a tap that launched the app. */
  subscribeToTaps(listener: () => void): Unsubscribe;
}
