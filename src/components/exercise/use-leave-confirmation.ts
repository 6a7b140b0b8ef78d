import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import type { ConfirmationRequest } from '@/services/dialogs';
import { useServices } from '@/services/services-context';
import { useExclusiveTask } from '@/ui/use-exclusive-task';

/** While `isEnabled`, shows `request` before the route is removed by a button, Android's back or the iOS swipe. */
export function useLeaveConfirmation(isEnabled: boolean, request: ConfirmationRequest): void {
  const { dialogs } = useServices();
  const navigation = useNavigation();
  const runExclusively = useExclusiveTask();

  usePreventRemove(isEnabled, ({ data }) =>
    runExclusively(async () => {
      if (await dialogs.requestConfirmation(request)) {
        navigation.dispatch(data.action);
      }
    }),
  );
}
