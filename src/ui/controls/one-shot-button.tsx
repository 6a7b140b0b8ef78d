import { type ComponentProps, type ReactElement, useRef } from 'react';

import { Button } from './button';
import { useDoubleTapGuard } from './use-double-tap-guard';

/**
 * A button that appears where another was just pressed. It calls `onPress` at most once for each mount. A press cannot
 * be undone, so its whole area is guarded, where `DoubleTapBlocker` covers only the point of the first tap.
 */
export function OneShotButton({ onPress, style, ...props }: ComponentProps<typeof Button>): ReactElement {
  const guardStyle = useDoubleTapGuard();
  const hasBeenPressedRef = useRef(false);

  function handlePress(): void {
    if (!hasBeenPressedRef.current) {
      hasBeenPressedRef.current = true;
      onPress();
    }
  }

  return <Button onPress={handlePress} style={[style, guardStyle]} {...props} />;
}
