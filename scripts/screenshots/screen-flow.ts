import type { Page } from 'playwright-core';

import type { ScenarioName } from '../../dev/scenarios';

type CaptureScreenshot = (stateName: string) => Promise<void>;

/** Opens `path` on the data of `scenario` and drives the page through states to capture. */
export interface ScreenFlow {
  name: string;
  path: string;
  scenario: ScenarioName;
  run(page: Page, capture: CaptureScreenshot): Promise<void>;
}
