import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates, pressOneShotButton } from '../render-app';

export async function pickGoal(lessonCount) {
  fireEvent.press(screen.getByRole('radio', { name: new RegExp(`^${lessonCount} lesson`) }));
  await flushUpdates();
}

/** A null `dailyGoal` leaves the picker untouched. */
export async function advanceToReminderPage(dailyGoal = null) {
  await pressOneShotButton('Step inside');
  if (dailyGoal !== null) {
    await pickGoal(dailyGoal);
  }
  await pressOneShotButton('Continue');
}

export async function finishOnboarding(dailyGoal = null) {
  await advanceToReminderPage(dailyGoal);
  await pressOneShotButton('No reminder');
}
