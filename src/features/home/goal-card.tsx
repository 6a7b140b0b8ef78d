import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DaySummary } from '@/engine/progress/day-summary';
import { Card } from '@/ui/display/card';
import { Text } from '@/ui/display/text';
import { SPACING } from '@/ui/theme/metrics';

import { GoalRing } from './goal-ring';
import { describeGoal, describeStreak } from './goal-texts';
import { WeekRow } from './week-row';

export function GoalCard({ summary }: { summary: DaySummary }): ReactElement {
  const { goal } = summary;
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <GoalRing goal={goal} />
        <View style={styles.texts}>
          <Text variant="bodyStrong" color={goal.isMet ? 'success' : 'text'}>
            {describeGoal(goal)}
          </Text>
          <Text variant="secondary" color="textMuted">
            {describeStreak(summary)}
          </Text>
        </View>
      </View>
      <WeekRow summary={summary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingBottom: SPACING.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  texts: { flex: 1 },
});
