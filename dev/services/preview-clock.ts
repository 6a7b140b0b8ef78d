import { FakeClock } from '@test/fakes/fake-clock';

/** A clock that keeps running from the time to which it was last set. */
export class PreviewClock extends FakeClock {
  private lastSetAt = Date.now();

  constructor() {
    super(Date.now());
  }

  override getTime(): number {
    return super.getTime() + Date.now() - this.lastSetAt;
  }

  override setTime(time: number): void {
    this.lastSetAt = Date.now();
    super.setTime(time);
  }
}
