import dayjs from 'dayjs';

import { restoreTimeZone, setTimeZone } from '@test/fakes/fake-time-zone';
import { completeLesson, launchSyncedDevices, relaunchDevice, syncDevices } from '@test/sync/test-device';

import { resetProgressAtom } from '../progress/progress-actions';
import { reminderStatusAtom, setReminderEnabledAtom, setReminderTimeAtom } from '../reminder';
import { setDailyGoalAtom } from '../settings';
import { RECONCILE_DEBOUNCE_MS } from './reconciler';
import { startReminderReconciler } from './reminder-reconciler';

const TODAY = '2027-01-09';
const TOMORROW = '2027-01-10';

let phone;
let tablet;
let scheduler;
let stopReconciler;

function meetGoal(device) {
  ['pwd', 'ls', 'cd'].forEach((lessonId) => completeLesson(device, lessonId));
}

function getNextReminder() {
  return scheduler.listPendingReminders()[0];
}

async function setTimeOfDay(timeOfDay) {
  phone.clock.setTime(dayjs(`${TODAY} ${timeOfDay}`).valueOf());
  await jest.runAllTimersAsync();
}

async function enterForeground() {
  phone.appLifecycle.setVisibility('foreground');
  await jest.runAllTimersAsync();
}

beforeEach(async () => {
  jest.useFakeTimers();
  ({ phone, tablet } = await launchSyncedDevices());
  scheduler = phone.reminderScheduler;
  stopReconciler = startReminderReconciler(phone.store);
  await phone.store.set(setReminderEnabledAtom, true);
  await jest.runAllTimersAsync();
});

afterEach(() => {
  jest.useRealTimers();
  restoreTimeZone();
});

describe('the pending reminders', () => {
  it('cover 30 days once the reminder is on', () => {
    expect(scheduler.listPendingReminders()).toHaveLength(30);
  });

  it('are canceled when the reminder is turned off', async () => {
    await phone.store.set(setReminderEnabledAtom, false);
    await jest.runAllTimersAsync();

    expect(scheduler.listPendingReminders()).toEqual([]);
  });

  it('move to a new time', async () => {
    phone.store.set(setReminderTimeAtom, '20:30');
    await jest.runAllTimersAsync();

    expect(new Set(scheduler.listPendingReminders().map(({ timeOfDay }) => timeOfDay))).toEqual(new Set(['20:30']));
  });

  it('are replenished as days pass', async () => {
    phone.clock.advanceDays(20);
    await jest.runAllTimersAsync();

    expect(scheduler.listPendingReminders()).toHaveLength(30);
  });

  it('are not scheduled again if nothing has changed', async () => {
    const scheduleReminder = jest.spyOn(scheduler, 'scheduleReminder');

    await enterForeground();

    expect(scheduleReminder).not.toHaveBeenCalled();
  });

  it('are scheduled again in another time zone', async () => {
    const scheduleReminder = jest.spyOn(scheduler, 'scheduleReminder');

    setTimeZone('Pacific/Chatham');
    await enterForeground();

    expect(scheduleReminder).toHaveBeenCalledWith(expect.objectContaining({ date: '2027-01-20', timeOfDay: '19:00' }));
  });

  it('are all canceled if the reminder is turned off during a slow run', async () => {
    const scheduleReminder = scheduler.scheduleReminder.bind(scheduler);
    scheduler.scheduleReminder = (reminder) =>
      new Promise((resolve) => setTimeout(() => resolve(scheduleReminder(reminder)), RECONCILE_DEBOUNCE_MS));
    phone.store.set(setReminderTimeAtom, '20:30');
    await jest.advanceTimersByTimeAsync(3 * RECONCILE_DEBOUNCE_MS);

    await phone.store.set(setReminderEnabledAtom, false);
    await jest.runAllTimersAsync();

    expect(scheduler.listPendingReminders()).toEqual([]);
  });
});

describe("today's reminder", () => {
  it('is canceled without delay if the app is left just after the goal is met', async () => {
    meetGoal(phone);

    phone.appLifecycle.setVisibility('background');
    await jest.advanceTimersByTimeAsync(0);

    expect(getNextReminder().date).toBe(TOMORROW);
  });

  it('is canceled when a merge meets the goal', async () => {
    meetGoal(tablet);

    await syncDevices(tablet, phone);
    await jest.runAllTimersAsync();

    expect(getNextReminder().date).toBe(TOMORROW);
  });

  it('is canceled when a lower goal is already met', async () => {
    completeLesson(phone, 'pwd');

    phone.store.set(setDailyGoalAtom, 1);
    await jest.runAllTimersAsync();

    expect(getNextReminder().date).toBe(TOMORROW);
  });

  it('returns after a reset', async () => {
    meetGoal(phone);
    await jest.runAllTimersAsync();

    phone.store.set(resetProgressAtom);
    await jest.runAllTimersAsync();

    expect(getNextReminder().date).toBe(TODAY);
  });

  it('is not repeated at a later time after a relaunch', async () => {
    stopReconciler();
    await setTimeOfDay('19:30');
    const { store } = await relaunchDevice(phone);
    startReminderReconciler(store);

    store.set(setReminderTimeAtom, '21:00');
    await jest.runAllTimersAsync();
    await setTimeOfDay('23:59');

    expect(scheduler.listDeliveredReminders()).toMatchObject([{ timeOfDay: '19:00' }]);
  });

  it('is not repeated if its time recurs while the app is closed', async () => {
    stopReconciler();
    await setTimeOfDay('19:30');
    scheduler.deliverDueReminders();
    await setTimeOfDay('18:30');

    startReminderReconciler((await relaunchDevice(phone)).store);
    await jest.runAllTimersAsync();

    expect(getNextReminder().date).toBe(TOMORROW);
  });

  it('leaves the notification list once the goal is met', async () => {
    await setTimeOfDay('19:30');

    meetGoal(phone);
    await jest.runAllTimersAsync();

    expect(scheduler.listPresentedReminders()).toEqual([]);
  });
});

describe('in the foreground', () => {
  it('a revoked permission is reported', async () => {
    scheduler.permission = 'denied';

    await enterForeground();

    expect(phone.store.get(reminderStatusAtom).problem).toBe('permissionMissing');
  });

  it('a restored permission restarts the reminders', async () => {
    scheduler.permission = 'denied';
    await enterForeground();
    scheduler.permission = 'granted';

    await enterForeground();

    expect(getNextReminder().date).toBe(TODAY);
  });

  it('a failed run is retried', async () => {
    scheduler.shouldFail = true;
    meetGoal(phone);
    await jest.runAllTimersAsync();
    scheduler.shouldFail = false;

    await enterForeground();

    expect(getNextReminder().date).toBe(TOMORROW);
  });
});
