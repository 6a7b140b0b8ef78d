import dayjs from 'dayjs';

import type { Clock } from '@/services/clock';
import { Emitter, type Unsubscribe } from '@/services/emitter';

/** A Saturday morning in the local time zone. */
const DEFAULT_TIME = dayjs('2027-01-09 09:41').valueOf();

/** A clock that moves only when it is set. */
export class FakeClock implements Clock {
  private readonly changes = new Emitter();

  constructor(private time = DEFAULT_TIME) {}

  getTime(): number {
    return this.time;
  }

  subscribeToChanges(listener: () => void): Unsubscribe {
    return this.changes.subscribe(listener);
  }

  setTime(time: number): void {
    this.time = time;
    this.changes.emit();
  }

  advanceDays(dayCount: number): void {
    this.setTime(dayjs(this.getTime()).add(dayCount, 'day').valueOf());
  }
}
