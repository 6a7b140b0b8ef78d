import { explainPastedText } from '../../scripts/browser/explainer-actions';
import { VIEWPORTS } from '../../scripts/browser/open-page';
import { findSeriousAccessibilityViolations, openApp } from './browser-session';
import { isInView, waitUntil } from './page-conditions';

const READ_PATH = '/read?scenario=first-day';
const HOMEBREW_INSTALL_LINE =
  '/bin/bash -c "$(curl -fsSL https://raw.githubusercontent.com/Homebrew/install/HEAD/install.sh)"';
const SETUP_BLOCK = `$ git clone https://example.com/app.git
$ cd app
$ python3 -m venv .venv
$ source .venv/bin/activate
$ pip install -r requirements.txt
$ cp .env.example .env`;

it('warns about the Homebrew install line', async () => {
  const page = await openApp(READ_PATH);

  await explainPastedText(page, HOMEBREW_INSTALL_LINE);

  expect(await page.getByRole('button', { name: /danger/ }).innerText()).toContain('1 danger');
});

it('scrolls to the card of a word that is tapped in a setup block', async () => {
  const page = await openApp(READ_PATH, { reducedMotion: 'reduce' });
  await explainPastedText(page, SETUP_BLOCK);

  await page.getByText('pip', { exact: true }).first().tap();

  const selection = page.getByTestId('selected-explanation');
  await waitUntil(() => isInView(selection));
  expect(await selection.innerText()).toMatch(/^pip/);
  expect((await selection.boundingBox()).y).toBeLessThan(page.viewportSize().height / 2);
});

it('keeps the selected card in view when the window gains a second pane', async () => {
  const page = await openApp(READ_PATH, { reducedMotion: 'reduce', viewport: { width: 600, height: 768 } });
  await explainPastedText(page, SETUP_BLOCK);
  await page.getByText('pip', { exact: true }).first().tap();
  const selection = page.getByTestId('selected-explanation');
  await waitUntil(() => isInView(selection));

  await page.setViewportSize(VIEWPORTS.tablet);

  await page.getByLabel('Command to explain').waitFor();
  expect(await waitUntil(() => isInView(selection))).toBe(true);
});

it('keeps pasted text out of the URL', async () => {
  const page = await openApp(READ_PATH);

  await explainPastedText(page, 'echo secret-token');

  expect(page.url()).not.toContain('secret-token');
});

it.each(['light', 'dark'])('has no serious accessibility violation in the %s theme', async (colorScheme) => {
  const page = await openApp(READ_PATH, { colorScheme, viewport: { width: 390, height: 3000 } });

  await explainPastedText(page, 'sudo rm -rf "$APP_DIR"/* && frobnicate -x');

  await page.getByText('Before you run it').waitFor();
  expect(await findSeriousAccessibilityViolations(page)).toEqual([]);
});
