import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Snowflake from 'lucide-react-native/icons/snowflake';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { addDaysToDate } from '@/engine/progress/calendar';
import type { DaySummary, WeekDay } from '@/engine/progress/day-summary';
import { formatWeekday } from '@/engine/progress/relative-time';
import { ArchMarker } from '@/ui/arch/arch-marker';
import { Icon } from '@/ui/display/icon';
import { Text } from '@/ui/display/text';
import type { ColorName } from '@/ui/theme/colors';
import { SPACING } from '@/ui/theme/metrics';
import { useColors } from '@/ui/theme/theme';

interface DayDisplay {
  description: string;
  fill: ColorName;
  outline?: ColorName;
  symbol?: { icon: LucideIcon; color: ColorName };
}

const FREEZE_SYMBOL = { icon: Snowflake, color: 'option' } as const;

const DAY_DISPLAYS: Record<WeekDay['status'] | 'freezePending', DayDisplay> = {
  met: { description: 'goal met', fill: 'accent', symbol: { icon: Check, color: 'onAccent' } },
  frozen: { description: 'forgiven', fill: 'surfaceMuted', symbol: FREEZE_SYMBOL },
  freezePending: { description: 'can be forgiven', fill: 'surface', outline: 'option', symbol: FREEZE_SYMBOL },
  missed: { description: 'goal not met', fill: 'surfaceMuted' },
  open: { description: 'today', fill: 'surface', outline: 'accent' },
  future: { description: 'still to come', fill: 'surface', outline: 'border' },
};

function DayMarker({ day, summary }: { day: WeekDay; summary: DaySummary }): ReactElement {
  const colors = useColors();
  const isFreezePending = summary.streak.isFreezePending && addDaysToDate(day.date, 1) === summary.date;
  const { description, fill, outline, symbol } = DAY_DISPLAYS[isFreezePending ? 'freezePending' : day.status];
  const weekday = formatWeekday(day.date);
  return (
    <View accessible role="img" aria-label={`${weekday}: ${description}`} style={styles.day}>
      <ArchMarker
        width={32}
        backgroundColor={colors[fill]}
        style={outline && [styles.outline, { borderColor: colors[outline] }]}
      >
        {symbol && <Icon {...symbol} size={17} />}
      </ArchMarker>
      <Text variant="captionStrong" color={day.date === summary.date ? 'accentText' : 'textMuted'}>
        {weekday.charAt(0)}
      </Text>
    </View>
  );
}

export function WeekRow({ summary }: { summary: DaySummary }): ReactElement {
  return (
    <View style={styles.row}>
      {summary.week.map((day) => (
        <DayMarker key={day.date} day={day} summary={summary} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  day: { alignItems: 'center', gap: SPACING.xs },
  outline: { borderWidth: 2 },
});
