import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/ui/display/icon';
import { Text } from '@/ui/display/text';
import { SPACING } from '@/ui/theme/metrics';

export function ReadOnlyNote(): ReactElement {
  return (
    <View style={styles.note}>
      <Icon icon={Eye} color="textMuted" size={16} />
      <Text variant="caption" color="textMuted">
        A line to read. It is not run.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
