import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { GoalProgress } from '@/engine/progress/goal';
import { formatCount } from '@/engine/text/prose';
import { Icon } from '@/ui/display/icon';
import { Text } from '@/ui/display/text';
import { useColors } from '@/ui/theme/theme';

const SIZE = 58;
const STROKE_WIDTH = 7;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

export function GoalRing({ goal }: { goal: GoalProgress }): ReactElement {
  const colors = useColors();
  const { completedCount, completedFraction, dailyGoal, isMet } = goal;
  return (
    <View
      accessible
      role="img"
      aria-label={`Today’s goal: ${completedCount} of ${formatCount(dailyGoal, 'lesson')}`}
      style={styles.ring}
    >
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...CIRCLE_PROPS} stroke={colors.border} />
        {completedFraction > 0 && (
          <Circle
            {...CIRCLE_PROPS}
            stroke={isMet ? colors.success : colors.accent}
            strokeDasharray={[completedFraction * CIRCUMFERENCE, CIRCUMFERENCE]}
            strokeLinecap="round"
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      {/* A goal that was met stays met when it is raised. */}
      {isMet && completedCount < dailyGoal ? (
        <Icon icon={Check} color="success" size={24} />
      ) : (
        <Text variant="secondaryStrong" allowFontScaling={false}>
          {completedCount}/{dailyGoal}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
