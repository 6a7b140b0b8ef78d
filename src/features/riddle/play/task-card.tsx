import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { Prose } from '@/components/code/prose';
import { Text } from '@/ui/text';
import { MAX_CONTENT_WIDTH, RADII, SPACING } from '@/ui/theme/metrics';
import { createStylesHook } from '@/ui/theme/theme';

import type { ActiveAttempt } from '../use-riddle-attempt';

/** Below this window height, the keyboard leaves too few terminal rows for the task to use the body size. */
const MIN_REGULAR_WINDOW_HEIGHT = 740;

/** Shrinks and scrolls when large text would otherwise push the terminal off the screen. */
export function TaskCard({ riddle, isScored }: Pick<ActiveAttempt, 'riddle' | 'isScored'>): ReactElement {
  const styles = useStyles();
  const isCompact = useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      indicatorStyle="white"
      keyboardShouldPersistTaps="always"
      style={styles.card}
      contentContainerStyle={[styles.content, isCompact && styles.compactContent]}
    >
      <Text variant="label" color={isScored ? 'success' : 'accentText'} role="heading">
        {isScored ? `Riddle ${riddle.number}` : 'Unscored'} · {riddle.title}
      </Text>
      <Prose variant={isCompact ? 'secondary' : 'body'}>{riddle.task}</Prose>
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flexGrow: 0,
    maxHeight: '40%',
    marginHorizontal: SPACING.sm,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { maxWidth: MAX_CONTENT_WIDTH, gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  compactContent: { gap: 2, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.sm },
}));
