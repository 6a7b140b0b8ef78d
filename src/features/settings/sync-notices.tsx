import { useSetAtom } from 'jotai';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { requestSyncAtom, resolveAccountChangeAtom } from '@/state/sync';
import { Button } from '@/ui/controls/button';
import { Notice } from '@/ui/display/notice';
import { Text } from '@/ui/display/text';
import { useAnnouncement } from '@/ui/feedback/use-announcement';
import { SPACING } from '@/ui/theme/metrics';

const ACCOUNT_CHANGE_TITLE = 'Your iCloud account changed';

export function SyncFailureNotice(): ReactElement {
  const requestSync = useSetAtom(requestSyncAtom);
  const [isRetrying, setIsRetrying] = useState(false);
  const [hasRetried, setHasRetried] = useState(false);
  const title = hasRetried ? 'Sync still did not finish' : 'Sync did not finish';
  useAnnouncement(title);

  async function retrySync(): Promise<void> {
    setIsRetrying(true);
    await requestSync();
    setIsRetrying(false);
    setHasRetried(true);
  }

  return (
    <Notice tone="caution" icon={CloudAlert} title={title}>
      <Text variant="secondary">
        Nothing is lost, and the app will try again by itself. Check your connection and your iCloud storage.
      </Text>
      <Button
        label={isRetrying ? 'Syncing…' : 'Try again now'}
        variant="secondary"
        isDisabled={isRetrying}
        onPress={retrySync}
        style={styles.firstButton}
      />
    </Notice>
  );
}

export function AccountChangeNotice(): ReactElement {
  const resolveAccountChange = useSetAtom(resolveAccountChangeAtom);
  useAnnouncement(ACCOUNT_CHANGE_TITLE);
  return (
    <Notice tone="caution" icon={UserRound} title={ACCOUNT_CHANGE_TITLE}>
      <Text variant="secondary">
        Sync is off and your progress is still here. Do you want to merge it with the new account? If that account is
        someone else’s, keep sync off.
      </Text>
      <Button label="Merge and sync" onPress={() => resolveAccountChange('merge')} style={styles.firstButton} />
      <Button label="Keep sync off" variant="secondary" onPress={() => resolveAccountChange('keepOff')} />
    </Notice>
  );
}

export function UpdateNotice(): ReactElement {
  return (
    <Notice tone="caution" icon={CircleArrowUp} title="This app needs an update">
      <Text variant="secondary">
        Another of your devices has a newer version. Update this one to get everything that it saved.
      </Text>
    </Notice>
  );
}

const styles = StyleSheet.create({
  firstButton: { marginTop: SPACING.sm },
});
