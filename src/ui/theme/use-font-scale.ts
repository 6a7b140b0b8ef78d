import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from './typography';

/** Returns the scale at which text is drawn: the system's font scale, up to `MAX_FONT_SCALE`. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
