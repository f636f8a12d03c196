import { Injectable, type BeforeApplicationShutdown } from '@nestjs/common';
import { Log } from '../log';

/** Work that no request waits for. Its failures are logged, and shutdown lets it finish. */
@Injectable()
export class BackgroundService implements BeforeApplicationShutdown {
  private readonly running = new Set<Promise<unknown>>();
  private readonly shutdown = new AbortController();
  readonly stopping: AbortSignal = this.shutdown.signal;

  constructor(private readonly log: Log) {}

  run(name: string, work: () => unknown): void {
    const task: Promise<unknown> = Promise.resolve()
      .then(work)
      .catch((error: unknown) => this.log.error('background work failed', error, { work: name }))
      .finally(() => this.running.delete(task));
    this.running.add(task);
  }

  /** Runs `work` after each pause of real time, never twice at once. */
  repeat(name: string, pauseMs: number, work: () => Promise<unknown>): void {
    setTimeout(() => {
      if (this.stopping.aborted) return;
      this.run(name, () => work().finally(() => this.repeat(name, pauseMs, work)));
    }, pauseMs).unref();
  }

  get isIdle(): boolean {
    return this.running.size === 0;
  }

  async settled(): Promise<void> {
    while (!this.isIdle) await Promise.all(this.running);
  }

  async beforeApplicationShutdown(): Promise<void> {
    this.shutdown.abort();
    await this.settled();
  }
}
