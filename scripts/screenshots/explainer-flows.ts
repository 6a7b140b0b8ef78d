import { explainPastedText } from '../browser/explainer-actions';
import { tapButton } from '../browser/page-actions';
import type { ScreenFlow } from './screen-flow';

const SOURCES_BY_STATE = {
  'parse-error': 'echo "hi',
  'no-warnings': 'cp notes.txt backup/',
  installer: '/bin/bash -c "$(curl -fsSL https://raw.githubusercontent.com/Homebrew/install/HEAD/install.sh)"',
  'setup-block': [
    '$ git clone <your-repo> app',
    '$ cd app',
    '$ python3 -m venv .venv',
    '$ source .venv/bin/activate',
    '$ pip install -r requirements.txt',
    '$ echo "PORT=3000" > .env',
  ].join('\n'),
};

export const EXPLAINER_FLOWS: ScreenFlow[] = [
  {
    name: 'explainer',
    path: '/read',
    scenario: 'first-day',
    async run(page, capture) {
      await capture('empty');
      await page.evaluate(() => navigator.clipboard.writeText(' '));
      await tapButton(page, 'Paste');
      await capture('empty-clipboard');
      await page.getByLabel('Command to explain').fill('echo hello; '.repeat(400));
      await capture('too-long');
      for (const [stateName, source] of Object.entries(SOURCES_BY_STATE)) {
        await tapButton(page, 'Clear');
        await explainPastedText(page, source);
        await capture(stateName);
      }
      await tapButton(page, 'Clear');
      await explainPastedText(page, 'sudo rm -rf "$APP_DIR"/* && frobnicate -x');
      await capture('risky-line');
      await tapButton(page, /dangers/);
      await capture('warnings');
    },
  },
];
