import { tapButton } from '../browser/page-actions';
import { runPreviewControl } from '../browser/preview-actions';
import type { ScreenFlow } from './screen-flow';

export const SETTINGS_FLOWS: ScreenFlow[] = [
  {
    name: 'settings',
    path: '/settings',
    scenario: 'mid-course',
    async run(page, capture) {
      await capture('top');
      await tapButton(page, 'Reset progress');
      await tapButton(page, 'Reset');
      await tapButton(page, 'Erase my progress');
      await capture('after-reset');
      await tapButton(page, /^Where next/);
      await tapButton(page, /The Unix Shell/);
      await capture('resources');
    },
  },
  {
    name: 'sync',
    path: '/settings',
    scenario: 'mid-course',
    async run(page, capture) {
      await runPreviewControl(page, 'Toggle sync failure');
      await page.getByRole('radio', { name: /^5 lessons/ }).tap();
      await page.getByRole('button', { name: 'Try again now' }).scrollIntoViewIfNeeded();
      await capture('failure');
      await runPreviewControl(page, 'Switch account');
      await page.getByRole('button', { name: 'Keep sync off' }).scrollIntoViewIfNeeded();
      await capture('account-changed');
      await tapButton(page, 'Keep sync off');
      await page.getByRole('heading', { name: 'Sync' }).scrollIntoViewIfNeeded();
      await capture('off');
      await runPreviewControl(page, 'Sign out');
      await capture('unavailable');
    },
  },
];
