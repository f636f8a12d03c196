import { Injectable } from '@nestjs/common';
import { idField, type feedRoute, type PageQuery, type RouteOutput } from '@tendnest/shared';
import sql, { raw, type Sql } from 'sql-template-tag';
import { MAX } from 'uuid';
import { z } from 'zod';
import { clashReason } from '#modules/availability';
import { jobSummaryColumns } from '#modules/jobs';
import { Clock, Cursor, DatabaseService } from '#platform';
import { blockedWith } from '../search/criteria.sql';

type Feed = RouteOutput<typeof feedRoute>;
type FeedRow = Omit<Feed, 'items' | 'nextCursor'> & Feed['items'][number] & { tier: number };

const byTierAndId = new Cursor(z.tuple([z.int().min(1).max(3), idField]));

const BEFORE_ANY_PROFILE: Feed = {
  items: [],
  nextCursor: null,
  missing: 'profile',
  paused: false,
  radiusKm: 0,
};

const URGENT = sql`1`;
const INVITED = sql`2`;
const OTHER = sql`3`;

const METRES_TO_JOB = sql`metres_between(me.lat, me.lng, j.area_lat, j.area_lng)`;
const MY_APPLICATION = sql`(SELECT status FROM applications WHERE job_id = j.id AND caregiver_id = me.id)`;

function openToMe(tier: Sql): Sql {
  return sql`me.after_tier <= ${tier}
    AND j.id < CASE WHEN me.after_tier = ${tier} THEN me.after_id ELSE ${raw(`'${MAX}'`)} END
    AND j.status = 'open' AND coalesce(j.expires_at > me.now, true)
    AND (me.fully_verified OR NOT j.verified_only) AND j.client_id <> ALL(me.blocked)`;
}

/** The newest few from each area that the caregiver's radius touches. */
function nearMe(tier: Sql, condition: Sql): Sql {
  const myLngThere = sql`served.area % 360 - 180 + served.east`;
  return sql`
    SELECT ${tier} AS tier, near.id FROM areas_within(me.lat, me.lng, me.metres) served, LATERAL (
      SELECT j.id FROM jobs j
      WHERE area_at(j.area_lat, j.area_lng) = served.area AND ${condition} AND ${openToMe(tier)}
        AND j.area_lat BETWEEN me.lat - lat_span(me.metres) AND me.lat + lat_span(me.metres)
        AND j.area_lng BETWEEN ${myLngThere} - me.lng_span AND ${myLngThere} + me.lng_span
        AND j.care_type = ANY(me.care_types) AND ${METRES_TO_JOB} <= me.metres
      ORDER BY j.id DESC LIMIT me.size) near`;
}

const LISTED_JOBS = sql`
  ${nearMe(URGENT, sql`j.urgent AND NOT me.paused`)}
  UNION ALL
  SELECT ${INVITED}, j.id FROM jobs j WHERE j.id = ANY(me.invited_to) AND ${openToMe(INVITED)}
  UNION ALL
  ${nearMe(
    OTHER,
    sql`NOT j.urgent AND coalesce(${MY_APPLICATION} NOT IN ('invited', 'declined'), true)`
  )}
  ORDER BY tier, id DESC LIMIT me.size`;

/** A week of starts shows each weekday once, which is enough to hold a job against a usual week. */
const NEXT_STARTS = sql`
  SELECT greatest(j.starts_at, me.now) AS at WHERE j.weekdays IS NULL
  UNION ALL (
    SELECT (day + j.start_time) AT TIME ZONE j.time_zone FROM (
      SELECT (greatest(j.starts_at, me.now) AT TIME ZONE j.time_zone)::date
        + generate_series(0, 7) AS day) days
    WHERE j.weekdays IS NOT NULL AND date_part('dow', day)::int = ANY(j.weekdays)
      AND day <= coalesce(j.repeats_until, day)
      AND (day + j.start_time) AT TIME ZONE j.time_zone >= me.now
    LIMIT cardinality(j.weekdays))`;

const CLASH = clashReason({
  caregiverId: sql`me.id`,
  timeZone: sql`me.time_zone`,
  start: sql`starts.at`,
  end: sql`starts.at + make_interval(mins => j.duration_min)`,
});

const FIT = sql`(
  SELECT CASE count(clash) WHEN 0 THEN 'free' WHEN count(*) THEN min(clash) ELSE 'partly' END
  FROM (SELECT ${CLASH} AS clash FROM (${NEXT_STARTS}) starts OFFSET 0) sessions)`;

@Injectable()
export class JobsFeedService {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock
  ) {}

  async page(caregiverId: string, { cursor, limit }: PageQuery): Promise<Feed> {
    const [afterTier, afterId] = byTierAndId.read(cursor) ?? [1, MAX];
    // An empty feed still gives one row, for what it says of the caregiver.
    const rows = await this.database.rows<FeedRow>(
      sql`
        SELECT me.missing, me.paused, me.radius_km, job.* FROM (
          SELECT c.*, c.radius_km * 1000 AS metres, lng_span(c.lat, c.radius_km * 1000),
            CASE WHEN NOT c.complete THEN 'profile'
              WHEN NOT EXISTS (SELECT FROM usual_weeks WHERE caregiver_id = c.id) THEN 'availability'
            END AS missing,
            ARRAY(SELECT job_id FROM applications WHERE caregiver_id = c.id AND status = 'invited')
              AS invited_to,
            ${blockedWith(sql`c.id`)} AS blocked, ${this.clock.now()}::timestamptz AS now,
            ${afterTier}::int AS after_tier, ${afterId}::uuid AS after_id, ${limit + 1}::int AS size
          FROM caregivers c WHERE c.id = ${caregiverId} OFFSET 0) me
        LEFT JOIN LATERAL (
          SELECT listed.tier, ${jobSummaryColumns}, ${METRES_TO_JOB} AS distance_m, ${FIT} AS fit,
            ${MY_APPLICATION} AS application_status
          FROM (${LISTED_JOBS}) listed JOIN jobs j USING (id)
          WHERE me.complete OFFSET 0) job ON true
        ORDER BY job.tier, job.id DESC`,
      { prepared: true }
    );
    const [first] = rows;
    if (!first) return BEFORE_ANY_PROFILE;
    const page = byTierAndId.page(first.id ? rows : [], limit, ({ tier, id }) => [tier, id]);
    return { ...page, missing: first.missing, paused: first.paused, radiusKm: first.radiusKm };
  }
}
