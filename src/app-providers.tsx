import { Provider as StoreProvider } from 'jotai';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import type { Services } from './services/services';
import { ServicesProvider } from './services/services-context';
import type { AppStore } from './state/app-store';
import { startBackgroundTasks } from './state/background-tasks';
import { DoubleTapBlocker } from './ui/controls/double-tap-blocker';
import { SystemThemeScope } from './ui/theme/theme';

interface AppProvidersProps {
  services: Services;
  store: AppStore;
  children: ReactNode;
}

export function AppProviders({ services, store, children }: AppProvidersProps): ReactElement {
  useEffect(() => startBackgroundTasks(store), [store]);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ServicesProvider services={services}>
          <StoreProvider store={store}>
            <SystemThemeScope>
              <DoubleTapBlocker>{children}</DoubleTapBlocker>
            </SystemThemeScope>
          </StoreProvider>
        </ServicesProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
