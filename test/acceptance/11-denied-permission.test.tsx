import { screen } from '@testing-library/react-native';

import { setReminderSwitch } from '../drivers/reminder-driver';
import { renderApp } from '../render-app';

async function enableDeniedReminder() {
  const { services } = await renderApp('/settings');
  services.reminderScheduler.permission = 'denied';
  await setReminderSwitch(true);
  return services.reminderScheduler;
}

describe('acceptance check 11: denied permission', () => {
  it('shows the settings hint', async () => {
    await enableDeniedReminder();

    expect(screen.getByText('Allow notifications in system settings')).toBeOnTheScreen();
  });

  it('schedules nothing', async () => {
    const reminderScheduler = await enableDeniedReminder();

    expect(reminderScheduler.listPendingReminders()).toEqual([]);
  });
});
