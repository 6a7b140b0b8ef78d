import { useMemo } from 'react';

import type { GradingContext } from '@/engine/grading/exercise-setup';

import { useExerciseMetrics } from './layout/use-exercise-metrics';

/** Returns a context whose shells print in color, at the width of a terminal card. */
export function useGradingContext({
  manual,
  getSnapshot,
}: Pick<GradingContext, 'manual' | 'getSnapshot'>): GradingContext {
  const { terminalWidth, measureCodeWidth } = useExerciseMetrics();
  const columnCount = Math.floor(terminalWidth / measureCodeWidth([' '], 'codeStrong'));
  return useMemo(
    () => ({ manual, getSnapshot, columnCount, isColorEnabled: true }),
    [manual, getSnapshot, columnCount],
  );
}
