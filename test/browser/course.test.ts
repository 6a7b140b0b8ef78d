import { VIEWPORTS } from '../../scripts/browser/open-page';
import { openApp } from './browser-session';
import { isInView, waitUntil } from './page-conditions';

it('scrolls the next lesson into view on a small phone', async () => {
  const page = await openApp('/learn?scenario=mid-course', { viewport: VIEWPORTS.small });

  const lessonButton = page.getByRole('button', { name: /up next$/ });
  expect(await waitUntil(() => isInView(lessonButton))).toBe(true);
});
