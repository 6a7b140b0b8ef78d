import type { Page } from 'playwright-core';

import { tapButton } from './page-actions';

export async function revealHint(page: Page): Promise<void> {
  await tapButton(page, /^Hint/);
  await tapButton(page, 'Show hint');
}

export async function giveUpRiddle(page: Page): Promise<void> {
  await tapButton(page, 'Give up');
  await tapButton(page, 'Show solution');
}
