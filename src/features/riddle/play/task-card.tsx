import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Prose } from '@/components/code/prose';
import { Text } from '@/ui/display/text';
import { useIsShortWindow } from '@/ui/layout/use-is-short-window';
import { MAX_CONTENT_WIDTH, RADII, SPACING } from '@/ui/theme/metrics';
import { createStylesHook } from '@/ui/theme/theme';

import type { ActiveAttempt } from '../use-riddle-attempt';

/** With less height than this above the keyboard, the text is smaller still and a scored riddle has no title. */
const MIN_TITLED_VISIBLE_HEIGHT = 380;

/** Shrinks and scrolls when large text would otherwise push the terminal off the screen. */
export function TaskCard({ riddle, isScored }: Pick<ActiveAttempt, 'riddle' | 'isScored'>): ReactElement {
  const styles = useStyles();
  const windowHeight = useWindowDimensions().height;
  const keyboardHeight = useKeyboardState(({ height }) => height);
  const isCompact = useIsShortWindow();
  const isMinimal = windowHeight - keyboardHeight < MIN_TITLED_VISIBLE_HEIGHT;
  const compactVariant = isMinimal ? 'caption' : 'secondary';
  return (
    <ScrollView
      alwaysBounceVertical={false}
      indicatorStyle="white"
      keyboardShouldPersistTaps="always"
      style={styles.card}
      contentContainerStyle={[styles.content, isCompact && styles.compactContent]}
    >
      {(!isMinimal || !isScored) && (
        <Text variant="label" color={isScored ? 'success' : 'accentText'} role="heading">
          {isScored ? `Riddle ${riddle.number}` : 'Unscored'} · {riddle.title}
        </Text>
      )}
      <Prose variant={isCompact ? compactVariant : 'body'}>{riddle.task}</Prose>
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flexGrow: 0,
    maxHeight: '40%',
    marginHorizontal: SPACING.sm,
    marginBottom: SPACING.xs,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { maxWidth: MAX_CONTENT_WIDTH, gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  compactContent: { gap: 2, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.sm },
}));
