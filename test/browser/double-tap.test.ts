import { setTimeout as sleep } from 'node:timers/promises';

import { getButton, tapButton } from '../../scripts/browser/page-actions';
import { getCommandLine, runTerminalLine } from '../../scripts/browser/terminal-actions';
import { openApp } from './browser-session';

const SHELL_PATH = '/shell?scenario=first-day';
const TAP_INTERVAL_MS = 60;
const RENDER_DELAY_MS = 1000;

async function dispatchTap(session, point, timestampMs, releaseDelayMs = 0) {
  const timestamp = timestampMs / 1000;
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point], timestamp });
  await sleep(releaseDelayMs);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp });
}

/** The taps are timestamped `TAP_INTERVAL_MS` apart. The options delay the dispatch of the second tap's events. */
async function doubleTapButton(page, name, { deliveryDelayMs = TAP_INTERVAL_MS, releaseDelayMs = 0 } = {}) {
  const button = getButton(page, name);
  await button.tap({ trial: true });
  await page.waitForTimeout(RENDER_DELAY_MS);
  const { x, y, width, height } = await button.boundingBox();
  const center = { x: x + width / 2, y: y + height / 2 };
  const session = await page.context().newCDPSession(page);
  const firstTimestampMs = Date.now();
  await dispatchTap(session, center, firstTimestampMs);
  await page.waitForTimeout(deliveryDelayMs);
  await dispatchTap(session, center, firstTimestampMs + TAP_INTERVAL_MS, releaseDelayMs);
  await page.waitForTimeout(RENDER_DELAY_MS);
}

function getPathname(page) {
  return new URL(page.url()).pathname;
}

it.each([
  ['No reminder', '/onboarding/reminder?scenario=new-user', '/'],
  ['Try it in the Undercroft', '/topic/pwd?scenario=mid-course', '/shell'],
])('does not press the tab that replaces "%s"', async (buttonName, path, expectedPathname) => {
  const page = await openApp(path);

  await doubleTapButton(page, buttonName);

  expect(getPathname(page)).toBe(expectedPathname);
});

it('ignores a second tap that is delivered after a slow render', async () => {
  const page = await openApp('/topic/pwd?scenario=mid-course');

  await doubleTapButton(page, 'Try it in the Undercroft', { deliveryDelayMs: RENDER_DELAY_MS });

  expect(getPathname(page)).toBe('/shell');
});

it('accepts the next tap after a second tap that is released late', async () => {
  const page = await openApp(SHELL_PATH);
  await doubleTapButton(page, 'Insert cd', { releaseDelayMs: RENDER_DELAY_MS });

  await tapButton(page, 'dash');

  expect(await getCommandLine(page).inputValue()).toBe('cd -');
});

it('does not press the tab below the pager', async () => {
  const page = await openApp(SHELL_PATH);
  await runTerminalLine(page, 'less welcome.txt');

  await doubleTapButton(page, 'q, quit');

  expect(getPathname(page)).toBe('/shell');
});

it('goes back by one screen', async () => {
  const page = await openApp('/settings?scenario=first-day');
  await tapButton(page, /^Where next/);

  await doubleTapButton(page, 'Back');

  expect(getPathname(page)).toBe('/settings');
});

it.each([
  ['one suggestion', 'Insert cd', 'cd '],
  ['a symbol twice', 'dash', '--'],
])('inserts %s', async (_description, buttonName, expectedText) => {
  const page = await openApp(SHELL_PATH);

  await doubleTapButton(page, buttonName);

  expect(await getCommandLine(page).inputValue()).toBe(expectedText);
});
