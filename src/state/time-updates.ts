import { getNextMidnight } from '@/engine/progress/calendar';
import { getNextReviewTime } from '@/engine/progress/reviews';
import { combineSubscriptions, type Unsubscribe } from '@/services/emitter';

import type { AppStore } from './app-store';
import { currentTimeAtom, refreshCurrentTimeAtom } from './current-time';
import { servicesAtom } from './dependencies';
import { reviewItemsAtom } from './progress/progress';

/** Advances `currentTimeAtom` at midnight, when a review falls due, and when the clock or the visibility changes. */
export function startTimeUpdates(store: AppStore): Unsubscribe {
  const { appLifecycle, clock } = store.get(servicesAtom);
  let updateTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleUpdate(): void {
    const displayedTime = store.get(currentTimeAtom);
    const nextReviewTime = getNextReviewTime(store.get(reviewItemsAtom), displayedTime) ?? Infinity;
    const nextUpdateTime = Math.min(getNextMidnight(displayedTime), nextReviewTime);
    clearTimeout(updateTimer);
    updateTimer = setTimeout(updateTime, Math.max(0, nextUpdateTime - clock.getTime()));
  }

  function updateTime(): void {
    store.set(refreshCurrentTimeAtom);
    scheduleUpdate();
  }

  updateTime();
  return combineSubscriptions([
    () => clearTimeout(updateTimer),
    store.sub(reviewItemsAtom, scheduleUpdate),
    clock.subscribeToChanges(updateTime),
    appLifecycle.subscribeToVisibility(updateTime),
  ]);
}
