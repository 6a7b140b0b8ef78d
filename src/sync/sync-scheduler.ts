import { combineSubscriptions, type Unsubscribe } from '@/services/emitter';
import type { Services } from '@/services/services';
import type { Repository } from '@/storage/repository';

import type { SyncEngine, SyncReport } from './sync-engine';

export const PUSH_DEBOUNCE_MS = 2000;
/** After the last delay, the next attempt waits for a change, a launch or the foreground. */
const RETRY_DELAYS_MS = [2000, 5000, 15_000, 60_000, 300_000];

/** Syncs now, after local and remote changes, and whenever the app enters or leaves the foreground. */
export function startSyncScheduler(
  engine: SyncEngine,
  repository: Repository,
  { appLifecycle, syncStore }: Pick<Services, 'appLifecycle' | 'syncStore'>,
): Unsubscribe {
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryCount = 0;

  function clearTimers(): void {
    clearTimeout(debounceTimer);
    clearTimeout(retryTimer);
  }

  function startSync(): void {
    clearTimers();
    retryCount = 0;
    void engine.requestSync();
  }

  function scheduleRetry({ isRetryNeeded, hasMissingRevision }: SyncReport): void {
    clearTimeout(retryTimer);
    const delayMs = RETRY_DELAYS_MS[retryCount];
    if ((isRetryNeeded || hasMissingRevision) && delayMs !== undefined) {
      retryCount += 1;
      retryTimer = setTimeout(() => void engine.requestSync(), delayMs);
    }
  }

  startSync();
  return combineSubscriptions([
    clearTimers,
    engine.subscribeToReports(scheduleRetry),
    appLifecycle.subscribeToVisibility(startSync),
    syncStore.subscribeToChanges((change) => {
      if (change === 'account') {
        engine.handleAccountChange();
      }
      startSync();
    }),
    repository.subscribeToTransactions(({ enqueuedKeys = [] }) => {
      if (enqueuedKeys.length > 0) {
        clearTimeout(debounceTimer);
        debounceTimer = setTimeout(startSync, PUSH_DEBOUNCE_MS);
      }
    }),
  ]);
}
