import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../theme/metrics';
import { Text } from './text';

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <Text variant="label" color="textMuted" role="heading" style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: SPACING.md },
});
