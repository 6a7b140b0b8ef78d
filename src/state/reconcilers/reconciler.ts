import type { Atom } from 'jotai';

import { combineSubscriptions, type Unsubscribe } from '@/services/emitter';

import type { AppStore } from '../app-store';
import { servicesAtom } from '../dependencies';

/** Keeps the work out of the frame that answers a tap, and merges the turns of a time picker's wheel. */
export const RECONCILE_DEBOUNCE_MS = 300;

/**
 * Keeps a part of the system in step with `inputAtoms`. Calls `reconcile`, which must not reject, shortly after the
 * start and after each change, and at once when the app's visibility or the clock changes. Calls never overlap.
 */
export function startReconciler(
  store: AppStore,
  inputAtoms: Atom<unknown>[],
  reconcile: () => Promise<void>,
): Unsubscribe {
  const { appLifecycle, clock } = store.get(servicesAtom);
  let latestRun = Promise.resolve();
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;

  function enqueueRun(): void {
    clearTimeout(debounceTimer);
    latestRun = latestRun.then(reconcile);
  }

  function scheduleRun(): void {
    clearTimeout(debounceTimer);
    debounceTimer = setTimeout(enqueueRun, RECONCILE_DEBOUNCE_MS);
  }

  scheduleRun();
  return combineSubscriptions([
    () => clearTimeout(debounceTimer),
    ...inputAtoms.map((inputAtom) => store.sub(inputAtom, scheduleRun)),
    appLifecycle.subscribeToVisibility(enqueueRun),
    clock.subscribeToChanges(enqueueRun),
  ]);
}
