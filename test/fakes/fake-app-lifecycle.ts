import type { AppLifecycle, AppVisibility } from '@/services/app-lifecycle';
import { Emitter, type Unsubscribe } from '@/services/emitter';

export class FakeAppLifecycle implements AppLifecycle {
  private readonly changes = new Emitter<AppVisibility>();

  subscribeToVisibility(listener: (visibility: AppVisibility) => void): Unsubscribe {
    return this.changes.subscribe(listener);
  }

  setVisibility(visibility: AppVisibility): void {
    this.changes.emit(visibility);
  }
}
