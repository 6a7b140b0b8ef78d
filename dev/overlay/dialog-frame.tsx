import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView } from 'react-native';

import { Card } from '@/ui/display/card';
import { Text } from '@/ui/display/text';
import { SPACING } from '@/ui/theme/metrics';
import { createStylesHook } from '@/ui/theme/theme';

export function DialogFrame({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Modal transparent aria-label={title}>
      <ScrollView contentContainerStyle={styles.scrim}>
        <Card style={styles.dialog}>
          <Text variant="subheading" role="heading">
            {title}
          </Text>
          {children}
        </Card>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xxl,
    backgroundColor: colors.scrim,
  },
  dialog: { width: '100%', maxWidth: 340, gap: SPACING.md, padding: SPACING.xl },
}));
