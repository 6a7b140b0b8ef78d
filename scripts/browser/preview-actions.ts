import type { Page } from 'playwright-core';

import { tapButton } from './page-actions';

export async function runPreviewControl(page: Page, label: string): Promise<void> {
  await page.keyboard.press('F2');
  await tapButton(page, label);
  await tapButton(page, 'Close controls');
}
