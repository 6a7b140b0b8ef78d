import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import {
  type GestureResponderEvent,
  type PressableProps,
  StyleSheet,
  View,
  type ViewProps,
  type ViewStyle,
} from 'react-native';

import { DOUBLE_TAP_INTERVAL_MS } from './use-double-tap-guard';

/** The largest distance, on each axis, between the two halves of a double tap. */
const DOUBLE_TAP_TOLERANCE = 22;

type TouchPosition = Pick<ViewStyle, 'left' | 'top'>;

interface BlockerActions {
  recordTouchPosition(position: TouchPosition): void;
  blockSecondTap(): void;
}

const BlockedPositionContext = createContext<TouchPosition | undefined>(undefined);
const BlockerActionsContext = createContext<BlockerActions | undefined>(undefined);

/** Tracks touches in one native window, and covers the blocked point. A modal is a separate window. */
export function DoubleTapWindow({ children, ...props }: ViewProps): ReactElement {
  const actions = useContext(BlockerActionsContext);
  const blockedPosition = useContext(BlockedPositionContext);

  /** Returns false, which leaves the touch to its target. */
  function handleTouchStart({ nativeEvent }: GestureResponderEvent): boolean {
    actions?.recordTouchPosition({ left: nativeEvent.pageX, top: nativeEvent.pageY });
    return false;
  }

  return (
    <View onStartShouldSetResponderCapture={handleTouchStart} style={styles.window} {...props}>
      {children}
      {blockedPosition && <View collapsable={false} style={[styles.overlay, blockedPosition]} />}
    </View>
  );
}

/** Briefly covers the point of each press, so that a double tap cannot also press what replaces the control. */
export function DoubleTapBlocker({ children }: { children: ReactNode }): ReactElement {
  const touchPositionRef = useRef<TouchPosition>(undefined);
  const [blockedPosition, setBlockedPosition] = useState<TouchPosition>();
  const actions = useMemo<BlockerActions>(
    () => ({
      recordTouchPosition(position) {
        touchPositionRef.current = position;
      },
      blockSecondTap: () => setBlockedPosition(touchPositionRef.current),
    }),
    [],
  );

  useEffect(() => {
    const timer = blockedPosition && setTimeout(() => setBlockedPosition(undefined), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [blockedPosition]);

  return (
    <BlockerActionsContext value={actions}>
      <BlockedPositionContext value={blockedPosition}>
        <DoubleTapWindow>{children}</DoubleTapWindow>
      </BlockedPositionContext>
    </BlockerActionsContext>
  );
}

/** Returns a press handler that calls `onPress` and blocks a second tap at the same point. */
export function useSingleTapHandler(onPress: PressableProps['onPress']): (event: GestureResponderEvent) => void {
  const actions = useContext(BlockerActionsContext);
  return (event) => {
    actions?.blockSecondTap();
    onPress?.(event);
  };
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  overlay: {
    position: 'absolute',
    width: 2 * DOUBLE_TAP_TOLERANCE,
    height: 2 * DOUBLE_TAP_TOLERANCE,
    margin: -DOUBLE_TAP_TOLERANCE,
  },
});
