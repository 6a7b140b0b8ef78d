import dayjs from 'dayjs';

import type { CalendarDate } from '../progress/calendar';

/** A local date and time of day, without a time zone. */
export interface ReminderTrigger {
  date: CalendarDate;
  /** `HH:mm` */
  timeOfDay: string;
}

export interface ReminderMessage {
  title: string;
  body: string;
}

/** One dated notification. */
export interface Reminder extends ReminderTrigger, ReminderMessage {
  /** `reminder-YYYY-MM-DD`, so that a date has at most one reminder. */
  id: string;
}

/** What this device has scheduled. The system keeps no record of a notification once the user has dismissed it. */
export interface ReminderHistory {
  scheduledTriggers: ReminderTrigger[];
  lastDeliveredDate: CalendarDate | null;
}

export const EMPTY_REMINDER_HISTORY: ReminderHistory = { scheduledTriggers: [], lastDeliveredDate: null };

/** Resolves `trigger` in the current time zone. A time that daylight saving skips moves forward. */
export function getTriggerTime({ date, timeOfDay }: ReminderTrigger): number {
  return dayjs(`${date} ${timeOfDay}`).valueOf();
}
