import { completeLesson, getSummary, launchDevice, relaunchDevice } from '@test/sync/test-device';

import { dailyGoalAtom } from './progress/progress';
import { retrySaveAtom } from './save-status';
import { completeOnboardingAtom, deviceSettingsAtom, setDailyGoalAtom } from './settings';

let device;

beforeEach(async () => {
  device = await launchDevice();
});

it('saves that onboarding is done', async () => {
  device.store.set(completeOnboardingAtom, null);

  const { store } = await relaunchDevice(device);

  expect(store.get(deviceSettingsAtom).isOnboardingDone).toBe(true);
});

it('saves onboarding in one transaction', async () => {
  device.database.committedBatches.length = 0;

  device.store.set(completeOnboardingAtom, 5);
  await device.store.set(retrySaveAtom);

  expect(device.database.committedBatches).toHaveLength(1);
});

it.each([
  [5, 5],
  [null, 3],
])('saves the onboarding choice %s as the goal %d', async (dailyGoal, expectedGoal) => {
  device.store.set(completeOnboardingAtom, dailyGoal);

  const { store } = await relaunchDevice(device);

  expect(store.get(dailyGoalAtom)).toBe(expectedGoal);
});

it('starts the streak when a lowered goal is already reached', () => {
  completeLesson(device, 'pwd');

  device.store.set(setDailyGoalAtom, 1);

  expect(getSummary(device).streak.current).toBe(1);
});

it('keeps the day met through more activity under a raised goal', () => {
  device.store.set(setDailyGoalAtom, 1);
  completeLesson(device, 'pwd');

  device.store.set(setDailyGoalAtom, 5);
  completeLesson(device, 'ls');

  expect(getSummary(device).habitStatus).toBe('goalMet');
});
