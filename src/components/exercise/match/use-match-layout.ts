import type { ViewStyle } from 'react-native';

import { SPACING } from '@/ui/theme/metrics';

import { useExerciseMetrics } from '../layout/use-exercise-metrics';

const TILE_INSET = 24;
const MIN_CODE_COLUMN_FRACTION = 0.38;
/** Includes the gap between the columns. */
const MIN_EFFECT_COLUMN_WIDTH = 144;
const COLUMN_TILE_HEIGHT = 68;
const STACKED_TILE_HEIGHT = 64;

type MatchLayout = Record<'groups' | 'codeGroup' | 'codeTile' | 'effectGroup' | 'effectTile', ViewStyle>;

/**
 * Returns two columns if every code then fits on one line, and otherwise puts the codes above the effects. Wrapping
 * would hide a space, which is all that distinguishes some codes.
 */
export function useMatchLayout(codes: readonly string[]): MatchLayout {
  const { contentWidth, isCompact, fontScale, measureCodeWidth } = useExerciseMetrics();
  const gap = isCompact ? SPACING.sm : SPACING.md;
  const codeWidth = Math.max(
    measureCodeWidth(codes, 'codeStrong') + TILE_INSET,
    contentWidth * MIN_CODE_COLUMN_FRACTION,
  );

  if (codeWidth + MIN_EFFECT_COLUMN_WIDTH * fontScale <= contentWidth) {
    return {
      groups: { flexDirection: 'row', gap: SPACING.md },
      codeGroup: { width: codeWidth, gap },
      codeTile: { flexGrow: 1 },
      effectGroup: { flex: 1, gap },
      effectTile: { minHeight: isCompact ? undefined : COLUMN_TILE_HEIGHT },
    };
  }
  return {
    groups: { gap: isCompact ? SPACING.md : SPACING.xl },
    codeGroup: { gap },
    codeTile: {},
    effectGroup: { flexDirection: 'row', flexWrap: 'wrap', gap },
    effectTile: { flexGrow: 1, flexBasis: '40%', minHeight: isCompact ? undefined : STACKED_TILE_HEIGHT },
  };
}
