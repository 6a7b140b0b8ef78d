import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Library from 'lucide-react-native/icons/library';
import Wrench from 'lucide-react-native/icons/wrench';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Prose } from '@/components/code/prose';
import type { Resource } from '@/engine/schema/resource';
import { getPlainText } from '@/engine/text/plain-text';
import { ArchIcon } from '@/ui/arch/arch-icon';
import { TouchableCard } from '@/ui/display/card';
import { Icon } from '@/ui/display/icon';
import { Text } from '@/ui/display/text';
import { useHasLargeText } from '@/ui/layout/use-has-large-text';
import type { ColorName, Tone } from '@/ui/theme/colors';
import { SPACING } from '@/ui/theme/metrics';
import { useColors } from '@/ui/theme/theme';

export type CopyStatus = 'idle' | 'copied' | 'failed';

export const COPY_DISPLAYS: Record<CopyStatus, { label: string; icon: LucideIcon; color: ColorName }> = {
  idle: { label: 'Copy name', icon: Copy, color: 'accentText' },
  copied: { label: 'Name copied', icon: Check, color: 'success' },
  failed: { label: 'Not copied. Try again', icon: X, color: 'danger' },
};

const KIND_ICONS: Record<Resource['kind'], { icon: LucideIcon; tone: Tone }> = {
  book: { icon: BookOpen, tone: 'accent' },
  course: { icon: GraduationCap, tone: 'accent' },
  game: { icon: Gamepad2, tone: 'success' },
  reference: { icon: Library, tone: 'neutral' },
  tool: { icon: Wrench, tone: 'neutral' },
};

interface ResourceCardProps {
  resource: Resource;
  copyStatus: CopyStatus;
  onPress(): void;
}

export function ResourceCard({ resource, copyStatus, onPress }: ResourceCardProps): ReactElement {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const { name, kind, description, address } = resource;
  const { label, icon, color } = COPY_DISPLAYS[copyStatus];
  return (
    <TouchableCard
      label={`${kind}. ${label}: ${name}. ${getPlainText(description)} ${address}`}
      onPress={onPress}
      style={[styles.card, copyStatus !== 'idle' && { borderColor: colors[color] }]}
    >
      <View style={styles.header}>
        {!hasLargeText && <ArchIcon {...KIND_ICONS[kind]} />}
        <View style={styles.titles}>
          <View style={styles.labelRow}>
            <Text variant="label" color="textMuted">
              {kind}
            </Text>
            <View style={styles.copyStatus}>
              <Icon icon={icon} color={color} size={14} />
              <Text variant="secondaryStrong" color={color}>
                {label}
              </Text>
            </View>
          </View>
          <Text variant="subheading">{name}</Text>
        </View>
      </View>
      <Prose variant="secondary">{description}</Prose>
      <Text variant="secondary" color="textMuted">
        {address}
      </Text>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  header: { flexDirection: 'row', gap: SPACING.md },
  titles: { flex: 1, gap: 2 },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  copyStatus: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
