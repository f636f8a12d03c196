import { Injectable } from '@nestjs/common';
import {
  CHECK_IN_OPENS_MS,
  DAY_MS,
  idField,
  instantField,
  shifted,
  type MemberSide,
  type Page,
  type RouteInput,
  type RouteOutput,
  type sessionDetailSchema,
  type sessionRoutes,
  type listedSessionSchema,
} from '@tendnest/shared';
import sql, { empty, type Sql } from 'sql-template-tag';
import { z } from 'zod';
import { notBlocked, personJson } from '#modules/accounts';
import { dependantListAt, emergencyContactsJson } from '#modules/families';
import { orderCardJson } from '#modules/payments';
import { accountOf, sessionChargesJson, statusOfAll, type ChargeFacts } from '#modules/payments';
import { Clock, Cursor, DatabaseService, Refusal, type Caller, type Reply } from '#platform';
import {
  checksOf,
  minutesOff,
  restorablePrice,
  type CheckFacts,
} from '../attendance/attendance.rules';
import { priceFrom } from '../attendance/lost-check-in';
import {
  extraToAnswer,
  hasLaterSessions,
  openProposalJson,
  sessionAddress,
  sessionDay,
  sessionsToAnswer,
} from './session.sql';

const CALENDAR_DAYS = 42;
const MOST_TO_ANSWER = 5;

type Member = Caller<MemberSide>;
type Summary = z.output<typeof listedSessionSchema>;
type Detail = z.output<typeof sessionDetailSchema>;
type DetailRow = CheckFacts &
  Omit<Detail, 'checkIn' | 'checkOut' | 'fee' | 'caregiverAmount' | 'account' | 'dueAmount'> & {
    charges: ChargeFacts[];
  };
type ListQuery = RouteInput<typeof sessionRoutes.list>['query'];
type Calendar = RouteOutput<typeof sessionRoutes.calendar>;

const cursor = new Cursor(z.object({ start: instantField, id: idField }));

const summaryFor = ({ role }: Member): Sql => sql`
  s.id, s.booking_id, s.care_type, s.starts_at AS start, s.ends_at AS "end", s.status, s.amount,
  j.title, j.time_zone, coalesce(s.address ->> 'town', j.town) AS town,
  ${personJson('u')} AS person, ${openProposalJson} AS proposal,
  ${extraToAnswer(role)} AS extra_to_answer,
  coalesce(c.status, 'voided') AS payment_status, coalesce(c.secured, false) AS secured`;

const householdAt = (now: Date): Sql => sql`json_build_object(
  'address', ${sessionAddress},
  'emergencyContacts', ${emergencyContactsJson(sql`j.client_id`)},
  'dependants', ${dependantListAt(now, sql`d.id = ANY(j.dependant_ids)`)})`;

function sessionsOf({ id, role }: Member, among = sql`sessions`): Sql {
  const [mine, theirs] =
    role === 'client'
      ? [sql`s.client_id`, sql`s.caregiver_id`]
      : [sql`s.caregiver_id`, sql`s.client_id`];
  return sql`
    FROM ${among} s
    JOIN bookings b ON b.id = s.booking_id
    JOIN jobs j ON j.id = b.job_id
    LEFT JOIN users u ON u.id = ${theirs}
    LEFT JOIN charges c ON c.reference = s.id AND c.position = 0
    WHERE ${mine} = ${id} AND s.status <> 'proposed'`;
}

function onDays(first: string, days: number): Sql {
  // The instants, a day wider than any zone needs, let the index narrow the search.
  const midnight = new Date(first);
  return sql`
    s.starts_at > ${shifted(midnight, -DAY_MS)} AND s.starts_at < ${shifted(midnight, (days + 1) * DAY_MS)}
    AND ${sessionDay} - ${first}::date BETWEEN 0 AND ${days - 1}`;
}

/** A member's own sessions. */
@Injectable()
export class SessionViews {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock
  ) {}

  async list(member: Member, query: ListQuery): Reply<typeof sessionRoutes.list> {
    // Both sides' first screens make this read, and a restart has no room for another.
    const isFirstScreen = query.view === 'upcoming' && !query.bookingId && !query.cursor;
    const [page, toAnswer] = await Promise.all([
      this.page(member, query),
      isFirstScreen ? this.toAnswer(member) : undefined,
    ]);
    return { ...page, toAnswer };
  }

  async calendar(member: Member, from: string): Promise<Calendar> {
    const days = await this.database.rows<Calendar['days'][number]>(
      sql`
        SELECT ${sessionDay} AS day, count(*) AS sessions, array_agg(DISTINCT s.status) AS statuses
        ${sessionsOf(member)} AND ${onDays(from, CALENDAR_DAYS)}
        GROUP BY 1 ORDER BY 1`,
      { prepared: true }
    );
    return { days };
  }

  async read(member: Member, id: string): Promise<Detail> {
    const isClient = member.role === 'client';
    const isUnblocked = notBlocked(sql`s.client_id`, sql`s.caregiver_id`);
    const seesJob = isClient ? sql`true` : isUnblocked;
    const caregiverIs = (state: Sql): Sql =>
      isClient
        ? sql`${isUnblocked} AND EXISTS (SELECT FROM caregivers WHERE id = s.caregiver_id AND ${state})`
        : sql`false`;
    const seesCard = isClient ? sql`b.status = 'confirmed'` : sql`false`;
    const seesHousehold = isClient ? seesJob : sql`b.status = 'confirmed' AND ${seesJob}`;
    const row = await this.database.row<DetailRow>(
      sql`
        SELECT ${summaryFor(member)}, b.job_id, b.status AS booking_status, s.rate,
          ${hasLaterSessions} AS has_later,
          ${caregiverIs(sql`complete AND account_active`)} AS can_view_profile,
          ${caregiverIs(sql`listed`)} AS can_book_again,
          CASE WHEN ${seesJob} THEN j.description ELSE '' END AS description,
          CASE WHEN ${seesHousehold} THEN ${householdAt(this.clock.now())} END AS household,
          CASE WHEN ${seesCard} THEN ${orderCardJson(sql`b.id`)} END AS card,
          s.starts_at, s.ends_at, s.check_in_at, s.check_in_distance_m, s.arrival_confirmed,
          s.check_out_at, s.check_out_distance_m, s.cancel_reason, s.closed_at IS NULL AS is_open,
          coalesce(s.closed_at, s.check_in_at) IS NULL AND ${this.hasBegun()} AS can_check_in,
          s.attendance IS NOT DISTINCT FROM 'no_show' AS no_show,
          ${sessionChargesJson(sql`s.id`)} AS charges,
          (SELECT coalesce(sum(captured_amount), 0) FROM charges WHERE reference = s.id) AS captured_amount,
          (SELECT coalesce(sum(refunded_amount), 0) FROM charges WHERE reference = s.id) AS refunded_amount
        ${sessionsOf(member)} AND s.id = ${id}`,
      { prepared: true }
    );
    if (!row) throw Refusal.notFound('session');
    const account = accountOf(row.charges);
    const { total, fee, caregiverAmount } = account;
    const dueAmount = row.charges[0]?.dueAmount === null ? null : total;
    const paymentStatus = statusOfAll(row.charges);
    const money = { account, paymentStatus, dueAmount, fee, caregiverAmount };
    return { ...row, ...checksOf(row), ...money, priceSince: await this.priceSince(row) };
  }

  private async page(member: Member, query: ListQuery): Promise<Page<Summary>> {
    const { view, bookingId, limit } = query;
    const after = cursor.read(query.cursor);
    const [beyond, direction] = view === 'past' ? [sql`<`, sql`DESC`] : [sql`>`, sql`ASC`];
    const rows = await this.database.rows<Summary>(
      sql`
        SELECT ${summaryFor(member)} ${sessionsOf(member)} AND ${this.inView(view)}
          ${bookingId ? sql`AND s.booking_id = ${bookingId}` : empty}
          ${after ? sql`AND (s.starts_at, s.id) ${beyond} (${after.start}, ${after.id})` : empty}
        ORDER BY s.starts_at ${direction}, s.id ${direction} LIMIT ${limit + 1}`,
      { prepared: true }
    );
    return cursor.page(rows, limit, ({ start, id }) => ({ start, id }));
  }

  private toAnswer(member: Member): Promise<Summary[]> {
    // Materialised, so that no plan walks a long history in order to find these few.
    return this.database.rows<Summary>(
      sql`
        WITH awaited AS MATERIALIZED (
          SELECT * FROM sessions WHERE id = ANY(${sessionsToAnswer(member.role, member.id)}))
        SELECT ${summaryFor(member)} ${sessionsOf(member, sql`awaited`)}
        ORDER BY s.starts_at, s.id LIMIT ${MOST_TO_ANSWER}`,
      { prepared: true }
    );
  }

  private async priceSince(session: DetailRow): Promise<Detail['priceSince']> {
    const { isOpen, startsAt, endsAt, checkInAt } = session;
    const now = this.clock.now();
    const start = restorablePrice(session.charges);
    if (!isOpen || start === null || minutesOff(startsAt, checkInAt ?? now) === 0) return null;
    if (checkInAt) return { start, now: null };
    return now < endsAt ? { start, now: await priceFrom(this.database, session, now) } : null;
  }

  private inView(view: string): Sql {
    if (view === 'upcoming') return sql`s.closed_at IS NULL`;
    if (view !== 'past') return onDays(view, 1);
    // Weeks of cancelled future sessions would bury the real past; the calendar shows those.
    return sql`s.closed_at IS NOT NULL AND ${this.hasBegun()}`;
  }

  private hasBegun(): Sql {
    return sql`s.starts_at <= ${shifted(this.clock.now(), CHECK_IN_OPENS_MS)}`;
  }
}
