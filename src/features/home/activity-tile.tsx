import { type Href, router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Prose } from '@/components/code/prose';
import { getPlainText } from '@/engine/text/plain-text';
import { ArchIcon } from '@/ui/arch/arch-icon';
import { TouchableCard } from '@/ui/display/card';
import { Text } from '@/ui/display/text';
import { useHasLargeText } from '@/ui/layout/use-has-large-text';
import type { Tone } from '@/ui/theme/colors';
import { SPACING } from '@/ui/theme/metrics';

/** At the default font scale. */
const MIN_TWO_COLUMN_WIDTH = 375;

export interface ActivityTileProps {
  icon: LucideIcon;
  tone: Tone;
  label: string;
  /** Prose. */
  title: string;
  status: string;
  href: Href;
}

function useHasTwoColumns(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width >= MIN_TWO_COLUMN_WIDTH * fontScale;
}

export function ActivityTileGroup({ children }: { children: ReactNode }): ReactElement {
  return <View style={[styles.group, useHasTwoColumns() && styles.twoColumnGroup]}>{children}</View>;
}

export function ActivityTile({ icon, tone, label, title, status, href }: ActivityTileProps): ReactElement {
  const hasTwoColumns = useHasTwoColumns();
  const hasLargeText = useHasLargeText();
  return (
    <TouchableCard
      label={`${label}: ${getPlainText(title)}. ${status}`}
      onPress={() => router.navigate(href)}
      style={hasTwoColumns ? styles.halfWidthTile : styles.fullWidthTile}
    >
      {!hasLargeText && <ArchIcon icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <Text variant="label" color="textMuted">
          {label}
        </Text>
        <Prose variant="bodyStrong">{title}</Prose>
        <Text variant="secondary" color="textMuted">
          {status}
        </Text>
      </View>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.md },
  twoColumnGroup: { flexDirection: 'row' },
  halfWidthTile: { flex: 1, gap: SPACING.sm, paddingRight: SPACING.sm },
  fullWidthTile: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  texts: { flexShrink: 1, gap: 1 },
});
