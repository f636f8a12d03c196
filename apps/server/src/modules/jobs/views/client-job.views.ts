import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import {
  idField,
  type applicationRoutes,
  type jobRoutes,
  type PageQuery,
  type RouteInput,
  type RouteOutput,
} from '@tendnest/shared';
import sql, { empty, type Sql } from 'sql-template-tag';
import { Repository } from 'typeorm';
import { notBlocked, personJson } from '#modules/accounts';
import { summaryJson } from '#modules/caregivers';
import { dependantListAt } from '#modules/families';
import { addressJson } from '#modules/places';
import { Clock, Cursor, DatabaseService, Refusal, type Reply } from '#platform';
import { Job } from '../job.entity';
import { isCurrent, jobSummaryAt } from './job.sql';
import { quoteFor } from '../timetable/quote.rules';

type Detail = RouteOutput<typeof jobRoutes.detail>;
type Applicant = RouteOutput<typeof applicationRoutes.applicants>['items'][number];
type OpenJob = RouteOutput<typeof applicationRoutes.openJobs>['items'][number];

const byId = new Cursor(idField);

const ownJobAt = (now: Date): Sql => sql`${jobSummaryAt(now)},
  (SELECT count(*) FROM applications WHERE job_id = j.id AND status = 'applied') AS applicant_count,
  (SELECT json_build_object(
      'bookingId', j.booking_id, 'confirmed', j.hire_confirmed, 'caregiver', ${personJson('u')})
    FROM applications a JOIN users u ON u.id = a.caregiver_id
    WHERE a.job_id = j.id AND a.status = 'accepted' AND j.status = 'filled') AS hire`;

/** Jobs and applicants as the client who posted them sees them. */
@Injectable()
export class ClientJobViews {
  constructor(
    @InjectRepository(Job) private readonly jobRepository: Repository<Job>,
    private readonly database: DatabaseService,
    private readonly clock: Clock
  ) {}

  async list(
    clientId: string,
    { show, cursor, limit }: RouteInput<typeof jobRoutes.mine>['query']
  ): Reply<typeof jobRoutes.mine> {
    const current = isCurrent(this.clock.now());
    const shown = show === 'current' ? current : sql`NOT ${current}`;
    const before = byId.read(cursor);
    const jobs = await this.database.rows<Detail>(
      sql`SELECT ${ownJobAt(this.clock.now())} FROM jobs j
        WHERE j.client_id = ${clientId} AND ${shown} ${before ? sql`AND j.id < ${before}` : empty}
        ORDER BY j.id DESC LIMIT ${limit + 1}`,
      { prepared: true }
    );
    return byId.page(jobs, limit, ({ id }) => id);
  }

  async detail(clientId: string, id: string): Promise<Job & Detail> {
    const job = await this.database.row<Job & Detail & { named: Detail['dependants'] }>(
      sql`SELECT j.*, ${ownJobAt(this.clock.now())}, ${addressJson('j')} AS address,
          (SELECT ${dependantListAt(this.clock.now())} FROM dependants d WHERE d.id = ANY(j.dependant_ids)) AS named
        FROM jobs j WHERE j.id = ${id} AND j.client_id = ${clientId}`,
      { prepared: true }
    );
    if (!job) throw Refusal.notFound('job');
    const quote = quoteFor(job, job.weekdays ? this.clock.now() : job.startsAt);
    return { ...job, dependants: job.named, quote };
  }

  /** In one reply, since a client may have only so many jobs open. */
  async openJobs(clientId: string, caregiverId: string): Reply<typeof applicationRoutes.openJobs> {
    const items = await this.database.rows<OpenJob>(
      sql`SELECT ${jobSummaryAt(this.clock.now())},
          (SELECT json_build_object('id', a.id, 'status', a.status) FROM applications a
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
    const after = byId.read(cursor);
    const applicants = await this.database.rows<Applicant>(
      sql`SELECT a.*, ${summaryJson} AS caregiver
        FROM applications a
        JOIN caregivers c ON c.id = a.caregiver_id
        JOIN users u ON u.id = c.id
        WHERE a.job_id = (SELECT id FROM jobs WHERE id = ${id} AND client_id = ${clientId})
          AND u.active AND ${notBlocked(clientId, sql`c.id`)} ${after ? sql`AND a.id > ${after}` : empty}
        ORDER BY a.id LIMIT ${limit + 1}`,
      { prepared: true }
    );
    if (applicants.length === 0 && !(await this.jobRepository.existsBy({ id, clientId }))) {
      throw Refusal.notFound('job');
    }
    return byId.page(applicants, limit, (applicant) => applicant.id);
  }
}
