import { Alert, Linking, Share } from 'react-native';

import type { ConfirmationRequest, Dialogs } from '@/services/dialogs';

function requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
  const { title, message, confirmLabel, cancelLabel, isDestructive } = request;
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        { text: confirmLabel, style: isDestructive ? 'destructive' : 'default', onPress: () => resolve(true) },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

export const systemDialogs: Dialogs = {
  requestConfirmation,
  shareText: async (text) => {
    await Share.share({ message: text });
  },
  openSystemSettings: () => Linking.openSettings(),
};
