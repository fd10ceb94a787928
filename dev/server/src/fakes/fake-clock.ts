import type { Clock } from '@potluck/server/infrastructure/clock';

type Duration = Partial<Record<'days' | 'hours' | 'minutes' | 'seconds', number>>;

export function convertToMilliseconds({
  days = 0,
  hours = 0,
  minutes = 0,
  seconds = 0,
}: Duration): number {
  return (((days * 24 + hours) * 60 + minutes) * 60 + seconds) * 1000;
}

/** Its time changes only through `setTime` and `advanceTime`. */
export class FakeClock implements Clock {
  private now: Date;

  constructor(now: Date | string) {
    this.now = new Date(now);
  }

  getNow(): Date {
    return this.now;
  }

  setTime(now: Date | string): void {
    this.now = new Date(now);
  }

  advanceTime(duration: Duration): void {
    this.now = new Date(this.now.getTime() + convertToMilliseconds(duration));
  }
}
