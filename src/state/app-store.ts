import { createStore } from 'jotai';

import type { Services } from '@/services/services';

import { injectedServicesAtom, repositoryAtom, syncEngineAtom } from './dependencies';
import { loadAppDataAtom } from './load-status';
import { hasSaveFailureAtom } from './save-status';
import { handleTransactionAtom } from './stored-data';
import { handleMergeAtom, syncReportAtom } from './sync';

export type AppStore = ReturnType<typeof createStore>;

/** Creates the store and starts to load its data. Actions are allowed once `loadStatusAtom` is `ready`. */
export function createAppStore(services: Services): AppStore {
  const store = createStore();
  store.set(injectedServicesAtom, services);

  const repository = store.get(repositoryAtom);
  repository.subscribeToTransactions((transaction) => store.set(handleTransactionAtom, transaction));
  repository.writeQueue.subscribeToResults((isSaved) => store.set(hasSaveFailureAtom, !isSaved));

  const syncEngine = store.get(syncEngineAtom);
  syncEngine.subscribeToMerges((records) => store.set(handleMergeAtom, records));
  syncEngine.subscribeToReports((report) => store.set(syncReportAtom, report));

  void store.set(loadAppDataAtom);
  return store;
}
