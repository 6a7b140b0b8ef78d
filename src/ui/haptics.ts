import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

export function playSelectionHaptic(): void {
  void selectionAsync();
}

export function playResultHaptic(isSuccess: boolean): void {
  void notificationAsync(isSuccess ? NotificationFeedbackType.Success : NotificationFeedbackType.Error);
}
