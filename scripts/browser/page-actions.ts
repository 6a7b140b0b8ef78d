import type { Page } from 'playwright-core';

export async function tapButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).tap();
}

export async function pasteAndExplain(page: Page, text: string): Promise<void> {
  await page.evaluate((clipboardText) => navigator.clipboard.writeText(clipboardText), text);
  await tapButton(page, 'Paste');
  await tapButton(page, 'Explain');
}
