import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { type ColorName, type Tone, TONE_COLORS } from '../theme/colors';
import { RADII, SPACING } from '../theme/metrics';
import { useColors } from '../theme/theme';
import { Icon } from './icon';
import { Text } from './text';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
}

/** The rounded background of a `Badge`, for other content. */
export function Pill({ color, style, ...props }: ViewProps & { color: ColorName }): ReactElement {
  return <View style={[styles.pill, { backgroundColor: useColors()[color] }, style]} {...props} />;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactElement {
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Pill color={background}>
      {icon && <Icon icon={icon} color={foreground} size={14} />}
      <Text variant="secondaryStrong" color={foreground}>
        {label}
      </Text>
    </Pill>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
});
