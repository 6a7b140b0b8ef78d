import { type Href, router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TouchableCard } from '@/ui/display/card';
import { Icon } from '@/ui/display/icon';
import { Text } from '@/ui/display/text';
import { useHasLargeText } from '@/ui/layout/use-has-large-text';
import { SPACING } from '@/ui/theme/metrics';

interface ShortcutRowProps {
  icon: LucideIcon;
  title: string;
  href: Href;
}

export function ShortcutRow({ icon, title, href }: ShortcutRowProps): ReactElement {
  const hasLargeText = useHasLargeText();

  return (
    <TouchableCard label={title} onPress={() => router.navigate(href)} style={styles.row}>
      {!hasLargeText && <Icon icon={icon} color="accentText" size={22} />}
      <Text variant="bodyStrong" style={styles.title}>
        {title}
      </Text>
      <Icon icon={ChevronRight} color="textMuted" />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md, minHeight: 52 },
  title: { flex: 1 },
});
