import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import type { ConfirmationRequest } from '@/services/dialogs';

import { useConfirmations } from '../dialogs/use-confirmations';

/** While `isEnabled`, shows `request` before the route is removed by a button, Android's back or the iOS swipe. */
export function useLeaveConfirmation(isEnabled: boolean, request: ConfirmationRequest): void {
  const navigation = useNavigation();
  const requestConfirmations = useConfirmations();
  usePreventRemove(isEnabled, async ({ data }) => {
    if (await requestConfirmations(request)) {
      navigation.dispatch(data.action);
    }
  });
}
