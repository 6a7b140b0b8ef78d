import { createContext, type ReactElement, type ReactNode, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DOUBLE_TAP_INTERVAL_MS } from './use-double-tap-guard';

const SetIsBlockingContext = createContext<((isBlocking: boolean) => void) | null>(null);

/** Can briefly cover `children` with a transparent view that receives their touches. */
export function TouchBlocker({ children }: { children: ReactNode }): ReactElement {
  const [isBlocking, setIsBlocking] = useState(false);

  useEffect(() => {
    const timer = isBlocking ? setTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS) : undefined;
    return () => clearTimeout(timer);
  }, [isBlocking]);

  return (
    <SetIsBlockingContext value={setIsBlocking}>
      {children}
      {isBlocking && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </SetIsBlockingContext>
  );
}

/** Keeps the second half of a double tap from reaching the controls that the calling component covered. */
export function useTouchBlockOnUnmount(): void {
  const setIsBlocking = useContext(SetIsBlockingContext);
  useEffect(() => () => setIsBlocking?.(true), [setIsBlocking]);
}
