import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../display/text';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/metrics';
import { useFontScale } from '../theme/use-font-scale';
import { ContentColumn } from './screen';
import { useIsNarrowWindow } from './use-is-narrow-window';

interface ScreenHeaderProps {
  title: string;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({ title, children }: ScreenHeaderProps): ReactElement {
  const isNarrowWindow = useIsNarrowWindow();
  // A fixed gap between two text buttons would look like a space between words at a large text size.
  const gap = SPACING.sm * useFontScale();
  return (
    <ContentColumn style={styles.header}>
      <Text variant={isNarrowWindow ? 'heading' : 'title'} role="heading">
        {title}
      </Text>
      <View style={[styles.actions, { gap }]}>{children}</View>
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  actions: { flexDirection: 'row', alignItems: 'center', minHeight: MIN_TOUCH_SIZE },
});
