import { useAtom, useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { GoalPicker } from '@/components/settings/goal-picker';
import { dailyGoalAtom } from '@/state/progress/progress';
import { getChapterArt } from '@/ui/arch/chapter-art';
import { BackBar } from '@/ui/layout/back-bar';
import { Screen } from '@/ui/layout/screen';

import { OnboardingBody } from './onboarding-body';
import { NextPageButton, OnboardingFooter } from './onboarding-footer';
import { pickedGoalAtom } from './onboarding-state';

const ARCH_PALETTE = getChapterArt(5).palette;

export function GoalScreen(): ReactElement {
  const storedGoal = useAtomValue(dailyGoalAtom);
  const [pickedGoal, setPickedGoal] = useAtom(pickedGoalAtom);
  return (
    <Screen>
      <BackBar />
      <OnboardingBody
        symbol="check"
        palette={ARCH_PALETTE}
        title="Pick a daily goal"
        message="A little each day is what makes it stick. You can change this in Settings."
      >
        <GoalPicker selectedGoal={pickedGoal ?? storedGoal} onChange={setPickedGoal} />
      </OnboardingBody>
      <OnboardingFooter pageNumber={2}>
        <NextPageButton label="Continue" href="/onboarding/reminder" />
      </OnboardingFooter>
    </Screen>
  );
}
