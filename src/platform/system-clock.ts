import type { Clock } from '@/services/clock';

export const systemClock: Clock = {
  getTime: () => Date.now(),
  // React Native has no event for this. The user sets the clock in another app, so the foreground event covers it.
  subscribeToChanges: () => () => {},
};
