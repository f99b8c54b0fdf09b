import type { Clock } from '@tonelle/server/clock';
import type { Duration } from 'date-fns';
import { milliseconds } from 'date-fns/milliseconds';

/** Follows the system clock from whatever time it was last set to. */
export class SettableClock implements Clock {
  private offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  setTime(time: Date): void {
    this.offsetMs = time.getTime() - Date.now();
  }

  advanceTime(duration: Duration): void {
    this.offsetMs += milliseconds(duration);
  }
}
