import { useWindowDimensions } from 'react-native';

/** At the default font scale. */
const MIN_REGULAR_WIDTH = 330;

/** True if the window is narrow for its text size, so that text needs the full width of a row. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
