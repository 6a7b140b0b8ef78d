import { useWindowDimensions } from 'react-native';

const MIN_LARGE_FONT_SCALE = 1.4;

/** True at the accessibility text sizes, at which text needs the space that decoration takes. */
export function isLargeFontScale(fontScale: number): boolean {
  return fontScale >= MIN_LARGE_FONT_SCALE;
}

export function useHasLargeText(): boolean {
  return isLargeFontScale(useWindowDimensions().fontScale);
}
