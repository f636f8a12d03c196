import { Injectable, type BeforeApplicationShutdown } from '@nestjs/common';
import { SECOND_MS } from '@tendnest/shared';
import { fastify, type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';
import { Clock } from './clock';
import { DatabaseService } from './database/database.service';
import { DeadlinesService } from './timers/deadlines.service';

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
  private listener?: FastifyInstance;

  constructor(deadlines: DeadlinesService, clock: Clock, database: DatabaseService) {
    new Counter({
      name: 'tendnest_deadlock_retries_total',
      help: 'Transactions that the database rolled back to end a deadlock',
      registers: [this.registry],
      collect(): void {
        this.reset();
        this.inc(database.deadlocks);
      },
    });
    new Gauge({
      name: 'tendnest_deadline_lag_seconds',
      help: 'How long the oldest due deadline has been waiting',
      registers: [this.registry],
      async collect(): Promise<void> {
        const next = (await deadlines.next())?.getTime() ?? Infinity;
        this.set(Math.max(0, clock.now().getTime() - next) / SECOND_MS);
      },
    });
  }

  observeRequest(route: string, status: number, elapsedMs: number): void {
    if (this.listener) this.requests.observe({ route, status }, elapsedMs / SECOND_MS);
  }

  async listen(port: number, host: string): Promise<void> {
    collectDefaultMetrics({ register: this.registry });
    this.listener = fastify().get('/metrics', (_, reply) => {
      reply.type(this.registry.contentType);
      return this.registry.metrics();
    });
    await this.listener.listen({ port, host });
  }

  async beforeApplicationShutdown(): Promise<void> {
    await this.listener?.close();
  }
}
