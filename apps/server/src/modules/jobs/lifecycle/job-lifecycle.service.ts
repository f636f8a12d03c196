import { Injectable } from '@nestjs/common';
import { jobUpdateEvent, type JobStatus } from '@tendnest/shared';
import { BlocksService } from '#modules/accounts';
import { NotificationsService } from '#modules/notifications';
import { lockPayer } from '#modules/payments';
import { EventsService, RealtimeService, Refusal, type Tx } from '#platform';
import { Application } from '../applications/application.entity';
import { jobStatusChanged } from '../jobs.events';
import { lastSession } from '../timetable/recurrence.rules';
import { jobNotice, type JobOutcome } from './job-notices';
import { Job } from '../job.entity';
import { JOB_MOVES } from './transitions.rules';

export type JobKey = Partial<Pick<Job, 'clientId' | 'urgent' | 'direct'>> & { id: string };

/** When a job has no session left to start; null if it always will have. */
export function lastStartOf(job: Job): Date | null {
  return lastSession(job)?.start ?? null;
}

/** A deadline counts from its instant, whether or not the sweep has reached it. */
export function isOpen({ status, expiresAt }: Job, now: Date): boolean {
  return status === 'open' && (expiresAt === null || expiresAt > now);
}

export function assertOpen(job: Job, now: Date): void {
  if (isOpen(job, now)) return;
  throw job.status === 'filled'
    ? Refusal.conflict('job_filled', 'This job has been filled.')
    : Refusal.conflict('job_not_open', 'This job is no longer open.');
}

/** Every change to a job, or to an application to it, is made under its client's payer lock. */
@Injectable()
export class JobLifecycleService {
  constructor(
    private readonly blocks: BlocksService,
    private readonly events: EventsService,
    private readonly realtime: RealtimeService,
    private readonly notifications: NotificationsService
  ) {}

  async lock(tx: Tx, where: JobKey): Promise<Job> {
    const found = await tx.manager.findOne(Job, { where, select: { clientId: true } });
    if (!found) throw Refusal.notFound('job');
    await lockPayer(tx, found.clientId);
    return tx.manager.findOneByOrFail(Job, where);
  }

  /** Locks a job on which its client and this caregiver are about to start something. */
  async lockForPair(tx: Tx, where: JobKey, caregiverId: string): Promise<Job> {
    const job = await this.lock(tx, where);
    if (await this.blocks.canDeal(tx, job.clientId, caregiverId)) return job;
    throw Refusal.notFound(where.clientId ? 'caregiver' : 'job');
  }

  async move(tx: Tx, job: Job, status: JobStatus, changes: Partial<Job> = {}): Promise<void> {
    const from = job.status;
    if (!JOB_MOVES[from].includes(status)) {
      throw new Error(`A job cannot go from ${from} to ${status}`);
    }
    const expiresAt = status === 'open' ? lastStartOf(job) : null;
    const change = { status, expiresAt, bookingId: null, hireConfirmed: false, ...changes };
    await tx.manager.update(Job, job.id, change);
    Object.assign(job, change);
    await this.events.emit(tx, jobStatusChanged, { job, from });
    await this.announce(tx, job);
  }

  /** Makes the open screens of the client and of every applicant load the job again. */
  async announce(tx: Tx, job: Job): Promise<void> {
    const applicants = await tx.entities(Application, { jobId: job.id });
    const watchers = [job.clientId, ...applicants.map(({ caregiverId }) => caregiverId)];
    this.realtime.send(tx, watchers, jobUpdateEvent, { jobId: job.id });
  }

  /** Notifies those who applied or were invited and still wait, and stops asking for answers. */
  async tellWaiting(tx: Tx, job: Job, news: JobOutcome): Promise<void> {
    const waiting = await tx.entities(Application, {
      jobId: job.id,
      status: ['invited', 'applied'],
    });
    await this.notifications.withdraw(
      tx,
      waiting.map(({ id }) => id)
    );
    await this.notifications.send(
      tx,
      waiting.map(({ caregiverId }) => caregiverId),
      { ...jobNotice(news, job.title), subject: { type: 'applications' }, aboutId: job.clientId }
    );
  }
}
