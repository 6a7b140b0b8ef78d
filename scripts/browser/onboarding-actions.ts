import type { Page } from 'playwright-core';

import { tapButton } from './page-actions';

/** Longer than the interval in which a page ignores the second half of a double tap. */
const PAGE_DELAY_MS = 600;

export async function tapPageButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).waitFor();
  await page.waitForTimeout(PAGE_DELAY_MS);
  await tapButton(page, name);
}
