import { AppState } from 'react-native';

import type { AppLifecycle } from '@/services/app-lifecycle';

export const systemAppLifecycle: AppLifecycle = {
  subscribeToVisibility: (listener) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        listener('foreground');
      } else if (state === 'background') {
        listener('background');
      }
    });
    return () => subscription.remove();
  },
};
