import { act } from '@testing-library/react-native';

import { moveClockTo, setReminderSwitch, waitForReconciliation } from '../drivers/reminder-driver';
import { renderApp } from '../render-app';
import { completeLesson } from '../sync/test-device';

async function renderWithReminder() {
  const { services, store } = await renderApp('/settings');
  await setReminderSwitch(true);
  return { ...services, store };
}

async function meetGoal(device) {
  act(() => ['pwd', 'ls', 'cd'].forEach((lessonId) => completeLesson(device, lessonId)));
  await waitForReconciliation();
}

describe('acceptance check 10: reminder', () => {
  it('delivers one notification if the goal is not met', async () => {
    const device = await renderWithReminder();

    await moveClockTo(device.clock, '2027-01-09 19:00');

    expect(device.reminderScheduler.listDeliveredReminders()).toHaveLength(1);
  });

  it('delivers no notification if the goal is met', async () => {
    const device = await renderWithReminder();
    await meetGoal(device);

    await moveClockTo(device.clock, '2027-01-09 19:00');

    expect(device.reminderScheduler.listDeliveredReminders()).toEqual([]);
  });

  it('resumes on the day after a met goal', async () => {
    const device = await renderWithReminder();
    await meetGoal(device);

    await moveClockTo(device.clock, '2027-01-10 19:00');

    expect(device.reminderScheduler.listDeliveredReminders()).toMatchObject([{ date: '2027-01-10' }]);
  });
});
