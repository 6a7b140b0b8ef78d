import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { AppProviders } from './app-providers';
import { AppRoutes } from './app-routes';
import type { Services } from './services/services';
import { createAppStore } from './state/app-store';

/** `overlay` is drawn above every screen, inside the providers. */
export function registerApp(services: Services, overlay?: ReactNode): void {
  void preventAutoHideAsync();
  const store = createAppStore(services);
  registerRootComponent(() => (
    <AppProviders services={services} store={store}>
      <AppRoutes />
      {overlay}
    </AppProviders>
  ));
}
