import { useAtomValue, useSetAtom } from 'jotai';
import Bell from 'lucide-react-native/icons/bell';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { NotificationPermissionNotice } from '@/components/settings/notification-permission-notice';
import { TimeRow } from '@/components/settings/time-row';
import {
  allowNotificationsAtom,
  reminderStatusAtom,
  setReminderEnabledAtom,
  setReminderTimeAtom,
} from '@/state/reminder';
import { SwitchRow } from '@/ui/controls/settings-row';
import { ListCard } from '@/ui/display/card';
import { Notice } from '@/ui/display/notice';
import { SectionLabel } from '@/ui/display/section-label';
import { Text } from '@/ui/display/text';

export function ReminderSection(): ReactElement {
  const { isEnabled, timeOfDay, problem } = useAtomValue(reminderStatusAtom);
  const setReminderEnabled = useSetAtom(setReminderEnabledAtom);
  const setReminderTime = useSetAtom(setReminderTimeAtom);
  const allowNotifications = useSetAtom(allowNotificationsAtom);
  return (
    <>
      <SectionLabel>Reminder</SectionLabel>
      <ListCard>
        <SwitchRow
          icon={Bell}
          title="Daily reminder"
          description="One a day at most, and none once your goal is met."
          isOn={isEnabled}
          onChange={(isOn) => void setReminderEnabled(isOn)}
        />
        {isEnabled && <TimeRow time={timeOfDay} onChange={setReminderTime} />}
      </ListCard>
      {problem === 'permissionMissing' && (
        <NotificationPermissionNotice onOpenSettings={() => void allowNotifications()} />
      )}
      {problem === 'schedulingFailed' && (
        <Notice tone="caution" icon={TriangleAlert} title="The reminder could not be set">
          <Text variant="secondary">Turn it off and on to try again. The app also tries each time you open it.</Text>
        </Notice>
      )}
    </>
  );
}
