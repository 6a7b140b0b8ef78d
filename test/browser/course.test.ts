import { VIEWPORTS } from '../../scripts/browser/open-page';
import { openApp } from './browser-session';
import { isInView, waitUntil } from './page-conditions';

const LAYOUT_DELAY_MS = 1000;

it('scrolls the next lesson into view on a small phone', async () => {
  const page = await openApp('/learn?scenario=mid-course', { viewport: VIEWPORTS.small });
  const lessonButton = page.getByRole('button', { name: /up next$/ });
  await waitUntil(() => isInView(lessonButton));
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  const { x, y, width, height } = await lessonButton.boundingBox();

  // Unlike a locator's tap, this one does not scroll first.
  await page.touchscreen.tap(x + width / 2, y + height / 2);

  await page.waitForURL('**/lesson/known-associates');
});
