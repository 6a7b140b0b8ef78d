import {
  completeExercise,
  completeRemainingExercises,
  dismissFeedback,
  enterAnswer,
  findCurrentExercise,
} from '../../scripts/browser/lesson-actions';
import { VIEWPORTS } from '../../scripts/browser/open-page';
import { getButton, tapButton } from '../../scripts/browser/page-actions';
import { findSeriousAccessibilityViolations, openApp } from './browser-session';
import { waitUntil } from './page-conditions';

const ANIMATION_TIMEOUT_MS = 500;

/** The lesson has one exercise of each type: match, bank, repair and type. */
async function startLesson(options = {}) {
  const page = await openApp('/lesson/postscript?scenario=finished', options);
  await tapButton(page, 'Try it');
  return page;
}

async function openBankExercise(options = {}) {
  const page = await startLesson(options);
  await completeExercise(page);
  return page;
}

function getAnswerTokens(page) {
  return page.getByRole('group', { name: 'Your line' }).getByRole('button');
}

async function isAboveFeedback(page, text) {
  const textBox = await page.getByText(text).boundingBox();
  const viewportBox = await page.getByTestId(/^exercise:/).boundingBox();
  return textBox.y + textBox.height < viewportBox.y + viewportBox.height;
}

async function dragTo(page, source, target) {
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  const { x, y, height } = await target.boundingBox();
  await source.hover();
  await page.mouse.down();
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  await page.mouse.move(x, y + height / 2, { steps: 20 });
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  await page.mouse.up();
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
}

it('plays a lesson with every exercise type', async () => {
  const page = await startLesson();

  await completeExercise(page, 'wrong');
  await completeRemainingExercises(page);

  expect(await page.getByRole('group', { name: /^Accuracy/ }).innerText()).toContain('75%');
});

it('reorders the answer when a token is dragged', async () => {
  const page = await openBankExercise();
  await tapButton(page, 'Madeira');
  await tapButton(page, 'echo');

  await dragTo(page, getAnswerTokens(page).last(), getAnswerTokens(page).first());

  expect(await getAnswerTokens(page).allInnerTexts()).toEqual(['echo', 'Madeira']);
});

it('appends a token that is dragged from the bank', async () => {
  const page = await openBankExercise();

  await dragTo(page, page.getByRole('button', { name: 'echo' }), page.getByRole('group', { name: 'Your line' }));

  expect(await getAnswerTokens(page).allInnerTexts()).toEqual(['echo']);
});

it('returns a tapped token to the bank', async () => {
  const page = await openBankExercise({ reducedMotion: 'reduce' });
  await tapButton(page, 'cat');
  await tapButton(page, 'echo');

  await tapButton(page, 'cat, in your line');

  await page.getByRole('button', { name: 'cat, in your line' }).waitFor({ state: 'detached' });
  expect(await getAnswerTokens(page).allInnerTexts()).toEqual(['echo']);
});

it('shows the effect of a wrong line above the feedback on the smallest phone', async () => {
  const page = await openBankExercise({ viewport: VIEWPORTS.small });
  await enterAnswer(page, 'wrong');

  await tapButton(page, 'Check');

  await getButton(page, 'Got it').tap({ trial: true });
  expect(await waitUntil(() => isAboveFeedback(page, 'contents replaced'))).toBe(true);
});

it.each(['light', 'dark'])('has no serious accessibility violation in the %s theme', async (colorScheme) => {
  const viewport = { width: 390, height: 1400 };
  const page = await openApp('/lesson/postscript?scenario=finished', {
    colorScheme,
    viewport,
    reducedMotion: 'reduce',
  });
  await page.getByRole('button', { name: 'Try it' }).waitFor();
  const violations = await findSeriousAccessibilityViolations(page);

  await tapButton(page, 'Try it');
  for (let answerKind = 'wrong'; await findCurrentExercise(page); answerKind = 'correct') {
    await enterAnswer(page, answerKind);
    violations.push(...(await findSeriousAccessibilityViolations(page)));
    await tapButton(page, 'Check');
    violations.push(...(await findSeriousAccessibilityViolations(page)));
    await dismissFeedback(page);
  }
  violations.push(...(await findSeriousAccessibilityViolations(page)));

  expect(violations).toEqual([]);
});
