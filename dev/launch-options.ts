import dayjs from 'dayjs';

import { createAppStore } from '@/state/app-store';
import { loadAppDataAtom } from '@/state/load-status';
import { retrySaveAtom } from '@/state/save-status';

import { applyScenario, SCENARIO_NAMES, type ScenarioName } from './scenarios';
import type { PreviewServices } from './services/preview-services';

const CLOCK_OFFSET_KEY = 'clockOffsetMs';

/** Keeps a moved clock across page reloads. */
function persistClockOffset({ clock }: PreviewServices): void {
  clock.setTime(Date.now() + Number(sessionStorage.getItem(CLOCK_OFFSET_KEY)));
  clock.subscribeToChanges(() => sessionStorage.setItem(CLOCK_OFFSET_KEY, String(clock.getTime() - Date.now())));
}

async function replaceStoredData(scenarioName: ScenarioName, services: PreviewServices): Promise<void> {
  await services.database.deleteFile();
  const store = createAppStore(services);
  await store.set(loadAppDataAtom);
  applyScenario(scenarioName, store, services.clock);
  await store.set(retrySaveAtom);
}

/** The router keeps the query in the address bar, and applying it again on a reload would erase the stored data. */
function readLaunchParameters(): URLSearchParams {
  const [navigation] = performance.getEntriesByType('navigation');
  const isReload = navigation instanceof PerformanceNavigationTiming && navigation.type === 'reload';
  return new URLSearchParams(isReload ? '' : location.search);
}

/** Applies the query parameters `time`, `scenario` and `fail-open`, except on a reload. */
export async function applyLaunchOptions(services: PreviewServices): Promise<void> {
  const parameters = readLaunchParameters();
  const time = parameters.get('time');
  const scenarioName = SCENARIO_NAMES.find((name) => name === parameters.get('scenario'));

  persistClockOffset(services);
  if (time !== null) {
    services.clock.setTime(dayjs(time).valueOf());
  }
  if (scenarioName) {
    await replaceStoredData(scenarioName, services);
  }
  services.database.shouldFailOpen = parameters.has('fail-open');
}
