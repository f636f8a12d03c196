import type { Clock } from '@tendnest/server/platform';

export { commandTime } from './command-time';

/** A clock that can be set. It stands still between settings unless it is `ticking`. */
export class MovableClock implements Clock {
  private setAt = Date.now();

  constructor(
    private reading: Date,
    readonly ticking = false
  ) {}

  now(): Date {
    return new Date(this.reading.getTime() + (this.ticking ? Date.now() - this.setAt : 0));
  }

  set(reading: Date): void {
    this.reading = reading;
    this.setAt = Date.now();
  }
}
