import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns a function that never changes and calls the `callback` of the latest render. */
export function useStableCallback<Argument>(callback: (argument: Argument) => void): (argument: Argument) => void {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((argument) => callbackRef.current(argument), []);
}
