import { atom } from 'jotai';

import { DEFAULT_DAILY_GOAL } from '@/engine/progress/goal';
import type { DailyGoal } from '@/engine/schema/user-data';
import type { DeviceSettings } from '@/storage/device-values';

import { repositoryAtom, servicesAtom } from './dependencies';
import { createGoalMetChanges } from './progress/activity-changes';
import { PROFILE_ID } from './progress/progress';
import { deviceValuesAtom } from './stored-data';

export const deviceSettingsAtom = atom((get) => get(deviceValuesAtom).settings);

export const updateDeviceSettingsAtom = atom(null, (get, _set, changes: Partial<DeviceSettings>) => {
  get(repositoryAtom).saveChanges([], { settings: { ...get(deviceSettingsAtom), ...changes } });
});

export const setDailyGoalAtom = atom(null, (get, _set, dailyGoal: DailyGoal) => {
  const repository = get(repositoryAtom);
  const time = get(servicesAtom).clock.getTime();
  const createdAt = repository.records.getBody('profile', PROFILE_ID)?.createdAt ?? time;
  repository.saveChanges([
    { entity: 'profile', id: PROFILE_ID, body: { dailyGoal, createdAt } },
    ...createGoalMetChanges(get, time, dailyGoal),
  ]);
});

/** `dailyGoal` is null if the user did not touch the picker, so that a goal chosen on another device stays. */
export const completeOnboardingAtom = atom(null, (get, set, dailyGoal: DailyGoal | null) => {
  if (dailyGoal === null) {
    const body = { dailyGoal: DEFAULT_DAILY_GOAL, createdAt: get(servicesAtom).clock.getTime() };
    get(repositoryAtom).saveDefault({ entity: 'profile', id: PROFILE_ID, body });
  } else {
    set(setDailyGoalAtom, dailyGoal);
  }
  set(updateDeviceSettingsAtom, { isOnboardingDone: true });
});
