import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { type Tone, TONE_COLORS } from './theme/colors';
import { RADII, SPACING } from './theme/metrics';
import { useColors } from './theme/theme';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactElement {
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[background] }]}>
      {icon && <Icon icon={icon} color={foreground} size={14} />}
      <Text variant="secondaryStrong" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
});
