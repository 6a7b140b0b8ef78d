import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { LitArch } from '@/ui/arch/lit-arch';
import { Screen, ScreenFooter, ScreenScrollView } from '@/ui/screen';
import { SlideIn } from '@/ui/slide-in';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/theme/metrics';
import { DarkThemeScope } from '@/ui/theme/theme';
import { useAnnouncement } from '@/ui/use-announcement';

import { useExerciseMetrics } from '../layout/use-exercise-metrics';

const MIN_ARCH_WIDTH = 104;
const MAX_ARCH_WIDTH = 260;
/** The window height that everything but the arch needs. */
const RESERVED_HEIGHT = 610;

interface ResultLayoutProps {
  art: ReactElement;
  /** Small text above the title. */
  label: string;
  title: string;
  /** The buttons at the bottom of the screen. */
  actions: ReactNode;
  children: ReactNode;
}

/** The arch of a `ResultLayout`, as large as the window leaves room for. */
export function ResultArch(props: Omit<ComponentProps<typeof LitArch>, 'width'>): ReactElement {
  const availableHeight = useWindowDimensions().height - RESERVED_HEIGHT;
  return <LitArch width={Math.max(MIN_ARCH_WIDTH, Math.min(availableHeight, MAX_ARCH_WIDTH))} {...props} />;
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
