import type { Page } from 'playwright-core';

export async function tapButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).tap();
}
