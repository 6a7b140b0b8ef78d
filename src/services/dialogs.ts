export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive: boolean;
}

export interface Dialogs {
  /** Resolves to false if the user cancels or dismisses the dialog. */
  requestConfirmation(request: ConfirmationRequest): Promise<boolean>;
  /** Opens the system share sheet with `text` only. */
  shareText(text: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSystemSettings(): Promise<void>;
}
