import { setReminderSwitch, waitForReconciliation } from '@test/drivers/reminder-driver';
import { pressButton, renderApp } from '@test/render-app';
import { act, screen } from '@testing-library/react-native';

const HINT = 'Allow notifications in system settings';

async function enableReminder(schedulerState = {}) {
  const { services } = await renderApp('/settings');
  Object.assign(services.reminderScheduler, schedulerState);
  await setReminderSwitch(true);
  return services;
}

it('requests no permission while the reminder is off', async () => {
  const { services } = await renderApp('/settings');

  await waitForReconciliation();

  expect(services.reminderScheduler.permission).toBe('undetermined');
});

it('schedules the picked time', async () => {
  const { dialogs, reminderScheduler } = await enableReminder();
  dialogs.timeAnswer = '20:15';

  await pressButton('Time, 19:00');
  await waitForReconciliation();

  expect(reminderScheduler.listPendingReminders()[0].timeOfDay).toBe('20:15');
});

it('reports a failing scheduler', async () => {
  await enableReminder({ shouldFail: true });

  expect(screen.getByText('The reminder could not be set')).toBeOnTheScreen();
});

describe('the permission hint', () => {
  it('stays hidden behind the system prompt', async () => {
    await enableReminder({ requestPermission: () => new Promise(() => {}) });

    expect(screen.queryByText(HINT)).toBeNull();
  });

  it('opens the system settings after a refusal', async () => {
    const { dialogs } = await enableReminder({ promptAnswer: 'denied' });

    await pressButton('Open settings');

    expect(dialogs.systemSettingsOpenCount).toBe(1);
  });

  it('shows the prompt again if it was dismissed', async () => {
    const { reminderScheduler } = await enableReminder({ promptAnswer: 'undetermined' });
    reminderScheduler.promptAnswer = 'granted';

    await pressButton('Open settings');

    expect(reminderScheduler.permission).toBe('granted');
  });

  it('disappears when the user returns with notifications allowed', async () => {
    const { appLifecycle, reminderScheduler } = await enableReminder({ permission: 'denied' });
    reminderScheduler.permission = 'granted';

    act(() => appLifecycle.setVisibility('foreground'));
    await waitForReconciliation();

    expect(screen.queryByText(HINT)).toBeNull();
  });
});
