import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

/** A haptic only repeats what the screen shows, so a device that cannot play it loses nothing. */
function ignoreFailure(): void {}

export function playSelectionHaptic(): void {
  selectionAsync().catch(ignoreFailure);
}

export function playResultHaptic(isSuccess: boolean): void {
  notificationAsync(isSuccess ? NotificationFeedbackType.Success : NotificationFeedbackType.Error).catch(ignoreFailure);
}
