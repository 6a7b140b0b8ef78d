import { type ReactElement, useEffect, useState, useSyncExternalStore } from 'react';

import type { PreviewServices } from '../services/preview-services';
import { PreviewControls } from './preview-controls';
import { PreviewDialog } from './preview-dialog';

const CONTROLS_KEY = 'F2';

export function PreviewOverlay({ services }: { services: PreviewServices }): ReactElement | null {
  const dialog = useSyncExternalStore(services.dialogs.subscribe, services.dialogs.getPendingDialog);
  const [areControlsOpen, setAreControlsOpen] = useState(false);

  useEffect(() => {
    const handleKeyDown = ({ key }: KeyboardEvent): void => {
      if (key === CONTROLS_KEY) {
        setAreControlsOpen((areOpen) => !areOpen);
      }
    };
    window.addEventListener('keydown', handleKeyDown, { capture: true });
    return () => window.removeEventListener('keydown', handleKeyDown, { capture: true });
  }, []);

  if (areControlsOpen) {
    return <PreviewControls services={services} onClose={() => setAreControlsOpen(false)} />;
  }
  return dialog && <PreviewDialog dialog={dialog} />;
}
