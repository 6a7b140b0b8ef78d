import { tapButton } from '../browser/page-actions';
import { getCommandLine, runTerminalLine } from '../browser/terminal-actions';
import type { ScreenFlow } from './screen-flow';

export const SANDBOX_FLOWS: ScreenFlow[] = [
  {
    name: 'sandbox',
    path: '/shell',
    scenario: 'first-day',
    async run(page, capture) {
      await getCommandLine(page).waitFor();
      await capture('welcome');
      for (const line of ['ls', 'cat intake/* | grep Item', 'cd Logs']) {
        await runTerminalLine(page, line);
      }
      await getCommandLine(page).fill('cd s');
      await capture('session');
      await tapButton(page, /^Explain .* cat/);
      await capture('explanation');
      await tapButton(page, 'Close');
      for (const line of ['clear', 'cd shelves', 'ls -l Puffin', 'echo "hi']) {
        await runTerminalLine(page, line);
      }
      await capture('unfinished-line');
      await runTerminalLine(page, 'man grep');
      await capture('pager');
      await tapButton(page, 'q, quit');
      // A tablet shows the file tree in its second pane instead.
      if (await page.getByRole('button', { name: 'Show files' }).isVisible()) {
        await tapButton(page, 'Show files');
        await capture('file-tree');
        await tapButton(page, 'Close');
      }
      await tapButton(page, 'Reset the Undercroft');
      await capture('reset-confirmation');
      await tapButton(page, 'Reset');
      await capture('after-reset');
    },
  },
];
