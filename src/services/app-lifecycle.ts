import type { Unsubscribe } from './emitter';

export type AppVisibility = 'foreground' | 'background';

export interface AppLifecycle {
  subscribeToVisibility(listener: (visibility: AppVisibility) => void): Unsubscribe;
}
