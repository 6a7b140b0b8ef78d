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
  type NativeTouchEvent,
  type PressableProps,
  StyleSheet,
  View,
  type ViewProps,
} from 'react-native';

import { DOUBLE_TAP_INTERVAL_MS } from './use-double-tap-guard';

/** The largest distance, on each axis, between the two halves of a double tap. */
const DOUBLE_TAP_TOLERANCE = 22;

type TouchStart = Pick<NativeTouchEvent, 'pageX' | 'pageY' | 'timestamp'>;

interface BlockerActions {
  /** Records the touch. Returns true, which takes it from its target, if it is the second half of a double tap. */
  handleTouchStart(event: GestureResponderEvent): boolean;
  blockSecondTap(): void;
}

const CoveredTouchContext = createContext<TouchStart | undefined>(undefined);
const BlockerActionsContext = createContext<BlockerActions | undefined>(undefined);

function isDoubleTap(firstTouch: TouchStart, secondTouch: TouchStart): boolean {
  return (
    secondTouch.timestamp - firstTouch.timestamp < DOUBLE_TAP_INTERVAL_MS &&
    Math.abs(secondTouch.pageX - firstTouch.pageX) < DOUBLE_TAP_TOLERANCE &&
    Math.abs(secondTouch.pageY - firstTouch.pageY) < DOUBLE_TAP_TOLERANCE
  );
}

/** Filters the touches of one native window. A modal is a separate window. */
export function DoubleTapWindow({ children, ...props }: ViewProps): ReactElement {
  const actions = useContext(BlockerActionsContext);
  const coveredTouch = useContext(CoveredTouchContext);
  return (
    <View
      onStartShouldSetResponderCapture={actions?.handleTouchStart}
      // A browser would otherwise send a click to the target of the captured touch.
      onResponderRelease={(event) => event.preventDefault()}
      style={styles.window}
      {...props}
    >
      {children}
      {/* Stays mounted with no size, because a touch that starts on it could not otherwise be released. */}
      <View
        collapsable={false}
        style={coveredTouch && [styles.overlay, { left: coveredTouch.pageX, top: coveredTouch.pageY }]}
      />
    </View>
  );
}

/**
 * Keeps a double tap from also pressing what replaces a control. Touches are compared by timestamp, because a slow
 * render delays their delivery. Text fields and switches ignore the responder system, so an overlay also covers the
 * point of each press for `DOUBLE_TAP_INTERVAL_MS`.
 */
export function DoubleTapBlocker({ children }: { children: ReactNode }): ReactElement {
  const latestTouchRef = useRef<TouchStart>(undefined);
  const pressTouchRef = useRef<TouchStart>(undefined);
  const [coveredTouch, setCoveredTouch] = useState<TouchStart>();
  const actions = useMemo<BlockerActions>(
    () => ({
      handleTouchStart({ nativeEvent: { pageX, pageY, timestamp } }) {
        latestTouchRef.current = { pageX, pageY, timestamp };
        return pressTouchRef.current !== undefined && isDoubleTap(pressTouchRef.current, latestTouchRef.current);
      },
      blockSecondTap() {
        pressTouchRef.current = latestTouchRef.current;
        setCoveredTouch(latestTouchRef.current);
      },
    }),
    [],
  );

  useEffect(() => {
    const timer = coveredTouch && setTimeout(() => setCoveredTouch(undefined), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [coveredTouch]);

  return (
    <BlockerActionsContext value={actions}>
      <CoveredTouchContext value={coveredTouch}>
        <DoubleTapWindow>{children}</DoubleTapWindow>
      </CoveredTouchContext>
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
