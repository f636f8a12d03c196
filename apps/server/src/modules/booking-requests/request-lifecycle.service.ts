import { Injectable, type OnModuleInit } from '@nestjs/common';
import { jobUpdateEvent } from '@tendnest/shared';
import sql, { type Sql } from 'sql-template-tag';
import {
  accountAnonymising,
  accountClosing,
  BlocksService,
  memberSuspended,
  personBlocked,
} from '#modules/accounts';
import {
  contactOpened,
  isOpenRequest,
  JobLifecycleService,
  jobStatusChanged,
  type Job,
} from '#modules/jobs';
import { NotificationsService } from '#modules/notifications';
import { jobAuthorised } from '#modules/payments';
import { DeadlinesService, EventsService, RealtimeService, type Tx } from '#platform';
import { BookingRequest } from './booking-request.entity';
import { RequestNoticesService } from './request-notices.service';
import { answerBy } from './request.rules';

/** Sends a request once its hold is in place, and follows it to whichever end it comes to. */
@Injectable()
export class RequestLifecycleService implements OnModuleInit {
  constructor(
    private readonly events: EventsService,
    private readonly deadlines: DeadlinesService,
    private readonly realtime: RealtimeService,
    private readonly blocks: BlocksService,
    private readonly notifications: NotificationsService,
    private readonly jobLifecycle: JobLifecycleService,
    private readonly notices: RequestNoticesService
  ) {}

  onModuleInit(): void {
    this.events.on(jobAuthorised, async (tx, { jobId }) => {
      const job = await this.jobLifecycle.lock(tx, { id: jobId });
      if (job.direct && job.status === 'awaiting_hold') await this.send(tx, job);
    });
    this.events.on(jobStatusChanged, async (tx, { job, from }) => {
      if (job.direct && from) await this.follow(tx, job, from);
    });
    for (const leaving of [memberSuspended, accountClosing]) {
      this.events.on(leaving, (tx, { userId }) => this.lapse(tx, sql`r.caregiver_id = ${userId}`));
    }
    this.events.on(personBlocked, (tx, { clientId, caregiverId }) =>
      this.lapse(tx, sql`r.caregiver_id = ${caregiverId} AND j.client_id = ${clientId}`)
    );
    this.events.on(accountAnonymising, (tx, { userId }) =>
      tx.manager.update(BookingRequest, { caregiverId: userId }, { note: '' })
    );
  }

  private async send(tx: Tx, job: Job): Promise<void> {
    const request = await tx.manager.findOneByOrFail(BookingRequest, { id: job.id });
    const pair = { clientId: job.clientId, caregiverId: request.caregiverId };
    const expiresAt = answerBy(job, request, tx.now);
    if (expiresAt <= tx.now || !(await this.blocks.canDeal(tx, pair.clientId, pair.caregiverId))) {
      return this.jobLifecycle.move(tx, job, 'expired');
    }
    await tx.manager.update(BookingRequest, job.id, { sent: true });
    await this.events.emit(tx, contactOpened, pair);
    await this.jobLifecycle.move(tx, job, 'requested', { expiresAt });
  }

  private async follow(tx: Tx, job: Job, from: Job['status']): Promise<void> {
    const request = await tx.manager.findOneByOrFail(BookingRequest, { id: job.id });
    if (request.sent)
      this.realtime.send(tx, [request.caregiverId], jobUpdateEvent, { jobId: job.id });
    // Once it is filled, the booking tells both sides.
    if (from === 'filled') return;
    if (job.status === 'filled') await this.notifications.withdraw(tx, [job.id]);
    else if (job.status === 'requested') await this.notices.sent(tx, job, request);
    else if (job.status === 'expired') await this.notices.lapsed(tx, job, request);
    else if (request.declined) await this.notices.declined(tx, job, request);
    else if (request.sent) await this.notices.withdrawn(tx, job, request);
  }

  /** Left to the jobs' own deadline, which can take each client's lock in the proper order. */
  private async lapse(tx: Tx, which: Sql): Promise<void> {
    await tx.rows(sql`
      UPDATE jobs j SET expires_at = ${tx.now} FROM booking_requests r
      WHERE r.id = j.id AND ${isOpenRequest} AND ${which}`);
    tx.afterCommit(() => this.deadlines.wake());
  }
}
