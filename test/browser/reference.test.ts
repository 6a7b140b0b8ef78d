import { tapButton } from '../../scripts/browser/page-actions';
import { searchReference } from '../../scripts/browser/reference-actions';
import { openApp } from './browser-session';

it('leads from a search by purpose to an example at the prompt of the sandbox', async () => {
  const page = await openApp('/knowledge?scenario=mid-course');

  await searchReference(page, 'delete');
  await tapButton(page, /^rm:/);
  await tapButton(page, 'Try it in the Undercroft');

  await page.waitForURL('**/shell');
  expect(await page.getByLabel('Command line').inputValue()).toBe('touch junk.txt && rm -v junk.txt');
});
