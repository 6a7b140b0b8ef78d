import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/ui/display/text';
import { useAnnouncement } from '@/ui/feedback/use-announcement';
import { Screen, ScreenFooter, ScreenScrollView } from '@/ui/layout/screen';
import { SlideIn } from '@/ui/motion/slide-in';
import { SPACING } from '@/ui/theme/metrics';
import { DarkThemeScope } from '@/ui/theme/theme';

import { useExerciseMetrics } from '../layout/use-exercise-metrics';

interface ResultLayoutProps {
  art: ReactElement;
  /** Small text above the title. */
  label: string;
  title: string;
  /** The buttons at the bottom of the screen. */
  actions: ReactNode;
  children: ReactNode;
}

/** A screen of art, a title and details, which is dark in both themes. */
export function ResultLayout({ art, label, title, actions, children }: ResultLayoutProps): ReactElement {
  const { isCompact } = useExerciseMetrics();
  useAnnouncement(`${label}. ${title}`);
  return (
    <DarkThemeScope>
      <Screen>
        <ScreenScrollView alwaysBounceVertical={false} indicatorStyle="white" contentContainerStyle={styles.content}>
          {art}
          <SlideIn offsetY={SPACING.lg} style={styles.details}>
            <Text variant="label" color="accentText" isCentered style={styles.label}>
              {label}
            </Text>
            <Text variant={isCompact ? 'heading' : 'title'} role="heading" isCentered>
              {title}
            </Text>
            {children}
          </SlideIn>
        </ScreenScrollView>
        <ScreenFooter>{actions}</ScreenFooter>
      </Screen>
    </DarkThemeScope>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: SPACING.sm, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  details: { gap: SPACING.md },
  label: { marginBottom: -SPACING.sm },
});
