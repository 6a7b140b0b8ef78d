import { tapButton } from '../../scripts/browser/page-actions';
import { openApp } from './browser-session';

/** Lets the preview write its database to IndexedDB. */
const SAVE_DELAY_MS = 500;

it('opens Home with the picked goal after a relaunch', async () => {
  const page = await openApp('/');
  await tapButton(page, 'Step inside');
  await page.getByRole('radio', { name: /^5 lessons/ }).tap();
  await tapButton(page, 'Continue');
  await tapButton(page, 'No reminder');
  await page.waitForTimeout(SAVE_DELAY_MS);

  await page.reload();

  expect(await page.getByRole('img', { name: /^Today’s goal/ }).innerText()).toBe('0/5');
});
