import type { Browser, BrowserContextOptions, Page } from 'playwright-core';

export const VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 1024, height: 768 },
};

/** Opens a blank page with empty storage that emulates a phone. `options.baseURL` is the preview's address. */
export async function openPhonePage(browser: Browser, options: BrowserContextOptions): Promise<Page> {
  const page = await browser.newPage({
    viewport: VIEWPORTS.phone,
    hasTouch: true,
    permissions: ['clipboard-read', 'clipboard-write'],
    ...options,
  });
  // An unanswered socket keeps Fast Refresh from reloading the page when a file is saved.
  await page.routeWebSocket(/./, () => {});
  return page;
}
