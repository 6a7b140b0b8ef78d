import Laptop from 'lucide-react-native/icons/laptop';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/ui/display/icon';
import { SPACING } from '@/ui/theme/metrics';

import { Prose } from './prose';

export function MacNote({ note }: { note: string }): ReactElement {
  return (
    <View style={styles.note}>
      <Icon icon={Laptop} color="textMuted" size={18} />
      <Prose variant="secondary" color="textMuted">
        {/\b(Macs?|macOS)\b/.test(note) ? note : `On a Mac: ${note}`}
      </Prose>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: SPACING.sm },
});
