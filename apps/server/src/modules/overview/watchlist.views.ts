import { Injectable } from '@nestjs/common';
import {
  idField,
  instantField,
  WATCHLIST_COUNT_LIMIT,
  WATCHLISTS,
  type JobWatchlist,
  type OperatorJob,
  type Page,
  type PageQuery,
  type SessionWatchlist,
  type WatchedJob,
  type WatchedSession,
  type Watchlist,
} from '@tendnest/shared';
import sql, { join, raw, type Sql } from 'sql-template-tag';
import { z } from 'zod';
import { personJson } from '#modules/accounts';
import { jobSummaryAt } from '#modules/jobs';
import { Clock, Cursor, DatabaseService, Refusal } from '#platform';
import { orderOf, topOf } from './watchlist.sql';

const byTime = new Cursor(z.tuple([instantField, idField]));

const person = (id: Sql): Sql => sql`(SELECT ${personJson('u')} FROM users u WHERE u.id = ${id})`;

/** What is happening across the marketplace now. No query's work grows with its size. */
@Injectable()
export class WatchlistViews {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock
  ) {}

  counts(): Promise<Record<Watchlist, number>> {
    const now = this.clock.now();
    const counts = WATCHLISTS.map(
      (list) =>
        sql`(SELECT count(*) FROM ${topOf(list, now, WATCHLIST_COUNT_LIMIT)}) AS ${raw(list)}`
    );
    return this.database.one(sql`SELECT ${join(counts)}`, { prepared: true });
  }

  sessions(query: PageQuery & { list: SessionWatchlist }): Promise<Page<WatchedSession>> {
    return this.page(
      query,
      sql`s.booking_id, s.care_type, s.starts_at AS start, s.ends_at AS end, s.status,
        s.check_in_at, s.closed_at, coalesce(s.address ->> 'town', j.town) AS town, j.time_zone,
        ${person(sql`s.client_id`)} AS client, ${person(sql`s.caregiver_id`)} AS caregiver`,
      sql`JOIN sessions s USING (id)
        JOIN bookings b ON b.id = s.booking_id JOIN jobs j ON j.id = b.job_id`
    );
  }

  jobs(query: PageQuery & { list: JobWatchlist }): Promise<Page<WatchedJob>> {
    return this.page(
      query,
      sql`j.urgent, j.direct, j.title, j.town, j.time_zone, j.starts_at AS start, j.created_at,
        j.expires_at, ${person(sql`j.client_id`)} AS client`,
      sql`JOIN jobs j USING (id)`
    );
  }

  async job(id: string): Promise<OperatorJob> {
    const job = await this.database.row<OperatorJob>(
      sql`
      SELECT ${jobSummaryAt(this.clock.now())}, j.description, j.expires_at, j.booking_id, waiting.*,
        ${person(sql`j.client_id`)} AS client, ${person(sql`r.caregiver_id`)} AS asked
      FROM jobs j LEFT JOIN booking_requests r USING (id), LATERAL (
        SELECT count(*) FILTER (WHERE status = 'invited') AS invitations,
          count(*) FILTER (WHERE status = 'applied') AS applications
        FROM applications WHERE job_id = j.id) waiting
      WHERE j.id = ${id}`,
      { prepared: true }
    );
    if (!job) throw Refusal.notFound('job');
    return job;
  }

  private async page<Row extends { id: string }>(
    { list, cursor, limit }: PageQuery & { list: Watchlist },
    columns: Sql,
    joins: Sql
  ): Promise<Page<Row>> {
    const listed = topOf(list, this.clock.now(), limit + 1, byTime.read(cursor));
    const rows = await this.database.rows<Row & { at: Date }>(
      sql`SELECT listed.*, ${columns} FROM ${listed} ${joins} ${orderOf(list)}`,
      { prepared: true }
    );
    return byTime.page(rows, limit, ({ at, id }) => [at, id]);
  }
}
