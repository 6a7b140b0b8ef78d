import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ArchSymbol } from '../arch/arch-geometry';
import { ArchIllustration } from '../arch/arch-illustration';
import { Text } from '../display/text';
import { SPACING } from '../theme/metrics';
import { Screen, ScreenScrollView } from './screen';

const MAX_ARCH_WIDTH = 176;
const ARCH_TO_WINDOW_HEIGHT_RATIO = 0.21;

interface EmptyStateProps {
  symbol: ArchSymbol;
  title: string;
  message: string;
  /** The way forward, usually a `Button`. */
  children?: ReactNode;
}

/** The layout of every empty, error, denied and finished state. */
export function EmptyState({ symbol, title, message, children }: EmptyStateProps): ReactElement {
  const archWidth = Math.min(MAX_ARCH_WIDTH, useWindowDimensions().height * ARCH_TO_WINDOW_HEIGHT_RATIO);
  return (
    <View style={styles.container}>
      <ArchIllustration width={archWidth} symbol={symbol} hasFloorLight />
      <Text variant="heading" role="heading" isCentered>
        {title}
      </Text>
      <Text color="textMuted" isCentered>
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

/** A screen that holds only an `EmptyState`. */
export function MessageScreen(props: EmptyStateProps): ReactElement {
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState {...props} />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xl,
  },
  actions: { width: '100%', maxWidth: 360, gap: SPACING.sm, marginTop: SPACING.lg },
});
