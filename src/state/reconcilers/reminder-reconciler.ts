import { planReminders } from '@/engine/reminder/plan-reminders';
import { getTriggerTime, type Reminder } from '@/engine/reminder/reminder';
import type { Unsubscribe } from '@/services/emitter';
import type { ReminderScheduler } from '@/services/reminder-scheduler';

import type { AppStore } from '../app-store';
import { repositoryAtom, servicesAtom } from '../dependencies';
import { daySummaryAtom, progressDataAtom } from '../progress/progress';
import { lessonActivityAtom } from '../progress/suggested-activity';
import { hasSchedulingFailureAtom, notificationPermissionAtom } from '../reminder';
import { deviceSettingsAtom } from '../settings';
import { deviceValuesAtom } from '../stored-data';
import { startReconciler } from './reconciler';

/** What this process has scheduled, by reminder id. A launch starts empty, as a force stop on Android drops alarms. */
type Fingerprints = Map<string, string>;

/** Includes the resolved time, because Android's triggers do not follow a change of time zone. */
function createFingerprint(reminder: Reminder): string {
  return JSON.stringify([reminder, getTriggerTime(reminder)]);
}

async function applyPlan(
  scheduler: ReminderScheduler,
  reminders: Reminder[],
  pendingIds: string[],
  fingerprints: Fingerprints,
): Promise<void> {
  const plannedIds = reminders.map((reminder) => reminder.id);
  for (const obsoleteId of pendingIds.filter((id) => !plannedIds.includes(id))) {
    await scheduler.cancelReminder(obsoleteId);
  }
  for (const reminder of reminders) {
    const fingerprint = createFingerprint(reminder);
    if (!pendingIds.includes(reminder.id) || fingerprints.get(reminder.id) !== fingerprint) {
      await scheduler.scheduleReminder(reminder);
      fingerprints.set(reminder.id, fingerprint);
    }
  }
}

/** Saves the history before anything is scheduled, so that an interrupted run cannot cause a second reminder. */
async function recordPlan(store: AppStore, pendingIds: string[]): Promise<Reminder[]> {
  const { settings, reminderHistory } = store.get(deviceValuesAtom);
  const isDeliverable = settings.isReminderEnabled && store.get(notificationPermissionAtom) === 'granted';
  const { reminders, history } = planReminders({
    currentTime: store.get(servicesAtom).clock.getTime(),
    timeOfDay: isDeliverable ? settings.reminderTime : null,
    history: reminderHistory,
    pendingIds,
    progress: store.get(progressDataAtom),
    lesson: store.get(lessonActivityAtom),
  });
  if (JSON.stringify(history) !== JSON.stringify(reminderHistory)) {
    const repository = store.get(repositoryAtom);
    repository.saveChanges([], { reminderHistory: history });
    await repository.writeQueue.flushBatches();
  }
  return reminders;
}

async function reconcileReminders(store: AppStore, fingerprints: Fingerprints): Promise<void> {
  const { reminderScheduler } = store.get(servicesAtom);
  try {
    if (store.get(deviceSettingsAtom).isReminderEnabled) {
      store.set(notificationPermissionAtom, await reminderScheduler.getPermission());
    }
    const pendingIds = await reminderScheduler.listPendingIds();
    const reminders = await recordPlan(store, pendingIds);
    await applyPlan(reminderScheduler, reminders, pendingIds, fingerprints);
    if (store.get(daySummaryAtom).goal.isMet) {
      await reminderScheduler.dismissDeliveredReminders();
    }
    store.set(hasSchedulingFailureAtom, false);
  } catch {
    store.set(hasSchedulingFailureAtom, true);
  }
}

export function startReminderReconciler(store: AppStore): Unsubscribe {
  const fingerprints: Fingerprints = new Map();
  const inputAtoms = [deviceSettingsAtom, notificationPermissionAtom, progressDataAtom, lessonActivityAtom];
  return startReconciler(store, inputAtoms, () => reconcileReminders(store, fingerprints));
}
