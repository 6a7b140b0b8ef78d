import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useEntryProgress } from './use-entry-progress';

interface SlideInProps extends ViewProps {
  offsetX?: number;
  offsetY?: number;
  delayMs?: number;
  shouldFade?: boolean;
}

/** On mount, moves from `offsetX` and `offsetY` to its layout position. */
export function SlideIn({
  offsetX = 0,
  offsetY = 0,
  delayMs,
  shouldFade = true,
  style,
  ...props
}: SlideInProps): ReactElement {
  const progress = useEntryProgress(delayMs);
  const animatedStyle = useAnimatedStyle(() => {
    const remainingFraction = 1 - progress.get();
    return {
      opacity: shouldFade ? progress.get() : 1,
      transform: [{ translateX: offsetX * remainingFraction }, { translateY: offsetY * remainingFraction }],
    };
  });
  return <Animated.View style={[style, animatedStyle]} {...props} />;
}
