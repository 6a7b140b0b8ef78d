import { type ReactElement, useSyncExternalStore } from 'react';

import type { PreviewServices } from '../services/preview-services';
import { PreviewDialog } from './preview-dialog';

export function PreviewOverlay({ services: { dialogs } }: { services: PreviewServices }): ReactElement | null {
  const dialog = useSyncExternalStore(dialogs.subscribe, dialogs.getPendingDialog);
  return dialog && <PreviewDialog dialog={dialog} />;
}
