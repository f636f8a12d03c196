import { HOUR_MS } from '@tendnest/shared';
import type { MovableClock } from '../clock';

const LONGEST_STEP_MS = 2 * HOUR_MS;

/** Runs many stories on one clock, which moves on only when all of them are waiting. */
export class Timeline {
  private readonly sleepers = new Map<number, (() => void)[]>();
  private awake = 0;
  private allAsleep = (): void => {};
  private failure?: unknown;

  constructor(private readonly clock: MovableClock) {}

  get now(): number {
    return this.clock.now().getTime();
  }

  begin(story: () => Promise<unknown>): void {
    this.awake += 1;
    void story()
      .catch((error: unknown) => (this.failure ??= error))
      .then(() => this.fallAsleep());
  }

  /** A story waits in one place at a time. */
  async until(time: number): Promise<void> {
    if (time <= this.now) return;
    await new Promise<void>((wake) => {
      this.sleepers.set(time, [...(this.sleepers.get(time) ?? []), wake]);
      this.fallAsleep();
    });
  }

  pass(hours: number): Promise<void> {
    return this.until(this.now + hours * HOUR_MS);
  }

  /** Plays every story to its end. Stories wake right after `moveTo`, to race the servers' timers. */
  async play(moveTo: (time: number) => Promise<void>): Promise<void> {
    for (;;) {
      if (this.awake > 0) await new Promise<void>((resolve) => (this.allAsleep = resolve));
      if (this.failure) throw this.failure;
      if (this.sleepers.size === 0) return;
      const time = Math.min(this.now + LONGEST_STEP_MS, ...this.sleepers.keys());
      await moveTo(time);
      const due = this.sleepers.get(time) ?? [];
      this.sleepers.delete(time);
      this.awake += due.length;
      for (const wake of due) wake();
    }
  }

  private fallAsleep(): void {
    this.awake -= 1;
    if (this.awake === 0) this.allAsleep();
  }
}
