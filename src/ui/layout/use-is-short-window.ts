import { useWindowDimensions } from 'react-native';

/** At the default font scale. */
const MIN_REGULAR_HEIGHT = 740;

/** True if the window is short for its text size, so that a screen should use its compact layout. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
