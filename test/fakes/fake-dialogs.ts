import type { ConfirmationRequest, Dialogs } from '@/services/dialogs';

export class FakeDialogs implements Dialogs {
  /** The answers to the next confirmations, in order. When it is empty, the user confirms. */
  confirmationAnswers: boolean[] = [];
  /** The time that the user picks, or null to cancel the picker. */
  timeAnswer: string | null = null;
  readonly confirmationRequests: ConfirmationRequest[] = [];
  /** The initial time of each time picker that was opened. */
  readonly timeRequests: string[] = [];
  readonly sharedTexts: string[] = [];
  systemSettingsOpenCount = 0;

  async requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
    this.confirmationRequests.push(request);
    return this.confirmationAnswers.shift() ?? true;
  }

  async pickTime(initialTime: string): Promise<string | null> {
    this.timeRequests.push(initialTime);
    return this.timeAnswer;
  }

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }

  async openSystemSettings(): Promise<void> {
    this.systemSettingsOpenCount += 1;
  }
}
