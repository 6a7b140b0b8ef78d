import type { Browser } from 'playwright-core';

import { launchBrowser } from '../browser/launch-browser';
import { openPhonePage, VIEWPORTS } from '../browser/open-page';
import { startPreviewServer } from '../browser/preview-server';
import { COURSE_FLOWS } from './course-flows';
import { EXPLAINER_FLOWS } from './explainer-flows';
import { FAILURE_FLOWS } from './failure-flows';
import { HOME_FLOWS } from './home-flows';
import { LESSON_FLOWS } from './lesson-flows';
import { ONBOARDING_FLOWS } from './onboarding-flows';
import { REFERENCE_FLOWS } from './reference-flows';
import { RIDDLE_FLOWS } from './riddle-flows';
import { SANDBOX_FLOWS } from './sandbox-flows';
import { SETTINGS_FLOWS } from './settings-flows';
import type { ScreenFlow } from './screen-flow';

const FLOWS = [
  ...ONBOARDING_FLOWS,
  ...HOME_FLOWS,
  ...EXPLAINER_FLOWS,
  ...COURSE_FLOWS,
  ...LESSON_FLOWS,
  ...SANDBOX_FLOWS,
  ...RIDDLE_FLOWS,
  ...REFERENCE_FLOWS,
  ...SETTINGS_FLOWS,
  ...FAILURE_FLOWS,
];
const OUTPUT_DIRECTORY = 'screenshots';
const CLOCK_TIME = '2027-01-09T09:41';
const ANIMATION_TIMEOUT_MS = 900;

const VARIANTS = Object.entries(VIEWPORTS).flatMap(([sizeName, viewport]) =>
  (['light', 'dark'] as const).map((colorScheme) => ({ name: `${sizeName}-${colorScheme}`, viewport, colorScheme })),
);

async function captureFlow(
  browser: Browser,
  baseUrl: string,
  flow: ScreenFlow,
  variant: (typeof VARIANTS)[number],
): Promise<void> {
  const page = await openPhonePage(browser, {
    viewport: variant.viewport,
    colorScheme: variant.colorScheme,
    deviceScaleFactor: 2,
  });
  const url = new URL(flow.path, baseUrl);
  url.searchParams.set('scenario', flow.scenario);
  url.searchParams.set('time', CLOCK_TIME);
  await page.goto(url.href);
  await page.getByRole('button').first().waitFor();
  await flow.run(page, async (stateName) => {
    await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variant.name}/${flow.name}-${stateName}.png` });
  });
  await page.context().close();
}

/** Captures each `<size>-<theme>/<flow>` that contains `filter`. */
async function captureScreenshots(filter: string): Promise<void> {
  const server = await startPreviewServer('production');
  const browser = await launchBrowser();
  for (const variant of VARIANTS) {
    for (const flow of FLOWS.filter(({ name }) => `${variant.name}/${name}`.includes(filter))) {
      console.log(`${variant.name}/${flow.name}`);
      await captureFlow(browser, server.url, flow, variant);
    }
  }
  await browser.close();
  server.stop();
}

void captureScreenshots(process.argv[2] ?? '');
