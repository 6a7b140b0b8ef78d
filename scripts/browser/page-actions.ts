import type { Locator, Page } from 'playwright-core';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export async function tapButton(page: Page, name: string | RegExp): Promise<void> {
  await getButton(page, name).tap();
}
