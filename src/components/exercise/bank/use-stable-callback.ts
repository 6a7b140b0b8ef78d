import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns a function that never changes and calls the `callback` of the latest render. */
export function useStableCallback<Arguments extends unknown[]>(
  callback: (...args: Arguments) => void,
): typeof callback {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...args) => callbackRef.current(...args), []);
}
