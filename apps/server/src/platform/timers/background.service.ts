import { Injectable, type BeforeApplicationShutdown } from '@nestjs/common';
import { Log } from '../log';

/** Work that no request waits for. Its failures are logged, and shutdown lets it finish. */
@Injectable()
export class BackgroundService implements BeforeApplicationShutdown {
  private readonly running = new Map<Promise<unknown>, string>();
  private readonly pauses = new Set<NodeJS.Timeout>();
  private readonly shutdown = new AbortController();
  readonly stopping: AbortSignal = this.shutdown.signal;

  constructor(private readonly log: Log) {}

  run(name: string, work: () => unknown): void {
    const task: Promise<unknown> = Promise.resolve()
      .then(work)
      .catch((error: unknown) => this.log.error('background work failed', error, { work: name }))
      .finally(() => this.running.delete(task));
    this.running.set(task, name);
  }

  /** Runs `work` after each pause of real time, never twice at once. */
  repeat(name: string, pauseMs: number, work: () => Promise<unknown>): void {
    if (this.stopping.aborted) return;
    const pause = setTimeout(() => {
      this.pauses.delete(pause);
      this.run(name, () => work().finally(() => this.repeat(name, pauseMs, work)));
    }, pauseMs).unref();
    this.pauses.add(pause);
  }

  get isIdle(): boolean {
    return this.running.size === 0;
  }

  /** Resolves once nothing is running but work with these names. */
  async settled(apartFrom: string[] = []): Promise<void> {
    for (;;) {
      const awaited = [...this.running].filter(([, name]) => !apartFrom.includes(name));
      if (awaited.length === 0) return;
      await Promise.all(awaited.map(([task]) => task));
    }
  }

  async beforeApplicationShutdown(): Promise<void> {
    this.shutdown.abort();
    // A waiting timer would keep the closed server in memory.
    this.pauses.forEach(clearTimeout);
    await this.settled();
  }
}
