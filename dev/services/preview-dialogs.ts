import type { ConfirmationRequest, Dialogs } from '@/services/dialogs';
import { Emitter } from '@/services/emitter';

/** A system dialog that the preview draws itself. `close` removes the request and answers the caller. */
export type PendingDialog =
  | { kind: 'confirmation'; request: ConfirmationRequest; close(isConfirmed: boolean): void }
  | { kind: 'time'; initialTime: string; close(pickedTime: string | null): void }
  | { kind: 'share'; text: string; close(): void }
  | { kind: 'systemSettings'; close(): void };

/** `subscribe` and `getPendingDialog` are the arguments of `useSyncExternalStore`. */
export class PreviewDialogs implements Dialogs {
  private pendingDialogs: PendingDialog[] = [];
  private readonly changes = new Emitter();

  readonly subscribe = this.changes.subscribe;

  readonly getPendingDialog = (): PendingDialog | null => this.pendingDialogs[0] ?? null;

  requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
    return this.showDialog((close) => ({ kind: 'confirmation', request, close }));
  }

  pickTime(initialTime: string): Promise<string | null> {
    return this.showDialog((close) => ({ kind: 'time', initialTime, close }));
  }

  shareText(text: string): Promise<void> {
    return this.showDialog((close) => ({ kind: 'share', text, close }));
  }

  openSystemSettings(): Promise<void> {
    return this.showDialog((close) => ({ kind: 'systemSettings', close }));
  }

  private showDialog<Answer>(createDialog: (close: (answer: Answer) => void) => PendingDialog): Promise<Answer> {
    return new Promise((resolve) => {
      const dialog = createDialog((answer) => {
        this.pendingDialogs = this.pendingDialogs.filter((candidate) => candidate !== dialog);
        this.changes.emit();
        resolve(answer);
      });
      this.pendingDialogs.push(dialog);
      this.changes.emit();
    });
  }
}
