import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DAILY_GOALS, type DailyGoal } from '@/engine/schema/user-data';
import { formatCount } from '@/engine/text/prose';
import { ArchMarker } from '@/ui/arch/arch-marker';
import { type RaisedColors, RaisedPressable } from '@/ui/controls/raised-pressable';
import { Text } from '@/ui/display/text';
import { playSelectionHaptic } from '@/ui/feedback/haptics';
import { RADII, SPACING } from '@/ui/theme/metrics';
import { useColors } from '@/ui/theme/theme';

const MINUTES_PER_LESSON = 2;
const MIN_OPTION_WIDTH = 84;
const SELECTED_COLORS: RaisedColors = { face: 'accentBackground', border: 'accent', edge: 'accent' };
const UNSELECTED_COLORS: RaisedColors = { face: 'surface', border: 'border', edge: 'border' };

interface GoalPickerProps {
  selectedGoal: DailyGoal;
  onChange(goal: DailyGoal): void;
}

function GoalOption({ goal, selectedGoal, onChange }: GoalPickerProps & { goal: DailyGoal }): ReactElement {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const isSelected = goal === selectedGoal;
  const duration = `${goal * MINUTES_PER_LESSON} min`;

  function selectGoal(): void {
    playSelectionHaptic();
    onChange(goal);
  }

  return (
    <RaisedPressable
      role="radio"
      label={`${formatCount(goal, 'lesson')}, ${duration} a day`}
      aria-checked={isSelected}
      onPress={selectGoal}
      colorNames={isSelected ? SELECTED_COLORS : UNSELECTED_COLORS}
      radius={RADII.card}
      style={{ flexGrow: 1, flexBasis: MIN_OPTION_WIDTH * fontScale }}
      faceStyle={styles.face}
    >
      <ArchMarker width={44} backgroundColor={isSelected ? colors.accent : colors.surfaceMuted} style={styles.marker}>
        <Text variant="heading" color={isSelected ? 'onAccent' : 'text'} allowFontScaling={false}>
          {goal}
        </Text>
      </ArchMarker>
      <Text variant="bodyStrong">{goal === 1 ? 'lesson' : 'lessons'}</Text>
      <Text variant="secondary" color={isSelected ? 'accentText' : 'textMuted'}>
        {duration}
      </Text>
    </RaisedPressable>
  );
}

export function GoalPicker(props: GoalPickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Daily goal" style={styles.options}>
      {DAILY_GOALS.map((goal) => (
        <GoalOption key={goal} goal={goal} {...props} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  face: { flexDirection: 'column', gap: 0, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.md },
  marker: { marginBottom: SPACING.xs },
});
