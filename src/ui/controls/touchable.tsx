import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE } from '../theme/metrics';
import { useSingleTapHandler } from './double-tap-blocker';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader announces. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** A flat button that dims while it is pressed. A double tap presses it once, unless `isRepeatable` is true. */
export function Touchable({
  label,
  isRepeatable = false,
  onPress,
  style,
  ...props
}: TouchableProps & { isRepeatable?: boolean }): ReactElement {
  const handleSingleTap = useSingleTapHandler(onPress);
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={isRepeatable ? onPress : handleSingleTap}
      style={({ pressed }) => [styles.base, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  base: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.6 },
});
