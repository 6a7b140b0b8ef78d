/** Hides the app's content in the snapshot that the system app switcher shows. */
export interface AppSwitcherCover {
  enable(): Promise<void>;
  disable(): Promise<void>;
}
