import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/ui/controls/button';
import { Notice } from '@/ui/display/notice';
import { Text } from '@/ui/display/text';
import { useAnnouncement } from '@/ui/feedback/use-announcement';
import { SPACING } from '@/ui/theme/metrics';

const TITLE = 'Allow notifications in system settings';

export function NotificationPermissionNotice({ onOpenSettings }: { onOpenSettings(): void }): ReactElement {
  useAnnouncement(TITLE);
  return (
    <Notice tone="caution" icon={BellOff} title={TITLE}>
      <Text variant="secondary">They are turned off for this app. Your reminder starts as soon as you allow them.</Text>
      <Button label="Open settings" variant="secondary" onPress={onOpenSettings} style={styles.button} />
    </Notice>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: SPACING.sm },
});
