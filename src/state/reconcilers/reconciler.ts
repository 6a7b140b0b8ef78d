import type { Atom } from 'jotai';

import { combineSubscriptions, type Unsubscribe } from '@/services/emitter';

import type { AppStore } from '../app-store';
import { servicesAtom } from '../dependencies';

/** Moves the work after the frame that follows a tap, and coalesces a time picker's change events. */
export const RECONCILE_DEBOUNCE_MS = 300;

/**
 * Calls `reconcileState`, which must not reject, shortly after the start and after each change of `inputAtoms`, and at
 * once when the app's visibility or the clock changes. Calls never overlap.
 */
export function startReconciler(
  store: AppStore,
  inputAtoms: Atom<unknown>[],
  reconcileState: () => Promise<void>,
): Unsubscribe {
  const { appLifecycle, clock } = store.get(servicesAtom);
  let latestRun = Promise.resolve();
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;

  function enqueueRun(): void {
    clearTimeout(debounceTimer);
    latestRun = latestRun.then(reconcileState);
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
