import { tapButton } from '../browser/page-actions';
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
  {
    name: 'failure',
    path: '/settings',
    scenario: 'first-day',
    async run(page, capture) {
      await runPreviewControl(page, 'Receive a newer record');
      await page.getByText(/^Another of your devices/).scrollIntoViewIfNeeded();
      await capture('newer-record');
      await runPreviewControl(page, 'Toggle scheduling failure');
      await page.getByRole('switch', { name: 'Daily reminder' }).tap();
      await page.getByText(/^Turn it off and on/).scrollIntoViewIfNeeded();
      await capture('reminder');
      await runPreviewControl(page, 'Make the time picker throw');
      await tapButton(page, /^Time/);
      await capture('render');
      await runPreviewControl(page, 'Mark the database as newer');
      await page.reload();
      await page.getByRole('heading').waitFor();
      await capture('newer-database');
    },
  },
];
