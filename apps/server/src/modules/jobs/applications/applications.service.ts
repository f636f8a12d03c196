import { Injectable, type OnModuleInit } from '@nestjs/common';
import {
  careTypeNames,
  DAY_MS,
  jobUpdateEvent,
  type applicationInput,
  type ApplicationStatus,
} from '@tendnest/shared';
import sql from 'sql-template-tag';
import { In } from 'typeorm';
import type { z } from 'zod';
import { MembersService } from '#modules/accounts';
import { ReservationsService } from '#modules/availability';
import { assertTakingWork } from '#modules/caregivers';
import { NotificationsService } from '#modules/notifications';
import {
  DatabaseService,
  EventsService,
  newId,
  RateLimitsService,
  RealtimeService,
  Refusal,
  type RateLimit,
  type Tx,
} from '#platform';
import { JobsService } from '../jobs.service';
import { firstTwelveWeeks } from '../timetable/recurrence.rules';
import { Application } from './application.entity';
import { changedNotice, noticeOf } from './application-notices';
import { contactOpened, jobStatusChanged } from '../jobs.events';
import { Job } from '../job.entity';
import { assertOpen, JobLifecycleService } from '../lifecycle/job-lifecycle.service';
import { missingToApply } from '../views/job.sql';
import { assertApplicationCanMove } from '../lifecycle/transitions.rules';

const APPROACHES: RateLimit = {
  name: 'applications and invitations',
  allowance: 300,
  windowMs: DAY_MS,
  reason: 'You can send 300 applications or invitations a day.',
};

const POSTED = { urgent: false, direct: false };

type Change = Partial<Application> & { status: Exclude<ApplicationStatus, 'accepted'> };

@Injectable()
export class ApplicationsService implements OnModuleInit {
  constructor(
    private readonly database: DatabaseService,
    private readonly events: EventsService,
    private readonly limits: RateLimitsService,
    private readonly realtime: RealtimeService,
    private readonly members: MembersService,
    private readonly notifications: NotificationsService,
    private readonly reservations: ReservationsService,
    private readonly jobs: JobsService,
    private readonly lifecycle: JobLifecycleService
  ) {}

  onModuleInit(): void {
    // Only the chosen applicant is answered, since an unpaid booking may still fall through.
    this.events.on(jobStatusChanged, async (tx, { job, from }) => {
      if (from !== 'open' || job.status !== 'filled') return;
      const chosen = await tx.entity(Application, { jobId: job.id, status: 'accepted' });
      if (chosen) await this.notifications.withdraw(tx, [chosen.id]);
    });
  }

  async apply(
    caregiverId: string,
    id: string,
    { note, rate, termsVersion }: z.output<typeof applicationInput>
  ): Promise<Application> {
    if (rate) this.jobs.assertRate(rate, 'Ask for');
    await this.limits.spend(APPROACHES, caregiverId);
    return this.database.transaction(async (tx) => {
      const job = await this.lifecycle.lockForPair(tx, { id, ...POSTED }, caregiverId);
      assertOpen(job, tx.now);
      if (job.termsVersion !== (termsVersion ?? job.termsVersion)) {
        throw Refusal.conflict(
          'job_changed',
          'The family has just changed this job. Check its times, place and rate, then answer again.'
        );
      }
      await this.assertReady(tx, job, caregiverId);
      await this.assertNotAway(tx, job, caregiverId);
      if (!job.appliedTo) await tx.manager.update(Job, id, { appliedTo: true });
      return this.change(tx, job, caregiverId, { status: 'applied', note, rate });
    });
  }

  async invite(
    clientId: string,
    id: string,
    caregiverId: string,
    note: string
  ): Promise<Application> {
    await this.limits.spend(APPROACHES, clientId);
    return this.database.transaction(async (tx) => {
      const job = await this.lifecycle.lockForPair(tx, { id, clientId, ...POSTED }, caregiverId);
      assertOpen(job, tx.now);
      await assertTakingWork(tx, caregiverId);
      const invitation = { status: 'invited', invited: true, invitationNote: note } as const;
      return this.change(tx, job, caregiverId, invitation);
    });
  }

  withdraw(caregiverId: string, id: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      const application = await tx.manager.findOneBy(Application, { id, caregiverId });
      if (!application) throw Refusal.notFound('application');
      const job = await this.lifecycle.lock(tx, { id: application.jobId });
      await this.change(tx, job, caregiverId, { status: 'withdrawn' });
    });
  }

  decline(clientId: string, id: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      const application = await tx.manager.findOneBy(Application, { id });
      if (!application) throw Refusal.notFound('job');
      const job = await this.lifecycle.lock(tx, { id: application.jobId, clientId });
      await this.change(tx, job, application.caregiverId, { status: 'declined' });
    });
  }

  /** A yes to other terms no longer counts, so each applicant is asked like someone invited. */
  async askAgain(tx: Tx, job: Job): Promise<void> {
    const { id: jobId, clientId, rate } = job;
    const waiting = { jobId, status: In(['invited', 'applied']) };
    await tx.manager.update(Application, { jobId, status: 'applied' }, { askedAgain: true });
    await tx.manager.update(Application, waiting, { status: 'invited', rate });
    const { displayName } = await this.members.get(tx, clientId);
    const [next] = firstTwelveWeeks(job, tx.now).sessions;
    for (const { id, caregiverId } of await tx.manager.findBy(Application, waiting)) {
      await this.notifications.send(tx, [caregiverId], {
        ...changedNotice(displayName, job.title),
        subject: { type: 'job', id: jobId },
        aboutId: clientId,
        alertIfUnseen: true,
        deadline: next?.start,
        key: id,
      });
    }
  }

  private async assertNotAway(tx: Tx, job: Job, caregiverId: string): Promise<void> {
    const { sessions } = firstTwelveWeeks(job, tx.now);
    const clashes = await this.reservations.clashes(tx, caregiverId, sessions, { usualWeek: true });
    if (clashes.filter(({ reason }) => reason === 'time_off').length < sessions.length) return;
    throw Refusal.conflict(
      'during_time_off',
      "This job is during your time off, so the family couldn't book you. Remove that time off first."
    );
  }

  private async assertReady(tx: Tx, job: Job, caregiverId: string): Promise<void> {
    const reasons = {
      profile: 'Complete your profile to apply.',
      availability: 'Add availability to apply.',
      care_type: `Add “${careTypeNames[job.careType]}” to your profile to apply.`,
    };
    const { missing } = await tx.one<{ missing: keyof typeof reasons | null }>(sql`
      SELECT ${missingToApply} AS missing
      FROM jobs j
      LEFT JOIN caregivers c ON c.id = ${caregiverId}
      LEFT JOIN applications a ON a.job_id = j.id AND a.caregiver_id = c.id
      WHERE j.id = ${job.id}`);
    if (missing) throw Refusal.conflict(`missing_${missing}`, reasons[missing]);
  }

  /** Creates or moves the pair's application and tells the other side. A repeat does nothing. */
  private async change(
    tx: Tx,
    job: Job,
    caregiverId: string,
    change: Change
  ): Promise<Application> {
    const { id: jobId, clientId } = job;
    const before = await tx.manager.findOneBy(Application, { jobId, caregiverId });
    if (before?.status === change.status) {
      if (before.rate === (change.rate ?? before.rate)) return before;
    } else if (before) assertApplicationCanMove(before.status, change.status);
    const application: Application = {
      id: newId(),
      jobId,
      caregiverId,
      invited: false,
      note: '',
      invitationNote: '',
      createdAt: tx.now,
      ...before,
      ...change,
      askedAgain: false,
      rate: change.rate ?? job.rate,
    };
    await tx.manager.upsert(Application, application, ['id']);
    if (!before) await this.events.emit(tx, contactOpened, { clientId, caregiverId });

    const byClient = change.status === 'invited' || change.status === 'declined';
    const [actorId, otherId] = byClient ? [clientId, caregiverId] : [caregiverId, clientId];
    const awaitsAnswer = change.status === 'invited' || change.status === 'applied';
    const { displayName } = await this.members.get(tx, actorId);
    await this.notifications.send(tx, [otherId], {
      ...noticeOf(change.status, before?.status === 'invited', displayName, job.title),
      subject: { type: 'job', id: jobId },
      aboutId: actorId,
      alertIfUnseen: true,
      key: application.id,
      deadline: (awaitsAnswer && job.expiresAt) || undefined,
    });
    this.realtime.send(tx, [clientId, caregiverId], jobUpdateEvent, { jobId });
    return application;
  }
}
