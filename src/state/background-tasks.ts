import { getNextMidnight } from '@/engine/progress/calendar';
import { getNextReviewTime } from '@/engine/progress/reviews';
import { combineSubscriptions, type Unsubscribe } from '@/services/emitter';
import { startSyncScheduler } from '@/sync/sync-scheduler';

import type { AppStore } from './app-store';
import { currentTimeAtom, refreshCurrentTimeAtom } from './current-time';
import { repositoryAtom, servicesAtom, syncEngineAtom } from './dependencies';
import { loadStatusAtom } from './load-status';
import { reviewItemsAtom } from './progress/progress';
import { startReminderReconciler } from './reconcilers/reminder-reconciler';
import { startWidgetReconciler } from './reconcilers/widget-reconciler';
import { retrySaveAtom } from './save-status';

function startTimeUpdates(store: AppStore): Unsubscribe {
  const { appLifecycle, clock } = store.get(servicesAtom);
  let timer: ReturnType<typeof setTimeout> | undefined;

  function updateTime(): void {
    store.set(refreshCurrentTimeAtom);
    const time = store.get(currentTimeAtom);
    const nextReviewTime = getNextReviewTime(store.get(reviewItemsAtom), time) ?? Infinity;
    clearTimeout(timer);
    timer = setTimeout(updateTime, Math.min(getNextMidnight(time), nextReviewTime) - time);
  }

  updateTime();
  return combineSubscriptions([
    () => clearTimeout(timer),
    store.sub(reviewItemsAtom, updateTime),
    clock.subscribeToChanges(updateTime),
    appLifecycle.subscribeToVisibility(updateTime),
  ]);
}

/** Once the data has loaded, keeps the time, reminders and widgets current, syncs, and retries failed writes. */
export function startBackgroundTasks(store: AppStore): Unsubscribe {
  const services = store.get(servicesAtom);
  let stopTasks: Unsubscribe | undefined;

  function startTasksIfReady(): void {
    if (store.get(loadStatusAtom) === 'ready') {
      stopTasks = combineSubscriptions([
        startTimeUpdates(store),
        startSyncScheduler(store.get(syncEngineAtom), store.get(repositoryAtom), services),
        startReminderReconciler(store),
        startWidgetReconciler(store),
        services.appLifecycle.subscribeToVisibility(() => void store.set(retrySaveAtom)),
      ]);
    }
  }

  startTasksIfReady();
  return combineSubscriptions([store.sub(loadStatusAtom, startTasksIfReady), () => stopTasks?.()]);
}
