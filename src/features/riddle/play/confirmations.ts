import type { ConfirmationRequest } from '@/services/dialogs';

export const RESTORE_CONFIRMATION: ConfirmationRequest = {
  title: 'Restore the files?',
  message: 'Everything goes back to how it started. It costs nothing, but the moves you have made still count.',
  confirmLabel: 'Restore',
  cancelLabel: 'Cancel',
  isDestructive: false,
};

export function createHintConfirmation(usedHintCount: number): ConfirmationRequest {
  const isFirstHint = usedHintCount === 0;
  return {
    title: isFirstHint ? 'Take a hint?' : 'Take the last hint?',
    message: `It gives you ${isFirstHint ? 'the idea' : 'the command'}, and costs one move.`,
    confirmLabel: 'Show hint',
    cancelLabel: 'Not yet',
    isDestructive: false,
  };
}

export function createGiveUpConfirmation(isScored: boolean): ConfirmationRequest {
  return {
    title: 'Give up?',
    message: isScored
      ? 'You will see the solution, and this riddle goes on your record as unsolved.'
      : 'You will see the solution. This play is unscored, so your record stays as it is.',
    confirmLabel: 'Show solution',
    cancelLabel: 'Keep trying',
    isDestructive: isScored,
  };
}
