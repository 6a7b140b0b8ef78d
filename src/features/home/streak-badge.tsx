import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '@/engine/text/prose';
import { Text } from '@/ui/text';
import { RADII, SPACING } from '@/ui/theme/metrics';
import { useColors } from '@/ui/theme/theme';

const ACTIVE_COLORS = { content: 'accentText', flame: 'accent', background: 'accentBackground' } as const;
const INACTIVE_COLORS = { content: 'textMuted', flame: 'surfaceMuted', background: 'surfaceMuted' } as const;

export function StreakBadge({ dayCount }: { dayCount: number }): ReactElement {
  const colors = useColors();
  const { content, flame, background } = dayCount > 0 ? ACTIVE_COLORS : INACTIVE_COLORS;
  return (
    <View
      accessible
      role="img"
      aria-label={`Streak: ${formatCount(dayCount, 'day')}`}
      style={[styles.badge, { backgroundColor: colors[background] }]}
    >
      <Flame color={colors[content]} fill={colors[flame]} size={18} />
      <Text variant="bodyStrong" color={content}>
        {dayCount}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
});
