import { Injectable } from '@nestjs/common';
import {
  idField,
  type applicationRoutes,
  type Interval,
  type jobRoutes,
  type PageQuery,
  type RouteInput,
  type RouteOutput,
} from '@tendnest/shared';
import sql, { empty, type Sql } from 'sql-template-tag';
import { notBlocked, personJson } from '#modules/accounts';
import { busyHours, usualHours } from '#modules/availability';
import { summaryJson } from '#modules/caregivers';
import { dependantListAt } from '#modules/families';
import { addressJson } from '#modules/places';
import { arrayOf, Clock, Cursor, DatabaseService, Refusal, type Reply } from '#platform';
import { Job } from '../job.entity';
import { firstTwelveWeeks } from '../timetable/recurrence.rules';
import { asAgreed, type Agreed } from '../timetable/agreed-terms.rules';
import { agreedJson, isCurrent, isOpenRequest, jobSummaryAt } from './job.sql';
import { readQuote } from './quote.views';

type Detail = RouteOutput<typeof jobRoutes.detail>;
type Applicant = RouteOutput<typeof applicationRoutes.applicants>['items'][number];
type OpenJob = RouteOutput<typeof applicationRoutes.openJobs>['items'][number];

const byId = new Cursor(idField);

const ownJobAt = (now: Date): Sql => sql`${jobSummaryAt(now)}, ${agreedJson} AS agreed,
  (SELECT count(*) FROM applications WHERE job_id = j.id AND status = 'applied') AS applicant_count,
  (SELECT json_build_object(
      'bookingId', j.booking_id, 'confirmed', j.hire_confirmed, 'caregiver', ${personJson('u')})
    FROM applications a JOIN users u ON u.id = a.caregiver_id
    WHERE a.job_id = j.id AND a.status = 'accepted' AND j.status = 'filled') AS hire,
  coalesce((SELECT rate FROM applications WHERE job_id = j.id AND status = 'accepted'), j.rate) AS rate`;

/**
 * For how many of these sessions, which are in order, caregiver `c` has no other plans. Until
 * application `a` says yes to their hours, those outside the usual week do not count.
 */
function freeSessions(wanted: Interval[]): Sql {
  const [first, last] = [wanted.at(0), wanted.at(-1)];
  if (!first || !last) return sql`NULL`;
  const starts = wanted.map(({ start }) => start);
  const ends = wanted.map(({ end }) => end);
  const period = { caregiverId: sql`c.id`, start: first.start, end: last.end };
  return sql`(
    SELECT count(*) FILTER (WHERE NOT busy && tstzrange(starts_at, ends_at)
      AND (usual IS NULL OR usual @> tstzrange(starts_at, ends_at)))
    FROM (SELECT ${busyHours(period)} AS busy,
      CASE WHEN a.status = 'invited' THEN ${usualHours(period)} END AS usual OFFSET 0) calendar, unnest(
      ${arrayOf('timestamptz', starts)},
      ${arrayOf('timestamptz', ends)}) wanted (starts_at, ends_at))`;
}

/** Jobs and applicants as the client who posted them sees them. */
@Injectable()
export class ClientJobViews {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock
  ) {}

  async list(
    clientId: string,
    { show, cursor, limit }: RouteInput<typeof jobRoutes.mine>['query']
  ): Reply<typeof jobRoutes.mine> {
    const current = isCurrent(this.clock.now());
    const shown =
      show === 'current' ? sql`${current} AND NOT ${isOpenRequest}` : sql`NOT ${current}`;
    const before = byId.read(cursor);
    const jobs = await this.database.rows<Detail & Agreed>(
      sql`SELECT ${ownJobAt(this.clock.now())} FROM jobs j
        WHERE j.client_id = ${clientId} AND ${shown} ${before ? sql`AND j.id < ${before}` : empty}
        ORDER BY j.id DESC LIMIT ${limit + 1}`,
      { prepared: true }
    );
    return byId.page(jobs.map(asAgreed), limit, ({ id }) => id);
  }

  async detail(clientId: string, id: string): Promise<Job & Detail> {
    const job = await this.database.row<Job & Detail & Agreed & { named: Detail['dependants'] }>(
      sql`SELECT j.*, ${ownJobAt(this.clock.now())}, ${addressJson('j')} AS address,
          ${dependantListAt(this.clock.now(), sql`d.id = ANY(j.dependant_ids)`)} AS named
        FROM jobs j WHERE j.id = ${id} AND j.client_id = ${clientId}`,
      { prepared: true }
    );
    if (!job) throw Refusal.notFound('job');
    const quote = await readQuote(this.database, job, {
      now: this.clock.now(),
      bookingId: job.bookingId,
    });
    return { ...asAgreed(job), dependants: job.named, quote };
  }

  /** In one reply, since a client may have only so many jobs open. */
  async openJobs(clientId: string, caregiverId: string): Reply<typeof applicationRoutes.openJobs> {
    const items = await this.database.rows<OpenJob>(
      sql`SELECT ${jobSummaryAt(this.clock.now())},
          (SELECT json_build_object('id', a.id, 'status', a.status, 'rate', a.rate) FROM applications a
            WHERE a.job_id = j.id AND a.caregiver_id = ${caregiverId}) AS application
        FROM jobs j WHERE j.client_id = ${clientId} AND j.status = 'open' AND NOT j.urgent
        ORDER BY j.id DESC`,
      { prepared: true }
    );
    return { items };
  }

  async applicants(
    clientId: string,
    id: string,
    { cursor, limit }: PageQuery
  ): Reply<typeof applicationRoutes.applicants> {
    const [job] = await this.database.entities(Job, { id, clientId });
    if (!job) throw Refusal.notFound('job');
    const wanted = job.status === 'open' ? firstTwelveWeeks(job, this.clock.now()).sessions : [];
    const after = byId.read(cursor);
    const rows = await this.database.rows<Applicant>(
      sql`SELECT a.*, ${summaryJson} AS caregiver,
          metres_between(c.lat, c.lng, ${job.areaLat}, ${job.areaLng}) AS distance_m,
          ${freeSessions(wanted)} AS free_sessions
        FROM applications a
        JOIN caregivers c ON c.id = a.caregiver_id
        JOIN users u ON u.id = c.id
        WHERE a.job_id = ${id}
          AND u.active AND ${notBlocked(clientId, sql`c.id`)} ${after ? sql`AND a.id > ${after}` : empty}
        ORDER BY a.id LIMIT ${limit + 1}`,
      { prepared: true }
    );
    return byId.page(rows, limit, (applicant) => applicant.id);
  }
}
