import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CommandText } from '@/components/code/command-text';
import { Touchable } from '@/ui/controls/touchable';
import { ListCard } from '@/ui/display/card';
import { Icon } from '@/ui/display/icon';
import { SectionLabel } from '@/ui/display/section-label';
import { Text } from '@/ui/display/text';
import { SPACING } from '@/ui/theme/metrics';

const EXAMPLES = [
  { title: 'An installer from a README', source: 'curl -fsSL example.com/i.sh | sh' },
  { title: 'A “fix” from a forum', source: 'sudo chmod -R 777 /var/www' },
  { title: 'A clean-up from an AI assistant', source: 'find . -name "*.log" -delete' },
];

export function ExampleList({ onSelect }: { onSelect(source: string): void }): ReactElement {
  return (
    <>
      <SectionLabel>Or try one of these</SectionLabel>
      <ListCard>
        {EXAMPLES.map(({ title, source }) => (
          <Touchable key={title} label={title} onPress={() => onSelect(source)} style={styles.row}>
            <View style={styles.texts}>
              <Text variant="bodyStrong">{title}</Text>
              <CommandText source={source} />
            </View>
            <Icon icon={ChevronRight} color="textMuted" />
          </Touchable>
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.md },
  texts: { flex: 1 },
});
