import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CHARACTER_WIDTH_RATIO } from '@/components/terminal/output/use-column-count';
import { MAX_FONT_SCALE } from '@/ui/display/text';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN, SPACING } from '@/ui/theme/metrics';
import { TEXT_VARIANTS } from '@/ui/theme/typography';

const MAX_COMPACT_HEIGHT = 700;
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
  measureCodeWidth(codes: readonly string[], variant: 'codeStrong' | 'codeLargeStrong'): number;
}

export function useExerciseMetrics(): ExerciseMetrics {
  const { width, height, fontScale: systemFontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const fontScale = Math.min(systemFontScale, MAX_FONT_SCALE);
  const contentWidth = Math.min(width - left - right, MAX_CONTENT_WIDTH) - 2 * SCREEN_MARGIN;
  return {
    contentWidth,
    terminalWidth: contentWidth - 2 * (SPACING.lg + CARD_BORDER_WIDTH),
    isCompact: height / fontScale <= MAX_COMPACT_HEIGHT,
    fontScale,
    measureCodeWidth(codes, variant) {
      const characterCount = Math.max(...codes.flatMap((code) => code.split('\n')).map((line) => line.length));
      return characterCount * TEXT_VARIANTS[variant].fontSize * CHARACTER_WIDTH_RATIO * fontScale;
    },
  };
}
