import type { ConfirmationRequest } from '@/services/dialogs';
import { useServices } from '@/services/services-context';
import { useExclusiveTask } from '@/ui/controls/use-exclusive-task';

/**
 * Returns a function that shows `requests` in turn and resolves to true if the user confirms them all. A call made
 * while a dialog is open, as by a double tap, resolves to false.
 */
export function useConfirmations(): (...requests: ConfirmationRequest[]) => Promise<boolean> {
  const { dialogs } = useServices();
  const runExclusiveTask = useExclusiveTask();

  return async function requestConfirmations(...requests) {
    const isConfirmed = await runExclusiveTask(async () => {
      for (const request of requests) {
        if (!(await dialogs.requestConfirmation(request))) {
          return false;
        }
      }
      return true;
    });
    return isConfirmed ?? false;
  };
}
