import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatCount } from '@/engine/text/prose';
import { Pill } from '@/ui/display/badge';
import { Text } from '@/ui/display/text';
import { SPACING } from '@/ui/theme/metrics';
import { useColors } from '@/ui/theme/theme';

const ACTIVE_COLORS = { content: 'accentText', flame: 'accent', background: 'accentBackground' } as const;
const INACTIVE_COLORS = { content: 'textMuted', flame: 'surfaceMuted', background: 'surfaceMuted' } as const;

export function StreakBadge({ dayCount }: { dayCount: number }): ReactElement {
  const colors = useColors();
  const { content, flame, background } = dayCount > 0 ? ACTIVE_COLORS : INACTIVE_COLORS;
  return (
    <Pill
      accessible
      role="img"
      aria-label={`Streak: ${formatCount(dayCount, 'day')}`}
      color={background}
      style={styles.badge}
    >
      <Flame color={colors[content]} fill={colors[flame]} size={18} />
      <Text variant="bodyStrong" color={content}>
        {dayCount}
      </Text>
    </Pill>
  );
}

const styles = StyleSheet.create({
  badge: { paddingLeft: SPACING.sm },
});
