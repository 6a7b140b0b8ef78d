import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';

import { DoubleTapWindow } from '../controls/double-tap-blocker';

interface ScreenModalProps {
  label: string;
  /** Called by Android's back button and VoiceOver's escape gesture. */
  onClose(): void;
  children: ReactNode;
}

/**
 * Covers the whole window while it is mounted. A native modal lies above every route, so it hides while a link or a
 * reminder has opened another screen.
 */
export function ScreenModal({ label, onClose, children }: ScreenModalProps): ReactElement {
  const isFocused = useIsFocused();
  return (
    <Modal
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <DoubleTapWindow collapsable={false} onAccessibilityEscape={onClose}>
        {children}
      </DoubleTapWindow>
    </Modal>
  );
}
