import { act, screen } from '@testing-library/react-native';

import { dailyGoalAtom } from '@/state/progress/progress';
import { deviceSettingsAtom, setDailyGoalAtom } from '@/state/settings';
import { advanceToReminderPage, finishOnboarding } from '@test/drivers/onboarding-driver';
import { pressButton, pressOneShotButton, renderApp } from '@test/render-app';

const INTRO_TITLE = 'Know what it does before you run it';

function renderFirstLaunch(url = '/') {
  return renderApp(url, { scenario: 'new-user' });
}

describe('the route guard', () => {
  it.each([
    '/',
    '/read',
    '/lesson/you-are-here',
    '/practice',
    '/resources',
    '/riddle',
    '/riddles',
    '/settings',
    '/topic/pwd',
  ])('shows onboarding instead of %s at the first launch', async (url) => {
    await renderFirstLaunch(url);

    expect(screen.getByText(INTRO_TITLE)).toBeOnTheScreen();
  });

  it('shows Home instead of onboarding at a later launch', async () => {
    await renderApp('/onboarding', { scenario: 'first-day' });

    expect(screen.getByText('Saturday')).toBeOnTheScreen();
  });
});

describe('the pages', () => {
  it('advance only once for a double tap', async () => {
    const { router } = await renderFirstLaunch();

    await pressOneShotButton('Step inside');
    await pressButton('Continue');

    expect(router.getPathname()).toBe('/onboarding/goal');
  });

  it('advance again after going back', async () => {
    const { router } = await renderFirstLaunch();
    await advanceToReminderPage();
    await pressButton('Back');

    await pressOneShotButton('Continue');

    expect(router.getPathname()).toBe('/onboarding/reminder');
  });
});

describe('the goal', () => {
  it('is 3 lessons by default', async () => {
    await renderFirstLaunch();

    await pressOneShotButton('Step inside');

    expect(screen.getByRole('radio', { name: /^3 lessons/ })).toBeChecked();
  });

  it('is saved when picked', async () => {
    await renderFirstLaunch();

    await finishOnboarding(5);

    expect(screen.getByText('0/5')).toBeOnTheScreen();
  });

  it('keeps a value that arrived in the meantime if the picker is untouched', async () => {
    const { store } = await renderFirstLaunch();
    await advanceToReminderPage();
    await act(async () => store.set(setDailyGoalAtom, 1));

    await pressOneShotButton('No reminder');

    expect(store.get(dailyGoalAtom)).toBe(1);
  });
});

describe('the reminder', () => {
  it('requests no permission when declined', async () => {
    const { services } = await renderFirstLaunch();

    await finishOnboarding();

    expect(services.reminderScheduler.permission).toBe('undetermined');
  });

  it('is saved with the picked time', async () => {
    const { services, store } = await renderFirstLaunch();
    await advanceToReminderPage();
    services.dialogs.timeAnswer = '08:30';

    await pressButton('Time, 19:00');
    await pressOneShotButton('Remind me at 08:30');

    expect(store.get(deviceSettingsAtom)).toEqual({
      isOnboardingDone: true,
      isReminderEnabled: true,
      reminderTime: '08:30',
    });
  });
});

describe('a denied notification permission', () => {
  async function denyPermission() {
    const app = await renderFirstLaunch();
    app.services.reminderScheduler.promptAnswer = 'denied';
    await advanceToReminderPage();
    await pressOneShotButton('Remind me at 19:00');
    return app;
  }

  it('shows the hint', async () => {
    await denyPermission();

    expect(screen.getByText('Allow notifications in system settings')).toBeOnTheScreen();
  });

  it('does not block the way to Home', async () => {
    const { router } = await denyPermission();

    await pressOneShotButton('Start learning');

    expect(router.getPathname()).toBe('/');
  });

  it('still lets the user decline the reminder', async () => {
    const { store } = await denyPermission();

    await pressOneShotButton('No reminder');

    expect(store.get(deviceSettingsAtom).isReminderEnabled).toBe(false);
  });
});
