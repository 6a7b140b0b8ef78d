import { useEffect } from 'react';
import { Easing, type SharedValue, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '../theme/metrics';

const TIMING = { duration: ANIMATION_DURATION_MS, easing: Easing.out(Easing.cubic) };

/** Runs from 0 to 1, starting `delayMs` after mount. With Reduce Motion on, it jumps to 1. */
export function useEntryProgress(delayMs = 0): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withDelay(delayMs, withTiming(1, TIMING)));
  }, [progress, delayMs]);
  return progress;
}
