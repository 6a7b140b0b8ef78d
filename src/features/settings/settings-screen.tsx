import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';

import { GoalPicker } from '@/components/settings/goal-picker';
import { dailyGoalAtom } from '@/state/progress/progress';
import { setDailyGoalAtom } from '@/state/settings';
import { SectionLabel } from '@/ui/display/section-label';
import { Text } from '@/ui/display/text';
import { BackBar } from '@/ui/layout/back-bar';
import { Screen, ScreenScrollView } from '@/ui/layout/screen';

import { AboutSection } from './about-section';
import { ReminderSection } from './reminder-section';
import { ResetSection } from './reset-section';
import { SyncSection } from './sync-section';

export function SettingsScreen(): ReactElement {
  const dailyGoal = useAtomValue(dailyGoalAtom);
  const setDailyGoal = useSetAtom(setDailyGoalAtom);
  return (
    <Screen>
      <BackBar />
      <ScreenScrollView>
        <Text variant="title" role="heading">
          Settings
        </Text>
        <SectionLabel>Daily goal</SectionLabel>
        <GoalPicker selectedGoal={dailyGoal} onChange={setDailyGoal} />
        <Text variant="secondary" color="textMuted">
          Five practice answers count as one lesson. Miss a single day and your streak forgives it, at most once a week.
        </Text>
        <ReminderSection />
        <SyncSection />
        <AboutSection />
        <ResetSection />
      </ScreenScrollView>
    </Screen>
  );
}
