import pg from 'pg';

/** PostgreSQL cancels a slow query at the timeout, and is given this much longer to say so. */
const PATIENCE = 1.2;

/**
 * A kind of `pg` client that hangs up when a query gets no answer. The driver's `query_timeout`
 * only rejects the query, so TypeORM would hand the dead connection back to the pool.
 */
export function watchedClientClass(timeoutMs: number): typeof pg.Client {
  if (timeoutMs === 0) return pg.Client;
  const lastAnswers = new Map<pg.Client, number>();

  // A failover silences all connections at once; finding each out in turn would take minutes.
  function hangUpOnSilent(since: number): void {
    for (const [{ connection }, answeredAt] of lastAnswers) {
      if (answeredAt <= since)
        connection.stream.destroy(new Error('Connection terminated after giving no answer'));
    }
  }

  return class WatchedClient extends pg.Client {
    private wait?: NodeJS.Timeout;

    constructor(config?: string | pg.ClientConfig) {
      super(config);
      this.on('connect', () => this.answered()).on('drain', () => this.answered());
      this.on('end', () => {
        clearTimeout(this.wait);
        lastAnswers.delete(this);
      });
    }

    override query(...request: unknown[]): never {
      this.wait ??= setTimeout(hangUpOnSilent, timeoutMs * PATIENCE, performance.now()).unref();
      return Reflect.apply(super.query, this, request) as never;
    }

    private answered(): void {
      clearTimeout(this.wait);
      this.wait = undefined;
      lastAnswers.set(this, performance.now());
    }
  };
}
