import { type Href, router, useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { OneShotButton } from '@/ui/controls/one-shot-button';
import { ScreenFooter } from '@/ui/layout/screen';
import { RADII, SPACING } from '@/ui/theme/metrics';
import { createStylesHook } from '@/ui/theme/theme';

const PAGE_NUMBERS = [1, 2, 3];

export function OnboardingFooter({ pageNumber, children }: { pageNumber: number; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScreenFooter>
      <View accessible role="img" aria-label={`Step ${pageNumber} of ${PAGE_NUMBERS.length}`} style={styles.dots}>
        {PAGE_NUMBERS.map((dotNumber) => (
          <View key={dotNumber} style={[styles.dot, dotNumber === pageNumber && styles.currentDot]} />
        ))}
      </View>
      {children}
    </ScreenFooter>
  );
}

export function NextPageButton({ label, href }: { label: string; href: Href }): ReactElement {
  // The key remounts the button, so that it works again after the user comes back to its page.
  return <OneShotButton key={String(useIsFocused())} label={label} onPress={() => router.navigate(href)} />;
}

const useStyles = createStylesHook((colors) => ({
  dots: { flexDirection: 'row', alignSelf: 'center', gap: SPACING.sm, marginBottom: SPACING.md },
  dot: { width: 7, height: 7, borderRadius: RADII.pill, backgroundColor: colors.border },
  currentDot: { width: 22, backgroundColor: colors.accent },
}));
