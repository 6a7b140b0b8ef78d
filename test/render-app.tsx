import { act, screen, userEvent } from '@testing-library/react-native';
import { getMockContext, renderRouter } from 'expo-router/testing-library';
import { AccessibilityInfo, Dimensions } from 'react-native';

import { AppProviders } from '@/app-providers';
import { createAppStore } from '@/state/app-store';
import { loadAppDataAtom, loadStatusAtom } from '@/state/load-status';
import { DOUBLE_TAP_INTERVAL_MS } from '@/ui/controls/use-double-tap-guard';

import { applyScenario } from '../dev/scenarios';
import { createFakeServices } from './fakes/fake-services';

export const PHONE_WIDTH = 390;
export const TABLET_WIDTH = 1024;

// Transforming the routes with a cold cache takes longer than a test's timeout, so they are loaded up front.
const routeContext = getMockContext('src/app');
routeContext.keys().forEach(routeContext);

/** Lets pending promises, effects and timers of up to `durationMs` run. */
export async function flushUpdates(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function setWindowWidth(width) {
  Dimensions.set({ window: { width, height: 844, scale: 3, fontScale: 1 } });
}

/**
 * Renders the real routes on fake services, with Jest's fake timers. `arrangeState` receives the loaded store and the
 * services before the first render.
 */
export async function renderApp(
  initialUrl,
  { services = createFakeServices(), scenario = 'first-day', width = PHONE_WIDTH, arrangeState = undefined } = {},
) {
  const store = createAppStore(services);
  await store.set(loadAppDataAtom);
  if (store.get(loadStatusAtom) === 'ready') {
    applyScenario(scenario, store, services.clock);
  }
  await arrangeState?.(store, services);
  setWindowWidth(width);

  const router = renderRouter('src/app', {
    initialUrl,
    wrapper: ({ children }) => (
      <AppProviders services={services} store={store}>
        {children}
      </AppProviders>
    ),
  });
  await flushUpdates();
  return { services, store, router };
}

/** Unlike `fireEvent`, `userEvent` cannot press a button that is not hit-testable. */
export async function pressButton(name) {
  await userEvent.press(screen.getByRole('button', { name }));
  await flushUpdates();
}

export async function pressOneShotButton(name) {
  await flushUpdates(DOUBLE_TAP_INTERVAL_MS);
  await pressButton(name);
}

export function pressTab(title) {
  return pressOneShotButton(new RegExp(`^${title}, tab`));
}

export function getLastAnnouncement() {
  return AccessibilityInfo.announceForAccessibilityWithOptions.mock.lastCall?.[0];
}
