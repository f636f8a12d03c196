import { setTimeout as pause } from 'node:timers/promises';
import { Injectable, type BeforeApplicationShutdown } from '@nestjs/common';
import { SECOND_MS } from '@tendnest/shared';
import { fastify, type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';
import { Clock } from './clock';
import { DatabaseService } from './database/database.service';
import { DeadlinesService } from './timers/deadlines.service';

const DATABASE_WAIT_MS = 2 * SECOND_MS;

/** Prometheus metrics, on a port of their own so that they never reach the public. */
@Injectable()
export class MetricsService implements BeforeApplicationShutdown {
  private readonly registry = new Registry();
  private readonly requests = new Histogram({
    name: 'tendnest_request_duration_seconds',
    help: 'Time to answer an HTTP request',
    labelNames: ['route', 'status'],
    registers: [this.registry],
  });
  private readonly databaseUp = new Gauge({
    name: 'tendnest_database_up',
    help: 'Whether the database answered this scrape',
    registers: [this.registry],
  });
  private readonly deadlineLag = new Gauge({
    name: 'tendnest_deadline_lag_seconds',
    help: 'How long the oldest due deadline has been waiting',
    registers: [this.registry],
  });
  private listener?: FastifyInstance;

  constructor(
    private readonly deadlines: DeadlinesService,
    private readonly clock: Clock,
    database: DatabaseService
  ) {
    new Counter({
      name: 'tendnest_deadlock_retries_total',
      help: 'Transactions that the database rolled back to end a deadlock',
      registers: [this.registry],
      collect(): void {
        this.reset();
        this.inc(database.deadlocks);
      },
    });
  }

  observeRequest(route: string, status: number, elapsedMs: number): void {
    if (this.listener) this.requests.observe({ route, status }, elapsedMs / SECOND_MS);
  }

  async listen(port: number, host: string): Promise<void> {
    collectDefaultMetrics({ register: this.registry });
    this.listener = fastify({ forceCloseConnections: true }).get('/metrics', async (_, reply) => {
      await this.readDatabase();
      reply.type(this.registry.contentType);
      return this.registry.metrics();
    });
    await this.listener.listen({ port, host });
  }

  async beforeApplicationShutdown(): Promise<void> {
    await this.listener?.close();
  }

  /** Metrics matter most in an outage, so a database that fails or stalls must not stop them. */
  private async readDatabase(): Promise<void> {
    const next = await Promise.race([
      this.deadlines.next().catch(() => 'unknown' as const),
      pause(DATABASE_WAIT_MS, 'unknown' as const, { ref: false }),
    ]);
    this.databaseUp.set(Number(next !== 'unknown'));
    if (next === 'unknown') return this.deadlineLag.remove({});
    const lagMs = this.clock.now().getTime() - (next?.getTime() ?? Infinity);
    this.deadlineLag.set(Math.max(0, lagMs) / SECOND_MS);
  }
}
