import { tapButton } from '../../scripts/browser/page-actions';
import { getCommandLine, runTerminalLine } from '../../scripts/browser/terminal-actions';
import { findSeriousAccessibilityViolations, openApp } from './browser-session';
import { hasStoredText, isInView, waitUntil } from './page-conditions';

const SHELL_PATH = '/shell?scenario=first-day';
const AUTO_SCROLL_DELAY_MS = 1000;

function isCommandLineInView(page) {
  return isInView(getCommandLine(page));
}

it('lists a directory that was created before a reload', async () => {
  const page = await openApp(SHELL_PATH);
  await runTerminalLine(page, 'mkdir notes');
  await waitUntil(() => hasStoredText(page, 'mkdir notes'));

  await page.reload();
  await runTerminalLine(page, 'ls');

  expect(await page.getByText('ledger.csv').innerText()).toContain('notes');
});

it('keeps the focus after Return', async () => {
  const page = await openApp(SHELL_PATH);
  await runTerminalLine(page, 'ls');

  await page.keyboard.type('pwd');

  expect(await getCommandLine(page).inputValue()).toBe('pwd');
});

it('focuses the input after a tap on empty space', async () => {
  const page = await openApp(SHELL_PATH);
  const { x, y } = await getCommandLine(page).boundingBox();

  await page.touchscreen.tap(x, y + 120);
  await page.keyboard.type('pwd');

  expect(await getCommandLine(page).inputValue()).toBe('pwd');
});

it('continues typing behind an inserted symbol', async () => {
  const page = await openApp(SHELL_PATH);
  await getCommandLine(page).fill('ac');
  await page.keyboard.press('ArrowLeft');

  await tapButton(page, 'pipe');
  await page.keyboard.type('b');

  expect(await getCommandLine(page).inputValue()).toBe('a|bc');
});

it('keeps the prompt in view after long outputs', async () => {
  const page = await openApp(SHELL_PATH);

  await runTerminalLine(page, 'seq 5000');
  await runTerminalLine(page, 'seq 5000');

  await page.waitForTimeout(AUTO_SCROLL_DELAY_MS);
  expect(await waitUntil(() => isCommandLineInView(page))).toBe(true);
});

it('keeps the prompt in view when the window shrinks', async () => {
  const page = await openApp(SHELL_PATH);
  await runTerminalLine(page, 'seq 100');

  await page.setViewportSize({ width: 390, height: 500 });

  await page.waitForTimeout(AUTO_SCROLL_DELAY_MS);
  expect(await waitUntil(() => isCommandLineInView(page))).toBe(true);
});

it('stays where the user scrolled back to', async () => {
  const page = await openApp(SHELL_PATH);
  await runTerminalLine(page, 'seq 1000');
  await page.getByText('999').hover();

  await page.mouse.wheel(0, -3000);

  await waitUntil(async () => !(await isCommandLineInView(page)));
  await page.waitForTimeout(AUTO_SCROLL_DELAY_MS);
  expect(await isCommandLineInView(page)).toBe(false);
});

it('renders only the part of a long output that is near the viewport', async () => {
  const page = await openApp(SHELL_PATH);

  await runTerminalLine(page, 'seq 2000');

  await page.getByText('1999').waitFor();
  expect(await page.getByText('1000').count()).toBe(0);
});

it.each(['light', 'dark'])('has no serious accessibility violation in the %s theme', async (colorScheme) => {
  const page = await openApp(SHELL_PATH, { colorScheme });

  await runTerminalLine(page, 'ls -l; cd Logs');
  await getCommandLine(page).fill('cat l');

  expect(await findSeriousAccessibilityViolations(page)).toEqual([]);
});

it.each([
  ['welcome', (page) => getCommandLine(page).waitFor()],
  ['pager', (page) => runTerminalLine(page, 'man ls')],
  ['file tree', (page) => tapButton(page, 'Show files')],
])('has no serious accessibility violation in the %s', async (_stateName, openState) => {
  const page = await openApp(SHELL_PATH, { reducedMotion: 'reduce' });

  await openState(page);

  expect(await findSeriousAccessibilityViolations(page)).toEqual([]);
});
