import { atom } from 'jotai';

import type { DailyGoal } from '@/engine/schema/user-data';
import { reminderStatusAtom, setReminderEnabledAtom } from '@/state/reminder';
import { completeOnboardingAtom } from '@/state/settings';

/** Null until the user touches the picker. */
export const pickedGoalAtom = atom<DailyGoal | null>(null);

export const finishOnboardingAtom = atom(null, (get, set) => {
  set(completeOnboardingAtom, get(pickedGoalAtom));
});

/** Finishes onboarding, unless the page has to report that the permission is missing. */
export const acceptReminderAtom = atom(null, async (get, set) => {
  await set(setReminderEnabledAtom, true);
  if (get(reminderStatusAtom).problem !== 'permissionMissing') {
    set(finishOnboardingAtom);
  }
});

export const declineReminderAtom = atom(null, async (_get, set) => {
  await set(setReminderEnabledAtom, false);
  set(finishOnboardingAtom);
});
