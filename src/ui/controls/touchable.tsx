import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE } from '../theme/metrics';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader announces. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** A flat button that dims while it is pressed. */
export function Touchable({ label, style, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [styles.base, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  base: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.6 },
});
