import type { ReactElement } from 'react';

import type { DaySummary } from '@/engine/progress/day-summary';
import { type Stat, StatTileRow } from '@/ui/stat-tile-row';

interface ResultStatsProps {
  /** From 0 to 1. */
  accuracy: number;
  daySummary: DaySummary;
}

export function ResultStats({ accuracy, daySummary: { goal, streak } }: ResultStatsProps): ReactElement {
  const goalColor = goal.isMet ? 'accentText' : 'text';
  const stats: Stat[] = [
    { label: 'Accuracy', value: `${Math.round(accuracy * 100)}%`, valueColor: accuracy === 1 ? 'success' : 'text' },
    {
      label: goal.isMet ? 'Goal met' : 'Daily goal',
      value: `${goal.completedCount}/${goal.dailyGoal}`,
      valueColor: goalColor,
    },
    { label: 'Day streak', value: String(streak.current), valueColor: goalColor },
  ];
  return <StatTileRow stats={stats} />;
}
