import { useRef } from 'react';

type Task = () => Promise<void>;

/** Returns a function that runs a task unless an earlier one is pending, so that a double tap opens one dialog. */
export function useExclusiveTask(): (task: Task) => Promise<void> {
  const isPendingRef = useRef(false);
  return async (task) => {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    try {
      await task();
    } finally {
      isPendingRef.current = false;
    }
  };
}
