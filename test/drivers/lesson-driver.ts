import { fireEvent, screen, within } from '@testing-library/react-native';

import { course } from '@/content/course';
import { joinTokens } from '@/engine/grading/exercise-lines';
import { findExercise } from '@/engine/grading/review-exercises';

import { listAnswerLabels, listAnswerTokens } from '../../scripts/browser/answer-labels';
import { flushUpdates, pressButton, pressOneShotButton, renderApp } from '../render-app';
import { typeTerminalLine } from './terminal-driver';

/** Returns undefined if no exercise is on the screen. */
export function findCurrentExercise() {
  const testId = screen.queryByTestId(/^exercise:/)?.props.testID;
  return testId && findExercise(testId.replace('exercise:', ''), course);
}

/** `groupName` is "Your line" or "Choices". */
export function listButtonLabels(groupName) {
  const buttons = within(screen.getByLabelText(groupName)).queryAllByRole('button');
  return buttons.map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
}

export async function pressButtons(names) {
  for (const name of names) {
    // Of two equal tokens in a broken line, the later one is the faulty one.
    fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
    await flushUpdates();
  }
}

export async function enterAnswer(answerKind) {
  const exercise = findCurrentExercise();
  if (exercise.type === 'type') {
    await typeTerminalLine(joinTokens(listAnswerTokens(exercise, answerKind)));
  } else {
    await pressButtons(listAnswerLabels(exercise, answerKind));
  }
}

export async function checkAnswer(answerKind) {
  await enterAnswer(answerKind);
  await pressButton('Check');
}

export async function completeExercise(answerKind) {
  await checkAnswer(answerKind);
  await pressOneShotButton(answerKind === 'correct' ? 'Continue' : 'Got it');
}

export async function completeRemainingExercises() {
  while (findCurrentExercise()) {
    await completeExercise('correct');
  }
}

/** Answers correctly until `exerciseId` is on the screen. */
export async function completeExercisesUntil(exerciseId) {
  while (findCurrentExercise()?.id !== exerciseId) {
    await completeExercise('correct');
  }
}

/** Opens a lesson at its first exercise. By default, the course is finished, so that every lesson is open. */
export async function startLesson(lessonId, options = {}) {
  const app = await renderApp(`/lesson/${lessonId}`, { scenario: 'finished', ...options });
  if (screen.queryByRole('button', { name: 'Begin' })) {
    await pressOneShotButton('Begin');
  }
  await pressOneShotButton('Try it');
  return app;
}

export function startFirstLesson() {
  return startLesson('you-are-here', { scenario: 'first-day' });
}
