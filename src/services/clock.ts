import type { Unsubscribe } from './emitter';

export interface Clock {
  /** Returns milliseconds since the Unix epoch. */
  getTime(): number;
  /** Calls `listener` when the clock is set to another time, not as time passes. */
  subscribeToChanges(listener: () => void): Unsubscribe;
}
