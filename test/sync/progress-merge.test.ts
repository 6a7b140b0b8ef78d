import { dailyGoalAtom, lessonProgressAtom } from '@/state/progress/progress';
import { resetProgressAtom } from '@/state/progress/progress-actions';
import {
  completeOnboardingAtom,
  deviceSettingsAtom,
  setDailyGoalAtom,
  updateDeviceSettingsAtom,
} from '@/state/settings';

import {
  completeLesson,
  getSummary,
  launchSyncedDevices,
  listCompletedLessons,
  relaunchDevice,
  saveRiddleAttempt,
  syncDevices,
} from './test-device';

let phone;
let tablet;

/** Syncs, then asserts that `getValue` returns `expectedValue` on both devices. */
async function expectAfterSync(getValue, expectedValue) {
  await syncDevices(phone, tablet);
  expect([getValue(phone), getValue(tablet)]).toEqual([expectedValue, expectedValue]);
}

function getBestAccuracy({ store }) {
  return store.get(lessonProgressAtom).get('pwd').bestAccuracy;
}

function getDailyGoal({ store }) {
  return store.get(dailyGoalAtom);
}

function meetGoalDaily(device, dayCount) {
  for (let index = 0; index < dayCount; index += 1) {
    ['pwd', 'ls', 'cd'].forEach((lessonId) => completeLesson(device, lessonId));
    device.clock.advanceDays(1);
  }
}

beforeEach(async () => {
  ({ phone, tablet } = await launchSyncedDevices());
});

describe('last writer wins', () => {
  it('prefers a later edit to one from a clock that is a year ahead', async () => {
    phone.clock.advanceDays(365);
    phone.store.set(setDailyGoalAtom, 5);
    await syncDevices(phone, tablet);

    tablet.store.set(setDailyGoalAtom, 1);

    await expectAfterSync(getDailyGoal, 1);
  });

  it('breaks a tie by device id', async () => {
    phone.store.set(setDailyGoalAtom, 5);
    tablet.store.set(setDailyGoalAtom, 1);

    await expectAfterSync(getDailyGoal, 1);
  });
});

describe('lesson progress', () => {
  it('keeps the lessons done on either device', async () => {
    completeLesson(phone, 'pwd');
    completeLesson(tablet, 'ls');

    await expectAfterSync(listCompletedLessons, ['ls', 'pwd']);
  });

  it('keeps the best accuracy over a later one', async () => {
    completeLesson(phone, 'pwd', 1);
    tablet.clock.advanceDays(1);
    completeLesson(tablet, 'pwd', 0.5);

    await expectAfterSync(getBestAccuracy, 1);
  });
});

describe('day activity', () => {
  beforeEach(() => {
    completeLesson(phone, 'pwd');
    completeLesson(phone, 'ls');
  });

  it('meets the goal with the sum of both devices', async () => {
    completeLesson(tablet, 'cd');

    await expectAfterSync((device) => getSummary(device).streak.current, 1);
  });

  it('counts a lesson done on both devices once', async () => {
    completeLesson(tablet, 'pwd');

    await expectAfterSync((device) => getSummary(device).goal.completedCount, 2);
  });

  it('meets a goal that the other device lowered', async () => {
    tablet.store.set(setDailyGoalAtom, 1);

    await expectAfterSync((device) => getSummary(device).streak.current, 1);
  });

  it('keeps a goal that a merge met if no later write is saved', async () => {
    tablet.store.set(setDailyGoalAtom, 1);
    await syncDevices(tablet);
    const executeBatch = phone.database.executeBatch.bind(phone.database);
    phone.database.executeBatch = async (statements) => {
      await executeBatch(statements);
      phone.database.shouldFailWrites = true;
    };

    await syncDevices(phone);

    expect(getSummary(await relaunchDevice(phone)).streak.current).toBe(1);
  });
});

describe('the streak', () => {
  it('is the longer of two live streaks', async () => {
    meetGoalDaily(phone, 5);
    tablet.clock.advanceDays(3);
    meetGoalDaily(tablet, 2);

    await expectAfterSync((device) => getSummary(device).streak.current, 5);
  });

  it('keeps a lapsed streak only as the longest', async () => {
    meetGoalDaily(phone, 5);
    phone.clock.advanceDays(57);
    tablet.clock.advanceDays(60);
    meetGoalDaily(tablet, 2);

    await expectAfterSync((device) => getSummary(device).streak, expect.objectContaining({ current: 2, longest: 5 }));
  });
});

it.each(['solved', 'inProgress'])(
  'scores the earliest finished riddle attempt over a later %s one',
  async (outcome) => {
    saveRiddleAttempt(phone, { outcome: 'gaveUp' });
    tablet.clock.setTime(phone.clock.getTime() + 60_000);
    saveRiddleAttempt(tablet, { outcome });

    await expectAfterSync((device) => getSummary(device).riddleStatus, 'gaveUp');
  },
);

it('never replaces a chosen goal with an untouched picker', async () => {
  phone.store.set(setDailyGoalAtom, 5);
  tablet.clock.advanceDays(30);
  tablet.store.set(completeOnboardingAtom, null);

  await expectAfterSync(getDailyGoal, 5);
});

it('keeps device settings on their device', async () => {
  phone.store.set(completeOnboardingAtom, 5);
  phone.store.set(updateDeviceSettingsAtom, { isReminderEnabled: true });

  await syncDevices(phone, tablet);

  expect(tablet.store.get(deviceSettingsAtom)).toMatchObject({ isOnboardingDone: false, isReminderEnabled: false });
});

describe('a progress reset', () => {
  beforeEach(async () => {
    tablet.store.set(setDailyGoalAtom, 5);
    completeLesson(tablet, 'pwd', 1);
    await syncDevices(phone, tablet);
    phone.store.set(resetProgressAtom);
  });

  it('deletes done lessons on every device', async () => {
    await expectAfterSync(listCompletedLessons, []);
  });

  it('keeps a lesson done after a reset on both devices', async () => {
    tablet.store.set(resetProgressAtom);
    phone.clock.advanceDays(1);
    completeLesson(phone, 'pwd', 0.5);

    await expectAfterSync(getBestAccuracy, 0.5);
  });

  it('keeps the goal', async () => {
    await expectAfterSync(getDailyGoal, 5);
  });

  it('does not restore the old accuracy when a lesson is done again before the sync', async () => {
    completeLesson(phone, 'pwd', 0.5);

    await expectAfterSync(getBestAccuracy, 0.5);
  });
});
