import type { ReactElement } from 'react';

import { Screen } from '@/ui/layout/screen';

import { OnboardingBody } from './onboarding-body';
import { NextPageButton, OnboardingFooter } from './onboarding-footer';

export function IntroScreen(): ReactElement {
  return (
    <Screen>
      <OnboardingBody
        symbol="prompt"
        title="Know what it does before you run it"
        message="Paste any command and have it explained. Learn your own in two-minute lessons. Nothing you paste is run, stored or sent."
      />
      <OnboardingFooter pageNumber={1}>
        <NextPageButton label="Step inside" href="/onboarding/goal" />
      </OnboardingFooter>
    </Screen>
  );
}
