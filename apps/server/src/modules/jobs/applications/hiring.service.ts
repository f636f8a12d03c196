import { Injectable } from '@nestjs/common';
import { MINUTE_MS, shifted } from '@tendnest/shared';
import { BlocksService, MembersService } from '#modules/accounts';
import { lockCalendar } from '#modules/availability';
import { EventsService, newId, Refusal, type Tx } from '#platform';
import { Application } from './application.entity';
import { contactOpened } from '../jobs.events';
import { Job } from '../job.entity';
import { assertOpen, JobLifecycleService, lastStartOf } from '../lifecycle/job-lifecycle.service';
import { assertApplicationCanMove } from '../lifecycle/transitions.rules';

/** How a job follows its booking. */
@Injectable()
export class HiringService {
  constructor(
    private readonly blocks: BlocksService,
    private readonly members: MembersService,
    private readonly events: EventsService,
    private readonly lifecycle: JobLifecycleService
  ) {}

  /** Fills a job with an applicant. A repeat returns the job with its earlier `bookingId`. */
  async take(
    tx: Tx,
    choice: { applicationId: string; clientId: string; bookingId: string }
  ): Promise<{ job: Job; caregiverId: string; rate: number }> {
    const { applicationId: id, clientId, bookingId } = choice;
    const found = await tx.manager.findOneBy(Application, { id });
    if (!found) throw Refusal.notFound('job');
    const { jobId, caregiverId } = found;
    await lockCalendar(tx, caregiverId);
    const job = await this.lifecycle.lockForPair(tx, { id: jobId, clientId }, caregiverId);
    const { status, rate } = await tx.manager.findOneByOrFail(Application, { id });
    if (status === 'accepted' && job.status === 'filled') return { job, caregiverId, rate };
    assertOpen(job, tx.now);
    assertApplicationCanMove(status, 'accepted');
    await tx.manager.update(Application, id, { status: 'accepted' });
    await this.lifecycle.move(tx, job, 'filled', { bookingId });
    return { job, caregiverId, rate };
  }

  /** Fills a locked quick-care job with the caregiver who accepted first. */
  async takeUrgent(
    tx: Tx,
    job: Job,
    { caregiverId, bookingId, start }: { caregiverId: string; bookingId: string; start: Date }
  ): Promise<void> {
    await this.fill(
      tx,
      job,
      { caregiverId, rate: job.rate },
      {
        bookingId,
        hireConfirmed: true,
        startsAt: start,
        endsAt: shifted(start, job.durationMin * MINUTE_MS),
      }
    );
  }

  /** Fills a locked job with a caregiver who was asked, and so never applied. */
  async fill(
    tx: Tx,
    job: Job,
    { caregiverId, rate }: Pick<Application, 'caregiverId' | 'rate'>,
    changes: Partial<Job> & { bookingId: string }
  ): Promise<void> {
    await tx.manager.insert(Application, {
      id: newId(),
      jobId: job.id,
      caregiverId,
      rate,
      status: 'accepted',
      createdAt: tx.now,
    });
    await this.events.emit(tx, contactOpened, { clientId: job.clientId, caregiverId });
    await this.lifecycle.move(tx, job, 'filled', changes);
  }

  /** Other applicants hear only now, since an unpaid booking may still fall through. */
  async confirm(tx: Tx, id: string): Promise<void> {
    const job = await this.lifecycle.lock(tx, { id });
    if (job.status !== 'filled' || job.hireConfirmed) return;
    await tx.manager.update(Job, id, { hireConfirmed: true });
    await this.lifecycle.announce(tx, job);
    await this.lifecycle.tellWaiting(tx, job, 'filled');
  }

  /** The booking fell through, so the job looks again, with the applicants it had. */
  async reopen(tx: Tx, id: string, { caregiverLeft }: { caregiverLeft: boolean }): Promise<void> {
    const job = await this.lifecycle.lock(tx, { id });
    if (job.status !== 'filled') return;
    const hired = await tx.manager.findOneBy(Application, { jobId: id, status: 'accepted' });
    const { active } = await this.members.get(tx, job.clientId);
    const staysInterested =
      hired &&
      active &&
      !caregiverLeft &&
      !(await this.blocks.between(tx, job.clientId, hired.caregiverId));
    const status = staysInterested ? 'applied' : 'withdrawn';
    await tx.manager.update(Application, { jobId: id, status: 'accepted' }, { status });
    const lastStart = lastStartOf(job);
    const isWanted = active && !job.urgent && !job.direct && !job.removed;
    const othersWereTold = job.hireConfirmed;
    if (isWanted && !(lastStart && lastStart <= tx.now)) {
      await this.lifecycle.move(tx, job, 'open');
      if (othersWereTold) await this.lifecycle.tellWaiting(tx, job, 'reopened');
    } else {
      await this.lifecycle.move(tx, job, isWanted ? 'expired' : 'closed');
      if (!othersWereTold) await this.lifecycle.tellWaiting(tx, job, 'closed');
    }
  }

  /** The client ended the booking, and wants nobody else. */
  async end(tx: Tx, id: string): Promise<void> {
    const job = await this.lifecycle.lock(tx, { id });
    if (job.status === 'filled') await this.lifecycle.move(tx, job, 'closed');
  }
}
