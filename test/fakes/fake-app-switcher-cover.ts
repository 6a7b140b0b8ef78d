import type { AppSwitcherCover } from '@/services/app-switcher-cover';

export class FakeAppSwitcherCover implements AppSwitcherCover {
  isEnabled = false;

  async enable(): Promise<void> {
    this.isEnabled = true;
  }

  async disable(): Promise<void> {
    this.isEnabled = false;
  }
}
