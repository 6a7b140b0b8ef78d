import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { DARK_COLORS } from '@/ui/theme/colors';
import { DarkThemeScope } from '@/ui/theme/theme';

/** Each page is a route, so that the back gesture and Android's back button return to the previous page. */
export function OnboardingLayout(): ReactElement {
  return (
    <DarkThemeScope>
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: DARK_COLORS.background } }} />
    </DarkThemeScope>
  );
}
