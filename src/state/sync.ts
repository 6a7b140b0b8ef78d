import { atom } from 'jotai';

import type { UserRecord } from '@/engine/schema/user-record';
import { INITIAL_SYNC_REPORT } from '@/sync/sync-engine';

import { repositoryAtom, servicesAtom, syncEngineAtom } from './dependencies';
import { createGoalMetChanges } from './progress/activity-changes';
import { dailyGoalAtom } from './progress/progress';
import { deviceValuesAtom, queuedRecordCountAtom } from './stored-data';

export interface SyncStatus {
  /** `off` is the user's switch. `unavailable` means that this device has no iCloud. */
  state: 'on' | 'off' | 'unavailable';
  lastSyncedAt: number | null;
  waitingChangeCount: number;
  /** True if the latest sync failed or is waiting for a download. The app retries by itself. */
  isRetryNeeded: boolean;
  isUpdateNeeded: boolean;
  /** If true, sync is off until the user answers through `resolveAccountChangeAtom`. */
  hasAccountChanged: boolean;
}

export const syncReportAtom = atom(INITIAL_SYNC_REPORT);

/** Counts the merges that changed the sandbox's files. */
export const sandboxMergeCountAtom = atom(0);

export const syncStatusAtom = atom((get): SyncStatus => {
  const { isEnabled, hasAccountChanged, lastSyncedAt } = get(deviceValuesAtom).syncState;
  const { isAvailable, isRetryNeeded, isUpdateNeeded } = get(syncReportAtom);
  const switchState = isEnabled ? 'on' : 'off';
  return {
    state: isAvailable ? switchState : 'unavailable',
    lastSyncedAt,
    waitingChangeCount: get(queuedRecordCountAtom),
    isRetryNeeded,
    isUpdateNeeded,
    hasAccountChanged: isAvailable && hasAccountChanged,
  };
});

export const requestSyncAtom = atom(null, (get) => get(syncEngineAtom).requestSync());

export const setSyncEnabledAtom = atom(null, (get, _set, isEnabled: boolean) =>
  get(syncEngineAtom).setEnabled(isEnabled),
);

/** `merge` combines this device's data with the new account's. `keepOff` asks again when sync is next turned on. */
export const resolveAccountChangeAtom = atom(null, (get, _set, choice: 'merge' | 'keepOff') => {
  const syncEngine = get(syncEngineAtom);
  return choice === 'merge' ? syncEngine.acceptAccountChange() : syncEngine.setEnabled(false);
});

export const handleMergeAtom = atom(null, (get, set, changedRecords: UserRecord[]) => {
  if (changedRecords.some((record) => record.entity === 'sandboxNode')) {
    set(sandboxMergeCountAtom, (count) => count + 1);
  }
  get(repositoryAtom).saveChanges(createGoalMetChanges(get, get(servicesAtom).clock.getTime(), get(dailyGoalAtom)));
});
