import { useEffect, useState } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

export const DOUBLE_TAP_INTERVAL_MS = 350;

/**
 * Returns the style for a control that mounts under the user's finger. For `durationMs` the control is not
 * hit-testable, so the second half of a double tap misses it.
 */
export function useDoubleTapGuard(durationMs = DOUBLE_TAP_INTERVAL_MS): ViewStyle | undefined {
  const [isGuarded, setIsGuarded] = useState(durationMs > 0);
  useEffect(() => {
    const timer = isGuarded ? setTimeout(() => setIsGuarded(false), durationMs) : undefined;
    return () => clearTimeout(timer);
  }, [isGuarded, durationMs]);
  return isGuarded ? styles.guarded : undefined;
}

const styles = StyleSheet.create({
  guarded: { pointerEvents: 'none' },
});
