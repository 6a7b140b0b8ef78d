import { useAtomValue } from 'jotai';
import Flag from 'lucide-react-native/icons/flag';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { riddleSchedule } from '@/content/riddle-schedule';
import { scoreAttempt } from '@/engine/riddle/riddle-score';
import { getRiddleStatistics, type RiddleStatistics } from '@/engine/riddle/riddle-statistics';
import { formatCount } from '@/engine/text/prose';
import { riddleAttemptsAtom } from '@/state/progress/progress';
import { ArchIcon } from '@/ui/arch/arch-icon';
import { Badge } from '@/ui/display/badge';
import { StatTileRow } from '@/ui/display/stat-tile-row';
import { Text } from '@/ui/display/text';
import { useAnnouncement } from '@/ui/feedback/use-announcement';
import { SPACING } from '@/ui/theme/metrics';

import type { ActiveAttempt } from '../use-riddle-attempt';
import { ScoreSquares } from './score-squares';

function formatStatistics({ playedCount, solvedCount, withinParCount }: RiddleStatistics): string {
  const withinParClause = withinParCount > 0 ? `, ${withinParCount} on par or better` : '';
  return `Your record: ${solvedCount} of ${playedCount} solved${withinParClause}.`;
}

export function ResultSummary({ activeAttempt }: { activeAttempt: ActiveAttempt }): ReactElement {
  const { riddle, attempt, isScored } = activeAttempt;
  const statistics = getRiddleStatistics(riddleSchedule, useAtomValue(riddleAttemptsAtom));
  const score = scoreAttempt(attempt, riddle.par);
  const isSolved = attempt.outcome === 'solved';
  const attemptStats = [
    { label: attempt.moveCount === 1 ? 'Move' : 'Moves', value: String(attempt.moveCount) },
    { label: 'Par', value: String(riddle.par) },
  ];

  useAnnouncement(isSolved ? `Solved in ${formatCount(attempt.moveCount, 'move')}. ${score.label}` : score.label);

  return (
    <>
      <View style={styles.heading}>
        <ArchIcon width={76} icon={isSolved ? KeyRound : Flag} tone={isSolved ? 'success' : 'accent'} />
        <View style={styles.titles}>
          <Text variant="label" color="textMuted" isCentered>
            Riddle {riddle.number} · {riddle.title}
          </Text>
          <Text variant="title" role="heading" isCentered>
            {score.label}
          </Text>
        </View>
        {score.squareCount > 0 && <ScoreSquares score={score} />}
        {!isScored && <Badge label="Unscored" tone="accent" />}
      </View>
      <StatTileRow
        stats={isScored ? [...attemptStats, { label: 'Solved', value: String(statistics.solvedCount) }] : attemptStats}
      />
      <Text variant="secondary" color="textMuted" isCentered>
        {isScored ? formatStatistics(statistics) : 'This play does not change your record.'}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: SPACING.md, paddingBottom: SPACING.sm },
  titles: { gap: SPACING.xs, paddingTop: SPACING.xs },
});
