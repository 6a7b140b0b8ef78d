import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { RiddleScore } from '@/engine/riddle/riddle-score';
import { formatCount } from '@/engine/text/prose';
import { useEntryProgress } from '@/ui/motion/use-entry-progress';
import { SCORE_COLORS } from '@/ui/theme/score-colors';

const COLOR_LABELS = { green: 'green', yellow: 'yellow', gray: 'grey' };
const SQUARE_SIZES = { large: 36, small: 22 };
const MAX_LARGE_SQUARE_COUNT = 6;
const CORNER_RADIUS_RATIO = 0.24;
const MAX_STAGGER_MS = 110;
const MAX_TOTAL_STAGGER_MS = 660;

function Square({ size, color, delayMs }: { size: number; color: string; delayMs: number }): ReactElement {
  const progress = useEntryProgress(delayMs);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: progress.get(), transform: [{ scale: progress.get() }] }));
  const shape = { width: size, height: size, borderRadius: size * CORNER_RADIUS_RATIO, backgroundColor: color };
  return <Animated.View style={[shape, animatedStyle]} />;
}

export function ScoreSquares({ score: { squareColor, squareCount } }: { score: RiddleScore }): ReactElement {
  const size = squareCount <= MAX_LARGE_SQUARE_COUNT ? SQUARE_SIZES.large : SQUARE_SIZES.small;
  const staggerMs = Math.min(MAX_STAGGER_MS, MAX_TOTAL_STAGGER_MS / squareCount);
  const label = formatCount(squareCount, `${COLOR_LABELS[squareColor]} square`);
  return (
    <View accessible role="img" aria-label={label} style={styles.grid}>
      {Array.from({ length: squareCount }, (_, index) => (
        <Square key={index} size={size} color={SCORE_COLORS[squareColor]} delayMs={index * staggerMs} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Ten small squares fit a row, as in the shared text.
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 6, maxWidth: 280 },
});
