import { combineSubscriptions, type Unsubscribe } from '@/services/emitter';
import { startSyncScheduler } from '@/sync/sync-scheduler';

import type { AppStore } from './app-store';
import { repositoryAtom, servicesAtom, syncEngineAtom } from './dependencies';
import { loadStatusAtom } from './load-status';
import { startReminderReconciler } from './reconcilers/reminder-reconciler';
import { startWidgetReconciler } from './reconcilers/widget-reconciler';
import { retrySaveAtom } from './save-status';
import { startTimeUpdates } from './time-updates';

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
