import { useMemo } from 'react';

import { SPACING } from '@/ui/theme/metrics';

import { useExerciseMetrics } from '../layout/use-exercise-metrics';

export const TOKEN_GAP = SPACING.sm;
export const PROMPT_SIGN_WIDTH = 20;

/** The padding and border on both sides of a token's text. */
const KEY_INSET = 26;

export interface TokenSize {
  variant: 'codeStrong' | 'codeLargeStrong';
  /** The width of the answer row. */
  maxWidth: number;
}

/** Picks one size for all of `tokens`: the larger one if the longest token then fits the answer row on one line. */
export function useTokenSize(tokens: readonly string[]): TokenSize {
  const { terminalWidth, isCompact, measureCodeWidth } = useExerciseMetrics();
  const maxWidth = terminalWidth - PROMPT_SIGN_WIDTH;
  const isLarge = !isCompact && measureCodeWidth(tokens, 'codeLargeStrong') + KEY_INSET <= maxWidth;
  return useMemo(() => ({ variant: isLarge ? 'codeLargeStrong' : 'codeStrong', maxWidth }), [isLarge, maxWidth]);
}
