import { useRef } from 'react';

import type { ConfirmationRequest } from '@/services/dialogs';
import { useServices } from '@/services/services-context';

/**
 * Returns a function that shows `requests` in turn and resolves to true if the user confirms them all. A call made
 * while a dialog is open, as by a double tap, resolves to false.
 */
export function useConfirmations(): (...requests: ConfirmationRequest[]) => Promise<boolean> {
  const { dialogs } = useServices();
  const isConfirmingRef = useRef(false);

  return async function requestConfirmations(...requests) {
    if (isConfirmingRef.current) {
      return false;
    }
    isConfirmingRef.current = true;
    let isConfirmed = true;
    for (const request of requests) {
      isConfirmed &&= await dialogs.requestConfirmation(request);
    }
    isConfirmingRef.current = false;
    return isConfirmed;
  };
}
