import { AppState, Linking } from 'react-native';

import type { AppLifecycle } from '@/services/app-lifecycle';

export const systemAppLifecycle: AppLifecycle = {
  subscribeToVisibility: (listener) => {
    const stateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        listener('foreground');
      } else if (state === 'background') {
        listener('background');
      }
    });
    // A widget's link arrives before the state is `active`. Its screen must not mount with yesterday's date.
    const linkSubscription = Linking.addEventListener('url', () => listener('foreground'));
    return () => {
      stateSubscription.remove();
      linkSubscription.remove();
    };
  },
};
