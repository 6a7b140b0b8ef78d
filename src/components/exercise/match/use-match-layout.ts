import type { ViewStyle } from 'react-native';

import { isLargeFontScale } from '@/ui/layout/use-has-large-text';
import { SPACING } from '@/ui/theme/metrics';
import { MAX_FONT_SCALE } from '@/ui/theme/typography';

import { useExerciseMetrics } from '../layout/use-exercise-metrics';

const TILE_INSET = 24;
const MIN_CODE_COLUMN_FRACTION = 0.38;
/** Includes the gap between the columns. */
const MIN_EFFECT_COLUMN_WIDTH = 144;
const COLUMN_TILE_HEIGHT = 68;
const STACKED_TILE_HEIGHT = 64;

interface MatchLayout extends Record<'groups' | 'codeGroup' | 'codeTile' | 'effectGroup' | 'effectTile', ViewStyle> {
  maxCodeFontScale: number;
}

function hasWhitespaceVariants(codes: readonly string[]): boolean {
  return new Set(codes.map((code) => code.replace(/\s/g, ''))).size < codes.length;
}

/**
 * Returns two columns if every code then fits on one line, and otherwise puts the codes above the effects. Wrapping
 * would hide a space, which is all that distinguishes some codes, so those grow only as far as they fit one line.
 */
export function useMatchLayout(codes: readonly string[]): MatchLayout {
  const { contentWidth, isCompact, fontScale, measureCodeWidth } = useExerciseMetrics();
  const gap = isCompact ? SPACING.sm : SPACING.md;
  const textWidth = measureCodeWidth(codes, 'codeStrong');
  const codeWidth = Math.max(textWidth + TILE_INSET, contentWidth * MIN_CODE_COLUMN_FRACTION);

  if (codeWidth + MIN_EFFECT_COLUMN_WIDTH * fontScale <= contentWidth) {
    return {
      groups: { flexDirection: 'row', gap: SPACING.md },
      codeGroup: { width: codeWidth, gap },
      codeTile: { flexGrow: 1 },
      effectGroup: { flex: 1, gap },
      effectTile: { minHeight: isCompact ? undefined : COLUMN_TILE_HEIGHT },
      maxCodeFontScale: MAX_FONT_SCALE,
    };
  }
  const singleLineFontScale = (fontScale * (contentWidth - TILE_INSET - SPACING.xs)) / textWidth;
  return {
    groups: { gap: isCompact ? SPACING.md : SPACING.xl },
    codeGroup: { gap },
    codeTile: {},
    effectGroup: { flexDirection: 'row', flexWrap: 'wrap', gap },
    effectTile: {
      flexGrow: 1,
      flexBasis: isLargeFontScale(fontScale) ? '100%' : '40%',
      minHeight: isCompact ? undefined : STACKED_TILE_HEIGHT,
    },
    maxCodeFontScale: hasWhitespaceVariants(codes)
      ? Math.max(1, Math.min(singleLineFontScale, fontScale))
      : MAX_FONT_SCALE,
  };
}
