import { Injectable } from '@nestjs/common';
import {
  DAY_MS,
  idField,
  MINUTE_MS,
  shifted,
  type feedRoute,
  type PageQuery,
  type RouteOutput,
} from '@tendnest/shared';
import sql, { raw, type Sql } from 'sql-template-tag';
import { MAX } from 'uuid';
import { z } from 'zod';
import { ClosedTimesViews } from '#modules/availability';
import { isVerifiedFor } from '#modules/caregivers';
import { jobSummaryAt, plannedHorizon, type Timetable } from '#modules/jobs';
import { Clock, Cursor, DatabaseService } from '#platform';
import { blockedWith } from '../search/criteria.sql';
import { fitOf } from './fit.rules';

type Feed = RouteOutput<typeof feedRoute>;
type FeedJob = Feed['items'][number];
type FeedRow = Omit<Feed, 'items' | 'nextCursor'> &
  Omit<FeedJob, 'fit'> &
  Pick<Timetable, 'startTime'> & { tier: number };

const USUAL_NOTICE_MS = 30 * DAY_MS;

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

const myJobs = (status: Sql): Sql =>
  sql`ARRAY(SELECT job_id FROM applications WHERE caregiver_id = c.id AND status = ${status})`;

function openToMe(tier: Sql): Sql {
  return sql`me.after_tier <= ${tier}
    AND j.id < CASE WHEN me.after_tier = ${tier} THEN me.after_id ELSE ${raw(`'${MAX}'`)} END
    AND j.status = 'open' AND coalesce(j.expires_at > me.now, true)
    AND (NOT j.verified_only OR ${isVerifiedFor(sql`me`, sql`j.care_type`)})
    AND j.client_id <> ALL(me.blocked)`;
}

const MY_LNG_THERE = sql`served.area % 360 - 180 + served.east`;

/** The newest few, urgent and other, from each area that the caregiver's radius touches. */
const NEAR_ME = sql`
  SELECT tier, near.id
  FROM areas_within(me.lat, me.lng, me.metres) served, (VALUES (${URGENT}), (${OTHER})) kind (tier),
    LATERAL (
      SELECT j.id FROM jobs j
      WHERE area_at(j.area_lat, j.area_lng) = served.area AND j.urgent = (tier = ${URGENT})
        AND CASE WHEN j.urgent THEN NOT me.paused
          ELSE j.id <> ALL(me.invited_to) AND j.id <> ALL(me.declined) END
        AND ${openToMe(sql`tier`)}
        AND j.area_lat BETWEEN me.lat - lat_span(me.metres) AND me.lat + lat_span(me.metres)
        AND j.area_lng BETWEEN ${MY_LNG_THERE} - me.lng_span AND ${MY_LNG_THERE} + me.lng_span
        AND j.care_type = ANY(me.care_types) AND ${METRES_TO_JOB} <= me.metres
      ORDER BY j.id DESC LIMIT me.size) near`;

const LISTED_JOBS = sql`
  ${NEAR_ME}
  UNION ALL
  SELECT ${INVITED}, j.id FROM jobs j WHERE j.id = ANY(me.invited_to) AND ${openToMe(INVITED)}
  ORDER BY tier, id DESC LIMIT me.size`;

function timetableOf({ timeZone, start, startTime, durationMin, recurrence }: FeedRow): Timetable {
  return {
    timeZone,
    startsAt: start,
    startTime,
    durationMin,
    weekdays: recurrence?.weekdays ?? null,
    visits: recurrence?.visits ?? null,
    fixedEnd: recurrence?.fixedEnd ?? false,
    repeatsUntil: recurrence?.until ?? null,
  };
}

/** When the sessions by which a job is judged are over, unless it is wanted at once. */
function judgedUntil(job: FeedRow, now: Date): number {
  return job.recurrence
    ? plannedHorizon([timetableOf(job)], now).getTime()
    : job.start.getTime() + job.durationMin * MINUTE_MS;
}

@Injectable()
export class JobsFeedService {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
    private readonly closedTimes: ClosedTimesViews
  ) {}

  async page(caregiverId: string, query: PageQuery): Promise<Feed> {
    const now = this.clock.now();
    // The calendar is read beside the jobs, and again only if one of them starts far ahead.
    const likelyHorizon = plannedHorizon([], shifted(now, USUAL_NOTICE_MS));
    const [rows, closedSoon] = await Promise.all([
      this.listed(caregiverId, query),
      this.closedTimes.between(caregiverId, now, likelyHorizon),
    ]);
    const [first] = rows;
    if (!first) return BEFORE_ANY_PROFILE;
    const page = byTierAndId.page(first.id ? rows : [], query.limit, ({ tier, id }) => [tier, id]);
    const horizon = new Date(Math.max(0, ...page.items.map((job) => judgedUntil(job, now))));
    const closed =
      horizon > likelyHorizon
        ? await this.closedTimes.between(caregiverId, now, horizon)
        : closedSoon;
    const items = page.items.map((job) =>
      Object.assign(job, { fit: fitOf(timetableOf(job), now, closed) })
    );
    const { missing, paused, radiusKm } = first;
    return { ...page, items, missing, paused, radiusKm };
  }

  /** An empty feed still gives one row, for what it says of the caregiver. */
  private listed(caregiverId: string, { cursor, limit }: PageQuery): Promise<FeedRow[]> {
    const [afterTier, afterId] = byTierAndId.read(cursor) ?? [1, MAX];
    return this.database.rows<FeedRow>(
      sql`
        SELECT me.missing, me.paused, me.radius_km, job.* FROM (
          SELECT c.*, c.radius_km * 1000 AS metres, lng_span(c.lat, c.radius_km * 1000),
            CASE WHEN NOT c.complete THEN 'profile'
              WHEN NOT EXISTS (SELECT FROM usual_weeks WHERE caregiver_id = c.id) THEN 'availability'
            END AS missing,
            ${myJobs(sql`'invited'`)} AS invited_to, ${myJobs(sql`'declined'`)} AS declined,
            ${blockedWith(sql`c.id`)} AS blocked, ${this.clock.now()}::timestamptz AS now,
            ${afterTier}::int AS after_tier, ${afterId}::uuid AS after_id, ${limit + 1}::int AS size
          FROM caregivers c WHERE c.id = ${caregiverId} OFFSET 0) me
        LEFT JOIN LATERAL (
          SELECT listed.tier, ${jobSummaryAt(this.clock.now())}, ${METRES_TO_JOB} AS distance_m,
            j.start_time, ${MY_APPLICATION} AS application_status
          FROM (${LISTED_JOBS}) listed JOIN jobs j USING (id)
          WHERE me.complete OFFSET 0) job ON true
        ORDER BY job.tier, job.id DESC`,
      { prepared: true }
    );
  }
}
