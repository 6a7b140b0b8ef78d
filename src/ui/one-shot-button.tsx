import { type ComponentProps, type ReactElement, useEffect, useRef } from 'react';

import { Button } from './button';

const DOUBLE_TAP_INTERVAL_MS = 350;

/**
 * A button that appears where another was just pressed. It ignores the second half of that double tap, and calls
 * `onPress` at most once for each mount.
 */
export function OneShotButton({ onPress, ...props }: ComponentProps<typeof Button>): ReactElement {
  const isEnabledRef = useRef(false);

  useEffect(() => {
    const timer = setTimeout(() => {
      isEnabledRef.current = true;
    }, DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  function handlePress(): void {
    if (isEnabledRef.current) {
      isEnabledRef.current = false;
      onPress();
    }
  }

  return <Button onPress={handlePress} {...props} />;
}
