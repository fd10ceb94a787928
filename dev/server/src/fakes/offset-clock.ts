import type { Clock } from '@potluck/server/infrastructure/clock';

/** Runs at the speed of the system clock, `offsetMs` ahead of it. */
export class OffsetClock implements Clock {
  offsetMs = 0;

  getNow(): Date {
    return new Date(Date.now() + this.offsetMs);
  }
}
