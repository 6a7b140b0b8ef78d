import { useRef } from 'react';

/**
 * Returns a function that runs `task` and resolves to its result. While an earlier task is pending, as after a double
 * tap, it runs nothing and resolves to undefined.
 */
export function useExclusiveTask(): <Result>(task: () => Promise<Result>) => Promise<Result | undefined> {
  const isPendingRef = useRef(false);
  return async function runExclusiveTask(task) {
    if (isPendingRef.current) {
      return undefined;
    }
    isPendingRef.current = true;
    try {
      return await task();
    } finally {
      isPendingRef.current = false;
    }
  };
}
