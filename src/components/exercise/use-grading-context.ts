import { useMemo } from 'react';

import type { GradingContext } from '@/engine/grading/exercise-setup';
import { countColumns } from '@/ui/theme/code-metrics';

import { useExerciseMetrics } from './layout/use-exercise-metrics';

/** Returns a context whose shells print in color, at the width of a terminal card. */
export function useGradingContext({
  manual,
  getSnapshot,
}: Pick<GradingContext, 'manual' | 'getSnapshot'>): GradingContext {
  const { terminalWidth, fontScale } = useExerciseMetrics();
  const columnCount = countColumns(terminalWidth, fontScale);
  return useMemo(
    () => ({ manual, getSnapshot, columnCount, isColorEnabled: true }),
    [manual, getSnapshot, columnCount],
  );
}
