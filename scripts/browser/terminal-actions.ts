import type { Locator, Page } from 'playwright-core';

export function getCommandLine(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Command line' });
}

export async function runTerminalLine(page: Page, line: string): Promise<void> {
  await getCommandLine(page).fill(line);
  await getCommandLine(page).press('Enter');
}
