import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import type { ConfirmationRequest } from '@/services/dialogs';
import { useServices } from '@/services/services-context';

/** While `isEnabled`, shows `request` before the route is removed by a button, Android's back or the iOS swipe. */
export function useLeaveConfirmation(isEnabled: boolean, request: ConfirmationRequest): void {
  const { dialogs } = useServices();
  const navigation = useNavigation();
  const isDialogOpenRef = useRef(false);

  usePreventRemove(isEnabled, async ({ data }) => {
    if (isDialogOpenRef.current) {
      return;
    }
    isDialogOpenRef.current = true;
    const isConfirmed = await dialogs.requestConfirmation(request);
    isDialogOpenRef.current = false;
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });
}
