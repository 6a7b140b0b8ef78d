import type { Page } from 'playwright-core';

export async function searchReference(page: Page, query: string): Promise<void> {
  await page.getByRole('searchbox').fill(query);
}
