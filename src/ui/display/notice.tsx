import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, TONE_COLORS } from '../theme/colors';
import { RADII, SPACING } from '../theme/metrics';
import { useColors } from '../theme/theme';
import { Icon } from './icon';
import { Text } from './text';

interface NoticeProps {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  children: ReactNode;
}

export function Notice({ tone, icon, title, children }: NoticeProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  const borderColor = colors[tone === 'neutral' ? 'border' : background];
  return (
    <View style={[styles.notice, { backgroundColor: colors[background], borderColor }]}>
      <View style={styles.titleRow}>
        <Icon icon={icon} color={foreground} />
        <Text variant="bodyStrong" color={foreground}>
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.xs, padding: SPACING.lg, borderRadius: RADII.card, borderWidth: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
