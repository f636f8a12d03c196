import { Injectable } from '@nestjs/common';
import {
  countText,
  DAY_MS,
  LONGEST_CANCELLED_DAYS,
  shifted,
  type CancellationCost,
  type dateRangeInput,
  type dateRangeRoutes,
  type Interval,
  type MemberSide,
  type Person,
} from '@tendnest/shared';
import sql from 'sql-template-tag';
import type { z } from 'zod';
import { personJson } from '#modules/accounts';
import { instantAt, Job } from '#modules/jobs';
import {
  arrayOf,
  Clock,
  CurrencyService,
  Refusal,
  type Caller,
  type Queryable,
  type Reply,
  type Tx,
} from '#platform';
import { Booking } from '../booking.entity';
import { BookingLifecycleService, partyTo } from '../lifecycle/booking-lifecycle.service';
import { BookingNoticesService } from '../lifecycle/booking-notices.service';
import { lockMemberWithBookings } from '../lifecycle/member-locks';
import { CareSession } from '../sessions/session.entity';
import { lastPlanned, unplannedUntil } from '../sessions/unplanned';
import { closingsOf, costOfCancelling } from './cancellation.rules';

type Member = Caller<MemberSide>;
type DateRange = z.output<typeof dateRangeInput>;

/** What a range takes from one booking. */
interface Gap {
  booking: Booking;
  job: Job;
  period: Interval;
  sessions: CareSession[];
  /** In order, with those that are too far off to be on the schedule yet. */
  starts: [Date, ...Date[]];
}

function periodOf({ from, to }: DateRange, timeZone: string): Interval {
  return {
    start: from instanceof Date ? from : instantAt(Date.parse(from), timeZone),
    end: to instanceof Date ? to : instantAt(Date.parse(to) + DAY_MS, timeZone),
  };
}

function assertSensible(range: DateRange, now: Date): void {
  const { start, end } = periodOf(range, 'UTC');
  if (end <= start) throw Refusal.invalid({ to: "The last day can't come before the first" });
  if (end > shifted(now, (LONGEST_CANCELLED_DAYS + 1) * DAY_MS)) {
    throw Refusal.invalid({ to: 'Choose a last day within a year from now' });
  }
}

function costOf(gaps: Gap[], side: MemberSide, now: Date): CancellationCost {
  const booked = gaps.flatMap(({ sessions }) => sessions);
  const sessions = gaps.flatMap(({ starts }) => starts).length;
  return { ...costOfCancelling(booked, side, now), sessions };
}

/** A holiday or other absence: every session between two dates, under one quote. */
@Injectable()
export class RangeCancellationsService {
  constructor(
    private readonly lifecycle: BookingLifecycleService,
    private readonly notices: BookingNoticesService,
    private readonly currency: CurrencyService,
    private readonly clock: Clock
  ) {}

  async quote(
    db: Queryable,
    member: Member,
    range: DateRange
  ): Reply<typeof dateRangeRoutes.quote> {
    const now = this.clock.now();
    const gaps = await this.gapsOf(db, member, range, now);
    const otherOf = ({ booking }: Gap): string =>
      member.role === 'client' ? booking.caregiverId : booking.clientId;
    const otherIds = arrayOf('uuid', gaps.map(otherOf));
    const others = await db.rows<{ person: Person }>(
      sql`SELECT ${personJson('u')} AS person FROM users u WHERE id = ANY(${otherIds})`,
      { prepared: true }
    );
    const people = new Map(others.map(({ person }) => [person.id, person]));
    return {
      ...costOf(gaps, member.role, now),
      bookings: gaps.map((gap) => ({
        ...costOf([gap], member.role, now),
        id: gap.booking.id,
        title: gap.job.title,
        timeZone: gap.job.timeZone,
        person: people.get(otherOf(gap)) as Person,
        firstStart: gap.starts[0],
        lastStart: gap.starts.at(-1) ?? gap.starts[0],
      })),
    };
  }

  async cancel(
    tx: Tx,
    member: Member,
    asked: DateRange & { expectedCost?: number; expectedSessions?: number }
  ): Promise<CancellationCost> {
    await lockMemberWithBookings(tx, member.id);
    const gaps = await this.gapsOf(tx, member, asked, tx.now);
    const total = costOf(gaps, member.role, tx.now);
    const { cost, sessions } = total;
    const { expectedCost = cost, expectedSessions = sessions } = asked;
    if (sessions > 0 && (cost !== expectedCost || sessions !== expectedSessions)) {
      const price = cost > 0 ? `costs ${this.currency.text(cost)}` : 'is free';
      throw Refusal.conflict(
        'cost_changed',
        `This now cancels ${countText(sessions, 'session')} and ${price}. Nothing has been cancelled yet.`
      );
    }
    for (const gap of gaps) await this.clear(tx, gap, member.role);
    return total;
  }

  private async clear(tx: Tx, gap: Gap, side: MemberSide): Promise<void> {
    const { booking, period, sessions, starts } = gap;
    if (starts.length > sessions.length) {
      const added = { fromMs: period.start.getTime(), beforeMs: period.end.getTime() };
      await this.lifecycle.updateBooking(tx, booking, { breaks: [...booking.breaks, added] });
    }
    await this.lifecycle.closeSessions(tx, closingsOf(sessions, side, tx.now));
    const first = sessions[0] ?? { ...(await lastPlanned(tx, booking.id)), startsAt: starts[0] };
    const cost = costOf([gap], side, tx.now);
    await this.notices.cancelled(tx, first, side, { ...cost, lastStart: starts.at(-1) });
  }

  private async gapsOf(db: Queryable, member: Member, range: DateRange, now: Date): Promise<Gap[]> {
    assertSensible(range, now);
    const { bookingId: id } = range;
    const bookings = await db.entities(
      Booking,
      { ...partyTo(member), ...(id && { id }) },
      sql`AND status = 'confirmed' ORDER BY caregiver_id, id`
    );
    const jobs = await db.entities(Job, { id: bookings.map(({ jobId }) => jobId) });
    const unstarted = await db.entities(
      CareSession,
      partyTo(member),
      sql`AND closed_at IS NULL AND status IN ('scheduled', 'missed') ORDER BY starts_at`
    );
    const gaps: Gap[] = [];
    for (const booking of bookings) {
      const job = jobs.find((each) => each.id === booking.jobId) as Job;
      const period = periodOf(range, job.timeZone);
      const isWithin = (start: Date): boolean => start >= period.start && start < period.end;
      const sessions = unstarted.filter(
        ({ bookingId, startsAt }) => bookingId === booking.id && isWithin(startsAt)
      );
      const unplanned = booking.extendAt
        ? await this.unplanned(db, { booking, job, period }, now)
        : [];
      const [first, ...others] = [
        ...sessions.map(({ startsAt }) => startsAt),
        ...unplanned.filter(isWithin),
      ].sort((a, b) => a.getTime() - b.getTime());
      if (first) gaps.push({ booking, job, period, sessions, starts: [first, ...others] });
    }
    return gaps;
  }

  private async unplanned(
    db: Queryable,
    { booking, job, period }: Pick<Gap, 'booking' | 'job' | 'period'>,
    now: Date
  ): Promise<Date[]> {
    const last = await lastPlanned(db, booking.id);
    return unplannedUntil({ booking, job, last }, now, period.end).map(({ start }) => start);
  }
}
