import { tapButton } from '../../scripts/browser/page-actions';
import { openApp } from './browser-session';
import { hasStoredText, waitUntil } from './page-conditions';

it('opens Home with the picked goal after a relaunch', async () => {
  const page = await openApp('/');
  await tapButton(page, 'Step inside');
  await page.getByRole('radio', { name: /^5 lessons/ }).tap();
  await tapButton(page, 'Continue');
  await tapButton(page, 'No reminder');
  await waitUntil(() => hasStoredText(page, '"isOnboardingDone":true'));

  await page.reload();

  expect(await page.getByRole('img', { name: /^Today’s goal/ }).innerText()).toBe('0/5');
});
