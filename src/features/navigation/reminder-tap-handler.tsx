import { router, usePathname } from 'expo-router';
import { useSetAtom } from 'jotai';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/services/services-context';
import { getSuggestedActivityAtom } from '@/state/progress/suggested-activity';

/** The routes on which the user is already in the middle of something. */
const BUSY_PATH_PATTERN = /^\/(lesson|practice|riddle|onboarding)(\/|$)/;

/** Opens what a tapped reminder proposes. Mount it after the root navigator. */
export function ReminderTapHandler(): null {
  const { reminderScheduler } = useServices();
  const getSuggestedActivity = useSetAtom(getSuggestedActivityAtom);
  const pathname = usePathname();

  const handleTap = useEffectEvent(() => {
    if (!BUSY_PATH_PATTERN.test(pathname)) {
      const activity = getSuggestedActivity();
      router.navigate(activity.kind === 'practice' ? '/practice' : `/lesson/${activity.lessonId}`);
    }
  });
  useEffect(() => reminderScheduler.subscribeToTaps(() => handleTap()), [reminderScheduler]);
  return null;
}
