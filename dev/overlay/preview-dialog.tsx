import { type ReactElement, useState } from 'react';

import { Button } from '@/ui/controls/button';
import { Text } from '@/ui/display/text';
import { SPACING } from '@/ui/theme/metrics';

import type { PendingDialog } from '../services/preview-dialogs';
import { DialogFrame } from './dialog-frame';

function TimeDialog({ dialog }: { dialog: Extract<PendingDialog, { kind: 'time' }> }): ReactElement {
  const [time, setTime] = useState(dialog.initialTime);
  return (
    <DialogFrame title="Choose a time">
      <input
        type="time"
        aria-label="Time"
        value={time}
        onChange={({ target }) => setTime(target.value)}
        style={{ fontSize: 24, padding: SPACING.sm }}
      />
      <Button label="Set" isDisabled={time === ''} onPress={() => dialog.close(time)} />
      <Button label="Cancel" variant="secondary" onPress={() => dialog.close(null)} />
    </DialogFrame>
  );
}

/** Stands in for the system dialogs that a browser lacks. */
export function PreviewDialog({ dialog }: { dialog: PendingDialog }): ReactElement {
  switch (dialog.kind) {
    case 'time':
      return <TimeDialog dialog={dialog} />;
    case 'confirmation':
      return (
        <DialogFrame title={dialog.request.title}>
          <Text>{dialog.request.message}</Text>
          <Button label={dialog.request.confirmLabel} onPress={() => dialog.close(true)} />
          <Button label={dialog.request.cancelLabel} variant="secondary" onPress={() => dialog.close(false)} />
        </DialogFrame>
      );
    case 'share':
      return (
        <DialogFrame title="Share sheet">
          <Text selectable>{dialog.text}</Text>
          <Button label="Close" onPress={dialog.close} />
        </DialogFrame>
      );
    case 'systemSettings':
      return (
        <DialogFrame title="System settings">
          <Text>On a phone, the app’s page in the system settings opens now.</Text>
          <Button label="Close" onPress={dialog.close} />
        </DialogFrame>
      );
  }
}
