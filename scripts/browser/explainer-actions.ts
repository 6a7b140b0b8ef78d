import type { Page } from 'playwright-core';

import { tapButton } from './page-actions';

export async function explainPastedText(page: Page, text: string): Promise<void> {
  await page.evaluate((clipboardText) => navigator.clipboard.writeText(clipboardText), text);
  await tapButton(page, 'Paste');
  await tapButton(page, 'Explain');
}
