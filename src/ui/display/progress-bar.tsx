import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS, RADII } from '../theme/metrics';
import { useColors } from '../theme/theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  height?: number;
  fillColor?: string;
}

export function ProgressBar({ label, fraction, height = 6, fillColor }: ProgressBarProps): ReactElement {
  const colors = useColors();
  const percent = Math.round(fraction * 100);
  const fillStyle = useAnimatedStyle(() => ({
    width: withSpring(`${percent}%` as const, { duration: ANIMATION_DURATION_MS, dampingRatio: 0.8 }),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { height, backgroundColor: colors.border }]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: fillColor ?? colors.accent }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADII.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADII.pill },
});
