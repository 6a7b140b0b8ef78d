import dayjs from 'dayjs';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RIDDLE_OUTCOME_DISPLAYS } from '@/components/riddle/outcome-displays';
import type { AttemptState } from '@/engine/riddle/riddle-attempt';
import type { DailyRiddle } from '@/engine/riddle/riddle-calendar';
import { scoreAttempt } from '@/engine/riddle/riddle-score';
import { formatCount } from '@/engine/text/prose';
import { ArchIcon } from '@/ui/arch/arch-icon';
import { ArchMarker } from '@/ui/arch/arch-marker';
import { Touchable } from '@/ui/controls/touchable';
import { Icon } from '@/ui/display/icon';
import { Text } from '@/ui/display/text';
import { useHasLargeText } from '@/ui/layout/use-has-large-text';
import { TONE_COLORS } from '@/ui/theme/colors';
import { SPACING } from '@/ui/theme/metrics';
import { useColors } from '@/ui/theme/theme';

const MARKER_WIDTH = 40;

interface ArchiveRowProps {
  riddle: DailyRiddle;
  attempt: AttemptState | undefined;
}

function formatStatus(attempt: AttemptState | undefined, par: number): string {
  if (!attempt) {
    return `Play unscored · par ${par}`;
  }
  const label = attempt.outcome === 'inProgress' ? 'In progress' : scoreAttempt(attempt, par).label;
  return `${label} · ${formatCount(attempt.moveCount, 'move')}`;
}

export function ArchiveRow({ riddle: { date, number, title, par }, attempt }: ArchiveRowProps): ReactElement {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const display = attempt && RIDDLE_OUTCOME_DISPLAYS[attempt.outcome];
  const dateLabel = dayjs(date).format('dddd D MMMM');
  const status = formatStatus(attempt, par);
  const marker = display ? (
    <ArchIcon width={MARKER_WIDTH} {...display} />
  ) : (
    <ArchMarker width={MARKER_WIDTH} backgroundColor={colors.accentBackground}>
      <Text variant="secondaryStrong" color="accentText" allowFontScaling={false}>
        {number}
      </Text>
    </ArchMarker>
  );
  return (
    <Touchable
      label={`Riddle ${number}, ${dateLabel}, ${title}, ${status}`}
      onPress={() => router.navigate({ pathname: '/riddle', params: { date } })}
      style={styles.row}
    >
      {!hasLargeText && marker}
      <View style={styles.texts}>
        <Text variant="caption" color="textMuted">
          {dateLabel}
        </Text>
        <Text variant="subheading">{title}</Text>
        <Text variant="secondary" color={display ? TONE_COLORS[display.tone].foreground : 'textMuted'}>
          {status}
        </Text>
      </View>
      <Icon icon={ChevronRight} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  texts: { flex: 1 },
});
