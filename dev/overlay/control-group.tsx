import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/ui/display/text';
import { SPACING } from '@/ui/theme/metrics';

export function ControlGroup({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View>
      <Text variant="label" color="textMuted">
        {title}
      </Text>
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
});
