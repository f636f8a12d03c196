import { Injectable, type OnModuleInit } from '@nestjs/common';
import {
  careTypeNames,
  centsToDecimal,
  DAY_MS,
  shifted,
  type careNeedInput,
  type jobInput,
} from '@tendnest/shared';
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
import { readTimetable } from './timetable/timetable.rules';
import { lastSession, type Timetable } from './timetable/recurrence.rules';

const OPEN_JOBS_PER_CLIENT = 100;
const FURTHEST_START_MS = 2 * 366 * DAY_MS;

type NewJob = Omit<z.output<typeof careNeedInput>, 'address'> &
  Located &
  Timetable &
  Pick<Job, 'clientId' | 'kind' | 'title' | 'status'> &
  Partial<Pick<Job, 'urgent' | 'verifiedOnly' | 'expiresAt'>>;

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

  async post(clientId: string, input: z.output<typeof jobInput>): Promise<Job> {
    const { address, start, end, durationMin, recurrence, ...described } = input;
    const place = await this.places.locateDoor(address);
    const timetable = readTimetable(input, place.timeZone);
    return this.database.transaction(async (tx) => {
      await lockPayer(tx, clientId);
      if (timetable.startsAt <= tx.now) {
        throw Refusal.invalid({ start: 'That time has passed. Choose a later start.' });
      }
      if (timetable.startsAt > shifted(tx.now, FURTHEST_START_MS)) {
        throw Refusal.invalid({ start: 'Choose a start within the next two years' });
      }
      return this.create(tx, { ...described, ...place, ...timetable, clientId, status: 'open' });
    });
  }

  async create(tx: Tx, given: NewJob): Promise<Job> {
    const job: Job = {
      id: newId(),
      urgent: false,
      verifiedOnly: false,
      expiresAt: null,
      ...given,
      dependantIds: [...new Set(given.dependantIds)],
      endsAt: lastSession(given)?.end ?? null,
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
    if (job.status !== 'open' && job.status !== 'awaiting_hold') return;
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

  private async assertAllowed(tx: Tx, { clientId, dependantIds, rate }: Job): Promise<void> {
    const { MINIMUM_RATE } = this.settings.values;
    if (rate < MINIMUM_RATE) {
      throw Refusal.invalid({ rate: `Offer at least ${centsToDecimal(MINIMUM_RATE)} an hour` });
    }
    // The row lock makes a dependant's removal wait, and then see this job.
    const found = await tx.one<{ active: boolean; dependants: number; openJobs: number }>(sql`
      SELECT (SELECT active FROM users WHERE id = ${clientId}),
        (SELECT count(*) FROM (
          SELECT FROM dependants WHERE id = ANY(${dependantIds}) AND client_id = ${clientId}
          FOR KEY SHARE) held) AS dependants,
        (SELECT count(*) FROM jobs WHERE client_id = ${clientId} AND status = 'open') AS open_jobs`);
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
    // Quick care says this in its own words, with what became of the hold.
    if (job.urgent) return;
    await this.notifications.send(tx, [job.clientId], {
      ...jobNotice('expired', job.title),
      subject: { type: 'job', id: job.id },
    });
    await this.lifecycle.tellWaiting(tx, job, 'expired');
  }
}
