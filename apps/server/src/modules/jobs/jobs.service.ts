import { Injectable, type OnModuleInit } from '@nestjs/common';
import { careTypeNames, centsToDecimal, type careNeedInput, type jobInput } from '@tendnest/shared';
import sql from 'sql-template-tag';
import type { z } from 'zod';
import { NotificationsService } from '#modules/notifications';
import { lockPayer } from '#modules/payments';
import { PlacesService, type Located } from '#modules/places';
import {
  DatabaseService,
  DeadlinesService,
  EventsService,
  newId,
  Refusal,
  Settings,
  type Tx,
} from '#platform';
import { jobStatusChanged } from './jobs.events';
import { jobNotice } from './lifecycle/job-notices';
import { Job } from './job.entity';
import { JobLifecycleService, lastStartOf } from './lifecycle/job-lifecycle.service';
import { LOOKING } from './lifecycle/transitions.rules';
import { assertWithinCalendar, readTimetable } from './timetable/timetable.rules';
import { lastSession, type Timetable } from './timetable/recurrence.rules';

const OPEN_JOBS_PER_CLIENT = 100;

/** All that a client says of a job. */
export type JobTerms = Omit<z.output<typeof careNeedInput>, 'address'> &
  Located &
  Timetable &
  Pick<Job, 'kind' | 'title'>;

export type NewJob = JobTerms &
  Pick<Job, 'clientId' | 'status'> &
  Partial<Pick<Job, 'urgent' | 'direct' | 'verifiedOnly' | 'expiresAt'>>;

export function assertStartsAhead({ startsAt }: Timetable, now: Date): void {
  if (startsAt <= now) {
    throw Refusal.invalid({ start: 'That time has passed. Choose a later start.' });
  }
  assertWithinCalendar(startsAt, now);
}

@Injectable()
export class JobsService implements OnModuleInit {
  constructor(
    private readonly database: DatabaseService,
    private readonly settings: Settings,
    private readonly deadlines: DeadlinesService,
    private readonly events: EventsService,
    private readonly notifications: NotificationsService,
    private readonly places: PlacesService,
    private readonly lifecycle: JobLifecycleService
  ) {}

  onModuleInit(): void {
    this.deadlines.watch({
      name: 'expire jobs',
      entity: Job,
      column: 'expiresAt',
      lockFirst: (tx, { clientId }) => lockPayer(tx, clientId),
      handle: (tx, job) => this.expire(tx, job),
    });
  }

  async termsOf(input: z.output<typeof jobInput>): Promise<JobTerms> {
    const { careType, kind, title, description, rate } = input;
    const place = await this.places.locateDoor(input.address);
    const timetable = readTimetable(input, place.timeZone);
    const dependantIds = [...new Set(input.dependantIds)];
    return { careType, kind, title, description, rate, dependantIds, ...place, ...timetable };
  }

  async post(clientId: string, input: z.output<typeof jobInput>): Promise<Job> {
    const terms = await this.termsOf(input);
    return this.database.transaction(async (tx) => {
      await lockPayer(tx, clientId);
      assertStartsAhead(terms, tx.now);
      return this.create(tx, { ...terms, clientId, status: 'open' });
    });
  }

  async create(tx: Tx, given: NewJob): Promise<Job> {
    const job: Job = {
      id: newId(),
      urgent: false,
      direct: false,
      verifiedOnly: false,
      expiresAt: null,
      ...given,
      dependantIds: [...new Set(given.dependantIds)],
      endsAt: lastSession(given)?.end ?? null,
      termsVersion: 1,
      appliedTo: false,
      bookingId: null,
      hireConfirmed: false,
      removed: false,
      createdAt: tx.now,
    };
    job.expiresAt ??= lastStartOf(job);
    await this.assertAllowed(tx, job);
    await tx.manager.insert(Job, job);
    await this.events.emit(tx, jobStatusChanged, { job });
    return job;
  }

  closeOwn(clientId: string, id: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      const job = await this.lifecycle.lock(tx, { id, clientId });
      if (job.status === 'filled') {
        throw Refusal.conflict(
          'job_filled',
          'A caregiver already has this job. Cancel the booking instead.'
        );
      }
      await this.close(tx, job);
    });
  }

  /** Closes a locked job, unless it has been filled or is already over. */
  async close(tx: Tx, job: Job): Promise<void> {
    if (!LOOKING.includes(job.status)) return;
    await this.lifecycle.move(tx, job, 'closed');
    await this.lifecycle.tellWaiting(tx, job, 'closed');
  }

  /** An operator's removal: the words go, and so does the job unless it is booked. */
  async takeDown(tx: Tx, id: string): Promise<void> {
    const job = await this.lifecycle.lock(tx, { id });
    const blanked = { removed: true, title: careTypeNames[job.careType], description: '' };
    await tx.manager.update(Job, id, blanked);
    await this.close(tx, Object.assign(job, blanked));
  }

  assertRate(rate: number, verb: 'Offer' | 'Ask for'): void {
    const { MINIMUM_RATE } = this.settings.values;
    if (rate < MINIMUM_RATE) {
      throw Refusal.invalid({ rate: `${verb} at least ${centsToDecimal(MINIMUM_RATE)} an hour` });
    }
  }

  async assertAllowed(tx: Tx, { id, clientId, dependantIds, rate }: Job): Promise<void> {
    this.assertRate(rate, 'Offer');
    // The row lock makes a dependant's removal wait, and then see this job.
    const found = await tx.one<{ active: boolean; dependants: number; openJobs: number }>(sql`
      SELECT (SELECT active FROM users WHERE id = ${clientId}),
        (SELECT count(*) FROM (
          SELECT FROM dependants WHERE id = ANY(${dependantIds}) AND client_id = ${clientId}
          FOR KEY SHARE) held) AS dependants,
        (SELECT count(*) FROM jobs
          WHERE client_id = ${clientId} AND status = 'open' AND id <> ${id}) AS open_jobs`);
    if (!found.active) throw Refusal.notFound('account');
    if (found.dependants < dependantIds.length) {
      throw Refusal.invalid({ dependantIds: 'Someone you chose is no longer in your family' });
    }
    if (found.openJobs >= OPEN_JOBS_PER_CLIENT) {
      throw Refusal.conflict(
        'too_many_jobs',
        `You can have ${OPEN_JOBS_PER_CLIENT} open jobs at most. Close one first.`
      );
    }
  }

  private async expire(tx: Tx, job: Job): Promise<void> {
    await this.lifecycle.move(tx, job, 'expired');
    // A request says this in its own words, with what became of the hold.
    if (job.urgent || job.direct) return;
    await this.notifications.send(tx, [job.clientId], {
      ...jobNotice('expired', job.title),
      subject: { type: 'job', id: job.id },
    });
    await this.lifecycle.tellWaiting(tx, job, 'expired');
  }
}
