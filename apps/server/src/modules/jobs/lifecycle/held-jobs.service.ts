import { Injectable, type OnModuleInit } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { MINUTE_MS, minutesOf, shifted, type Interval, type PaymentChoice } from '@tendnest/shared';
import { Repository } from 'typeorm';
import { careItem, ChargesService } from '#modules/payments';
import { DatabaseService, EventsService, type Tx } from '#platform';
import { Job } from '../job.entity';
import { jobStatusChanged } from '../jobs.events';
import { JobsService, type NewJob } from '../jobs.service';
import { JobLifecycleService, type JobKey } from './job-lifecycle.service';

/** How long a client has to mend a hold that did not go through. */
const HOLD_WAIT_MS = 30 * MINUTE_MS;

/** Jobs whose cost is held before any caregiver hears of them: quick care and booking requests. */
@Injectable()
export class HeldJobsService implements OnModuleInit {
  constructor(
    @InjectRepository(Job) private readonly jobRepository: Repository<Job>,
    private readonly database: DatabaseService,
    private readonly events: EventsService,
    private readonly charges: ChargesService,
    private readonly jobs: JobsService,
    private readonly lifecycle: JobLifecycleService
  ) {}

  onModuleInit(): void {
    this.events.on(jobStatusChanged, async (tx, { job, from }) => {
      const isOver = job.status === 'closed' || job.status === 'expired';
      // Once it is filled, the hold belongs to the booking.
      if (isOver && from !== 'filled' && (job.urgent || job.direct)) {
        await this.charges.releaseOrder(tx, job.id);
      }
    });
  }

  create(tx: Tx, given: Omit<NewJob, 'status'>): Promise<Job> {
    const expiresAt = shifted(tx.now, HOLD_WAIT_MS);
    return this.jobs.create(tx, { ...given, status: 'awaiting_hold', expiresAt });
  }

  /** Commits an attempt to hold these sessions. `jobAuthorised` follows if it succeeds. */
  async hold(
    tx: Tx,
    { id, clientId, careType, timeZone, rate }: Job,
    sessions: (Interval & { reference: string })[],
    { cardId, expectedCost }: PaymentChoice
  ): Promise<void> {
    await this.charges.open(
      tx,
      { orderId: id, payerId: clientId, payeeId: null, careType, timeZone },
      sessions.map((session) => ({ ...session, items: [careItem(rate, minutesOf(session))] }))
    );
    await this.charges.attempt(tx, id, { cardId, expectedCost });
  }

  retryHold(key: JobKey, choice: PaymentChoice): Promise<void> {
    return this.database.transaction(async (tx) => {
      const { id, status } = await this.lifecycle.lock(tx, key);
      if (status !== 'awaiting_hold') return;
      await tx.manager.update(Job, id, { expiresAt: shifted(tx.now, HOLD_WAIT_MS) });
      await this.charges.attempt(tx, id, choice);
    });
  }

  /** Gives the provider a few seconds to answer. */
  async awaitHold(clientId: string, id: string): Promise<void> {
    if (await this.jobRepository.existsBy({ id, clientId, status: 'awaiting_hold' })) {
      await this.charges.awaitOutcome(id);
    }
  }
}
