import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

export function announceMessage(message: string): void {
  if (Platform.OS === 'ios') {
    // Without `queue`, the message and VoiceOver's reading of the pressed control cut each other off.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}

/** Has the screen reader speak `message` on mount and whenever it changes. */
export function useAnnouncement(message: string): void {
  useEffect(() => announceMessage(message), [message]);
}
