import { useAtomValue, useSetAtom } from 'jotai';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';

import { formatRelativeTime } from '@/engine/progress/relative-time';
import { formatCount } from '@/engine/text/prose';
import { currentTimeAtom } from '@/state/current-time';
import { setSyncEnabledAtom, type SyncStatus, syncStatusAtom } from '@/state/sync';
import { InfoRow, SwitchRow } from '@/ui/controls/settings-row';
import { ListCard } from '@/ui/display/card';
import { SectionLabel } from '@/ui/display/section-label';

import { AccountChangeNotice, SyncFailureNotice, UpdateNotice } from './sync-notices';

const TITLE = 'iCloud sync';

const STATE_DESCRIPTIONS: Record<SyncStatus['state'], string> = {
  on: 'On. Your other devices get the same progress.',
  off: 'Off. Your progress stays on this device.',
  unavailable: 'Unavailable. It needs an Apple device signed in to iCloud. Your progress is kept on this device.',
};

function LastSyncRow({ status: { lastSyncedAt, waitingChangeCount } }: { status: SyncStatus }): ReactElement {
  const currentTime = useAtomValue(currentTimeAtom);
  const hasWaitingChanges = waitingChangeCount > 0;
  return (
    <InfoRow
      icon={RefreshCw}
      tone={hasWaitingChanges ? 'neutral' : 'success'}
      title={hasWaitingChanges ? `${formatCount(waitingChangeCount, 'change')} waiting` : 'No changes waiting'}
      description={
        lastSyncedAt === null ? 'Not synced yet' : `Last synced at ${formatRelativeTime(lastSyncedAt, currentTime)}`
      }
    />
  );
}

export function SyncSection(): ReactElement {
  const status = useAtomValue(syncStatusAtom);
  const setSyncEnabled = useSetAtom(setSyncEnabledAtom);
  const isOn = status.state === 'on';
  const description = STATE_DESCRIPTIONS[status.state];
  return (
    <>
      <SectionLabel>Sync</SectionLabel>
      <ListCard>
        {status.state === 'unavailable' ? (
          <InfoRow icon={CloudOff} tone="neutral" title={TITLE} description={description} />
        ) : (
          <SwitchRow icon={Cloud} title={TITLE} description={description} isOn={isOn} onChange={setSyncEnabled} />
        )}
        {isOn && <LastSyncRow status={status} />}
      </ListCard>
      {status.hasAccountChanged && <AccountChangeNotice />}
      {isOn && status.isRetryNeeded && <SyncFailureNotice />}
      {isOn && status.isUpdateNeeded && <UpdateNotice />}
    </>
  );
}
