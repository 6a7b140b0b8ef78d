import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';

import { NotificationPermissionNotice } from '@/components/settings/notification-permission-notice';
import { TimeRow } from '@/components/settings/time-row';
import { allowNotificationsAtom, reminderStatusAtom, setReminderTimeAtom } from '@/state/reminder';
import { getChapterArt } from '@/ui/arch/chapter-art';
import { OneShotButton } from '@/ui/controls/one-shot-button';
import { ListCard } from '@/ui/display/card';
import { BackBar } from '@/ui/layout/back-bar';
import { Screen } from '@/ui/layout/screen';

import { OnboardingBody } from './onboarding-body';
import { OnboardingFooter } from './onboarding-footer';
import { acceptReminderAtom, declineReminderAtom, finishOnboardingAtom } from './onboarding-state';

const ARCH_PALETTE = getChapterArt(2).palette;

export function ReminderScreen(): ReactElement {
  const { isEnabled, timeOfDay, problem } = useAtomValue(reminderStatusAtom);
  const setReminderTime = useSetAtom(setReminderTimeAtom);
  const allowNotifications = useSetAtom(allowNotificationsAtom);
  const acceptReminder = useSetAtom(acceptReminderAtom);
  const declineReminder = useSetAtom(declineReminderAtom);
  const finishOnboarding = useSetAtom(finishOnboardingAtom);
  return (
    <Screen>
      <BackBar />
      <OnboardingBody
        symbol="bell"
        palette={ARCH_PALETTE}
        title="Want a reminder?"
        message="One a day at most, and none once you have met your goal."
      >
        {problem === 'permissionMissing' && <NotificationPermissionNotice onOpenSettings={allowNotifications} />}
        <ListCard>
          <TimeRow time={timeOfDay} onChange={setReminderTime} />
        </ListCard>
      </OnboardingBody>
      <OnboardingFooter pageNumber={3}>
        {isEnabled && <OneShotButton label="Start learning" onPress={finishOnboarding} />}
        {!isEnabled && <OneShotButton label={`Remind me at ${timeOfDay}`} onPress={acceptReminder} />}
        <OneShotButton label="No reminder" variant="secondary" onPress={declineReminder} />
      </OnboardingFooter>
    </Screen>
  );
}
