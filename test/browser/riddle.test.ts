import { giveUpRiddle, revealHint } from '../../scripts/browser/riddle-actions';
import { getCommandLine, runTerminalLine } from '../../scripts/browser/terminal-actions';
import { findSeriousAccessibilityViolations, openApp } from './browser-session';

const QUERY = '?scenario=first-day&time=2027-01-09T09:41';
/** A 320 by 568 screen less its status bar and keyboard. */
const KEYBOARD_UP_VIEWPORT = { width: 320, height: 332 };

it('keeps the task between the move count and the prompt above a small phone’s keyboard', async () => {
  const page = await openApp(`/riddle${QUERY}`, { viewport: KEYBOARD_UP_VIEWPORT });

  await runTerminalLine(page, 'cat gate.log');

  const locators = [page.getByText('1 move · Par 3'), page.getByText(/The new guard/), getCommandLine(page)];
  const [status, task, prompt] = await Promise.all(locators.map((locator) => locator.boundingBox()));
  expect(status.y).toBeGreaterThanOrEqual(0);
  expect(task.y).toBeGreaterThan(status.y);
  expect(task.y + task.height).toBeLessThan(Math.min(prompt.y, KEYBOARD_UP_VIEWPORT.height / 2));
});

describe.each(['light', 'dark'])('in the %s theme', (colorScheme) => {
  it.each([
    ['play view', '/riddle', revealHint],
    ['solved result', '/riddle', (page) => runTerminalLine(page, 'grep -c "north.*refused" gate.log')],
    ['given-up result', '/riddle', giveUpRiddle],
    ['archive', '/riddles', (page) => page.getByText('Misfiled').waitFor()],
  ])('has no serious accessibility violation in the %s', async (_stateName, path, enterState) => {
    const page = await openApp(`${path}${QUERY}`, { colorScheme, reducedMotion: 'reduce' });

    await enterState(page);

    expect(await findSeriousAccessibilityViolations(page)).toEqual([]);
  });
});
