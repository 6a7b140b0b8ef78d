import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsShortWindow } from '@/ui/layout/use-is-short-window';
import { type CodeVariant, getCharacterWidth } from '@/ui/theme/code-metrics';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN, SPACING } from '@/ui/theme/metrics';
import { useFontScale } from '@/ui/theme/use-font-scale';

const CARD_BORDER_WIDTH = 1;

interface ExerciseMetrics {
  /** The width between the screen margins. */
  contentWidth: number;
  /** The width inside a terminal card. */
  terminalWidth: number;
  /** True if the window is short for its text size. */
  isCompact: boolean;
  fontScale: number;
  /** Returns the width of the longest line in `codes`. */
  measureCodeWidth(codes: readonly string[], variant: CodeVariant): number;
}

export function useExerciseMetrics(): ExerciseMetrics {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const fontScale = useFontScale();
  const contentWidth = Math.min(width - left - right, MAX_CONTENT_WIDTH) - 2 * SCREEN_MARGIN;
  return {
    contentWidth,
    terminalWidth: contentWidth - 2 * (SPACING.lg + CARD_BORDER_WIDTH),
    isCompact: useIsShortWindow(),
    fontScale,
    measureCodeWidth(codes, variant) {
      const characterCount = Math.max(...codes.flatMap((code) => code.split('\n')).map((line) => line.length));
      return characterCount * getCharacterWidth(variant, fontScale);
    },
  };
}
