import { fireEvent, screen } from '@testing-library/react-native';

import { courseProgressAtom } from '@/state/progress/course-progress';
import { pickGoal } from '@test/drivers/onboarding-driver';
import { flushUpdates, pressButton, renderApp } from '@test/render-app';

it('changes the daily goal on Home', async () => {
  await renderApp('/settings');

  await pickGoal(1);
  await pressButton('Back');

  expect(screen.getByText('0/1')).toBeOnTheScreen();
});

it('says that the terminal is simulated', async () => {
  await renderApp('/settings');

  expect(screen.getByText('The terminal is simulated')).toBeOnTheScreen();
});

it('links to the resources', async () => {
  const { router } = await renderApp('/settings');

  await pressButton(/^Where next/);

  expect(router.getPathname()).toBe('/resources');
});

describe('a progress reset', () => {
  async function requestReset(confirmationAnswers) {
    const app = await renderApp('/settings', { scenario: 'goal-met' });
    app.services.dialogs.confirmationAnswers = [...confirmationAnswers];
    await pressButton('Reset progress');
    return app;
  }

  it.each([
    [[false], 12],
    [[true, false], 12],
    [[true, true], 0],
  ])('with the answers %j leaves %d completed lessons', async (answers, expectedCount) => {
    const { store } = await requestReset(answers);

    expect(store.get(courseProgressAtom).completedLessonCount).toBe(expectedCount);
  });

  it('warns that it applies to every device', async () => {
    const { services } = await requestReset([false]);

    expect(services.dialogs.confirmationRequests).toMatchObject([
      { message: expect.stringContaining('on all your devices') },
    ]);
  });

  it('is reported when done', async () => {
    await requestReset([true, true]);

    expect(screen.getByText('Your progress was reset')).toBeOnTheScreen();
  });

  it('asks each question once for a double tap', async () => {
    const { services } = await renderApp('/settings');
    const resetButton = screen.getByRole('button', { name: 'Reset progress' });

    fireEvent.press(resetButton);
    fireEvent.press(resetButton);
    await flushUpdates();

    expect(services.dialogs.confirmationRequests).toHaveLength(2);
  });
});
