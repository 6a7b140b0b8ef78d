import { runPreviewControl } from '../browser/preview-actions';
import { runTerminalLine } from '../browser/terminal-actions';
import type { ScreenFlow } from './screen-flow';

export const FAILURE_FLOWS: ScreenFlow[] = [
  {
    name: 'failure',
    path: '/shell',
    scenario: 'first-day',
    async run(page, capture) {
      await runPreviewControl(page, 'Toggle write failure');
      await runTerminalLine(page, 'mkdir notes');
      await capture('save');
      await page.goto(new URL('/nowhere', page.url()).href);
      await page.getByRole('button').first().waitFor();
      await capture('unknown-link');
      await page.goto(new URL('/?fail-open', page.url()).href);
      await page.getByRole('button').first().waitFor();
      await capture('load');
    },
  },
];
