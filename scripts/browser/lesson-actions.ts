import type { Page } from 'playwright-core';

import { course } from '@/content/course';
import { joinTokens } from '@/engine/grading/exercise-lines';
import { findExercise } from '@/engine/grading/review-exercises';
import type { Exercise } from '@/engine/schema/exercise';

import { type AnswerKind, listAnswerLabels, listAnswerTokens } from './answer-labels';
import { tapButton } from './page-actions';

/** Returns undefined if no exercise is on the screen. */
export async function findCurrentExercise(page: Page): Promise<Exercise | undefined> {
  const [view] = await page.getByTestId(/^exercise:/).all();
  const testId = await view?.getAttribute('data-testid');
  return testId ? findExercise(testId.replace('exercise:', ''), course) : undefined;
}

export async function enterAnswer(page: Page, answerKind: AnswerKind): Promise<void> {
  await page.getByRole('button', { name: 'Check', exact: true }).waitFor();
  const exercise = await findCurrentExercise(page);
  if (!exercise) {
    throw new Error(`No exercise is displayed at url="${page.url()}"`);
  }
  if (exercise.type === 'type') {
    await page.getByLabel('Command line').fill(joinTokens(listAnswerTokens(exercise, answerKind)));
    return;
  }
  for (const name of listAnswerLabels(exercise, answerKind)) {
    // Of two equal tokens in a broken line, the later one is the faulty one.
    await page.getByRole('button', { name, exact: true }).last().tap();
  }
}

export function dismissFeedback(page: Page): Promise<void> {
  return tapButton(page, /^(Continue|Got it)$/);
}

export async function completeExercise(page: Page, answerKind: AnswerKind = 'correct'): Promise<void> {
  await enterAnswer(page, answerKind);
  await tapButton(page, 'Check');
  await dismissFeedback(page);
}

export async function completeRemainingExercises(page: Page): Promise<void> {
  do {
    await completeExercise(page);
  } while (await findCurrentExercise(page));
}
