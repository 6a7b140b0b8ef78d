import type { ReactElement } from 'react';

import type { DaySummary } from '@/engine/progress/day-summary';
import { formatCount } from '@/engine/text/prose';
import { type Stat, StatTileRow } from '@/ui/display/stat-tile-row';
import { Text } from '@/ui/display/text';

interface ResultStatsProps {
  /** From 0 to 1. */
  accuracy: number;
  daySummary: DaySummary;
  /** The unit in which the rest of the daily goal is stated. */
  goalUnit: 'lesson' | 'review';
}

function describeStreak({ date, goal, streak }: DaySummary, goalUnit: ResultStatsProps['goalUnit']): string {
  if (!goal.isMet) {
    const remainingCount = goalUnit === 'lesson' ? goal.remainingLessonCount : goal.remainingReviewCount;
    const remainingWork = formatCount(remainingCount, `more ${goalUnit}`);
    return `${remainingWork} to ${streak.current === 0 ? 'start a' : 'extend your'} streak.`;
  }
  if (streak.freezeUsedOn === date) {
    return 'Yesterday is forgiven. Your streak goes on.';
  }
  return streak.current === 1 ? 'Your streak starts today.' : 'Today is added to your streak.';
}

export function ResultStats({ accuracy, daySummary, goalUnit }: ResultStatsProps): ReactElement {
  const { goal, streak } = daySummary;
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
  return (
    <>
      <StatTileRow stats={stats} />
      <Text variant="secondary" color={goal.isMet ? 'accentText' : 'textMuted'} isCentered>
        {describeStreak(daySummary, goalUnit)}
      </Text>
    </>
  );
}
