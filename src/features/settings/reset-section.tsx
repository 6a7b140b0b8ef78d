import { useSetAtom } from 'jotai';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, useState } from 'react';

import { useConfirmations } from '@/components/dialogs/use-confirmations';
import type { ConfirmationRequest } from '@/services/dialogs';
import { resetProgressAtom } from '@/state/progress/progress-actions';
import { ActionRow, InfoRow } from '@/ui/controls/settings-row';
import { ListCard } from '@/ui/display/card';
import { SectionLabel } from '@/ui/display/section-label';
import { announceMessage } from '@/ui/feedback/use-announcement';

const FIRST_CONFIRMATION: ConfirmationRequest = {
  title: 'Reset your progress?',
  message:
    'Your lessons, practice, streak and riddle scores will be erased on all your devices. Your settings and your files in the Undercroft stay.',
  confirmLabel: 'Reset',
  cancelLabel: 'Cancel',
  isDestructive: true,
};
const SECOND_CONFIRMATION: ConfirmationRequest = {
  title: 'There is no undo',
  message: 'You will start again from the first lesson, on all your devices.',
  confirmLabel: 'Erase my progress',
  cancelLabel: 'Keep my progress',
  isDestructive: true,
};
const SUCCESS_TITLE = 'Your progress was reset';

export function ResetSection(): ReactElement {
  const requestConfirmations = useConfirmations();
  const resetProgress = useSetAtom(resetProgressAtom);
  const [isReset, setIsReset] = useState(false);

  async function requestReset(): Promise<void> {
    if (await requestConfirmations(FIRST_CONFIRMATION, SECOND_CONFIRMATION)) {
      resetProgress();
      setIsReset(true);
      announceMessage(SUCCESS_TITLE);
    }
  }

  return (
    <>
      <SectionLabel>Start again</SectionLabel>
      <ListCard>
        {isReset ? (
          <InfoRow icon={Check} tone="success" title={SUCCESS_TITLE} description="The first lesson is waiting." />
        ) : (
          <ActionRow icon={RotateCcw} tone="danger" title="Reset progress" onPress={requestReset} />
        )}
      </ListCard>
    </>
  );
}
