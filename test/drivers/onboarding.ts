import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates, pressButton } from '../render-app';

/** Longer than the interval in which a page ignores the second half of a double tap. */
const PAGE_DELAY_MS = 400;

export async function pressPageButton(name) {
  await flushUpdates(PAGE_DELAY_MS);
  await pressButton(name);
}

export async function pickGoal(lessonCount) {
  fireEvent.press(screen.getByRole('radio', { name: new RegExp(`^${lessonCount} lesson`) }));
  await flushUpdates();
}

/** A null `dailyGoal` leaves the picker untouched. */
export async function advanceToReminderPage(dailyGoal = null) {
  await pressPageButton('Step inside');
  if (dailyGoal !== null) {
    await pickGoal(dailyGoal);
  }
  await pressPageButton('Continue');
}

export async function finishOnboarding(dailyGoal = null) {
  await advanceToReminderPage(dailyGoal);
  await pressPageButton('No reminder');
}
