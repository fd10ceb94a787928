import type { Clock } from '@potluck/server/infrastructure/clock';

/** Stands still until a test moves it. */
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

  advanceTime({ days = 0, hours = 0, minutes = 0, seconds = 0 }): void {
    const totalSeconds = ((days * 24 + hours) * 60 + minutes) * 60 + seconds;
    this.now = new Date(this.now.getTime() + totalSeconds * 1000);
  }
}
