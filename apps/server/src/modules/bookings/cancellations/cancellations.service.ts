import { Injectable, type OnModuleInit } from '@nestjs/common';
import type {
  CancellationCost,
  CancelReason,
  CancelScope,
  MemberSide,
  RouteOutput,
  sessionRoutes,
} from '@tendnest/shared';
import sql from 'sql-template-tag';
import { In, IsNull, MoreThanOrEqual, type FindOptionsWhere } from 'typeorm';
import { accountClosing, memberSuspended, personBlocked } from '#modules/accounts';
import { adjoinsUnsecured, chargeUnsecured } from '#modules/payments';
import {
  Clock,
  CurrencyService,
  EventsService,
  Refusal,
  type Caller,
  type Queryable,
  type Tx,
} from '#platform';
import { missedAt } from '../attendance/attendance.rules';
import { BookingNoticesService } from '../lifecycle/booking-notices.service';
import { Booking } from '../booking.entity';
import { BookingsService } from '../bookings.service';
import { LIVE_BOOKING } from '../lifecycle/member-locks';
import { closingsOf, costOfCancelling, freeUntil } from './cancellation.rules';
import { openSessionsOf } from './open-sessions';
import { BookingLifecycleService, partyTo } from '../lifecycle/booking-lifecycle.service';
import { CareSession } from '../sessions/session.entity';

type Quoted = Pick<CareSession, 'startsAt' | 'amount' | 'movedLate' | 'checkInAt' | 'closedAt'>;

const isUnstarted = ({ checkInAt, closedAt }: Quoted): boolean => !checkInAt && !closedAt;

function assertCancellable({ checkInAt, closedAt }: Quoted, side: MemberSide): void {
  if (closedAt) throw Refusal.conflict('session_over', 'This session has ended or was cancelled.');
  if (checkInAt) {
    const instead =
      side === 'client' ? 'If something is wrong, report a problem.' : 'Check out instead.';
    throw Refusal.conflict(
      'session_started',
      `Care has started, so it can't be cancelled. ${instead}`
    );
  }
}

/** Every way that sessions end before their care starts. */
@Injectable()
export class CancellationsService implements OnModuleInit {
  constructor(
    private readonly lifecycle: BookingLifecycleService,
    private readonly bookings: BookingsService,
    private readonly notices: BookingNoticesService,
    private readonly currency: CurrencyService,
    private readonly events: EventsService,
    private readonly clock: Clock
  ) {}

  onModuleInit(): void {
    this.events.on(chargeUnsecured, (tx, { reference }) => this.cancelUnsecured(tx, reference));
    this.events.on(personBlocked, (tx, { blockerId, clientId, caregiverId }) =>
      this.endAll(
        tx,
        { id: clientId, role: 'client' },
        blockerId === clientId ? 'client' : 'caregiver',
        caregiverId
      )
    );
    this.events.on(memberSuspended, (tx, { userId, role }) =>
      this.endAll(tx, { id: userId, role }, 'suspension')
    );
    this.events.on(accountClosing, (tx, { userId, role }) =>
      role === 'newcomer' ? undefined : this.endAll(tx, { id: userId, role }, role)
    );
  }

  async quote(
    source: Queryable,
    caller: Caller<MemberSide>,
    id: string
  ): Promise<RouteOutput<typeof sessionRoutes.cancellationQuote>> {
    const [session, ...later] = await source.rows<Quoted & { continues: boolean }>(
      sql`
        SELECT s.starts_at, s.amount, s.moved_late, s.check_in_at, s.closed_at,
          b.extend_at IS NOT NULL AS continues
        FROM sessions asked
        JOIN bookings b ON b.id = asked.booking_id
        JOIN sessions s ON s.booking_id = b.id AND s.starts_at >= asked.starts_at
        WHERE asked.id = ${id} AND asked.status <> 'proposed'
          AND ${caller.id} IN (asked.client_id, asked.caregiver_id)
        ORDER BY s.id <> asked.id, s.starts_at`,
      { prepared: true }
    );
    if (!session) throw Refusal.notFound('session');
    assertCancellable(session, caller.role);
    const rest = [session, ...later.filter(isUnstarted)];
    const now = this.clock.now();
    const isOverdue = now >= session.startsAt && now < missedAt(session);
    const movedLate = session.movedLate && caller.role === 'client';
    return {
      session: costOfCancelling([session], caller.role, now),
      rest: rest.length > 1 || session.continues ? costOfCancelling(rest, caller.role, now) : null,
      freeUntil: now < freeUntil(session) && !movedLate ? freeUntil(session) : null,
      freeFrom: isOverdue ? missedAt(session) : null,
      movedLate,
    };
  }

  /** What deleting the member's account, or their blocking `otherId`, would cancel. */
  async quoteFor(
    source: Queryable,
    memberId: string,
    otherId?: string
  ): Promise<CancellationCost & { inProgress: boolean }> {
    const { toCancel, inProgress } = await openSessionsOf(source, memberId, otherId);
    // An unpaid booking's sessions are on no schedule, and cost nothing.
    const booked = toCancel.filter(({ status }) => status !== 'proposed');
    const side = booked[0]?.clientId === memberId ? 'client' : 'caregiver';
    return {
      ...costOfCancelling(booked, side, this.clock.now()),
      inProgress: inProgress.length > 0,
    };
  }

  async cancel(
    tx: Tx,
    caller: Caller<MemberSide>,
    id: string,
    { scope, expectedCost }: { scope: CancelScope; expectedCost: number }
  ): Promise<void> {
    const session = await this.lifecycle.lockSession(tx, caller, id);
    if (session.status !== 'cancelled') assertCancellable(session, caller.role);
    const sessions =
      scope === 'rest' ? await this.restFrom(tx, session) : await this.unstarted(tx, { id });
    if (sessions.length === 0) return;
    const { cost } = costOfCancelling(sessions, caller.role, tx.now);
    if (cost !== expectedCost) {
      const price = cost > 0 ? `now costs ${this.currency.text(cost)}` : 'is now free';
      throw Refusal.conflict(
        'cost_changed',
        `Cancelling ${price}. Nothing has been cancelled yet.`
      );
    }
    if (scope === 'rest') {
      await this.cutShort(tx, await this.lifecycle.bookingOf(tx, session), caller.role);
    }
    await this.close(tx, sessions, caller.role);
  }

  private async cancelUnsecured(tx: Tx, id: string): Promise<void> {
    const [session] = await this.unstarted(tx, { id });
    if (!session) return;
    const { isSecond } = await tx.one<{ isSecond: boolean }>(
      sql`SELECT ${adjoinsUnsecured(sql`${id}`)} AS is_second`
    );
    if (!isSecond) return this.close(tx, [session], 'unsecured');
    await this.cutShort(tx, await this.lifecycle.bookingOf(tx, session), 'unsecured');
    await this.close(tx, await this.restFrom(tx, session), 'unsecured');
  }

  /** A session in progress runs to its end; all else of the member's, or all with one caregiver, stops. */
  private async endAll(
    tx: Tx,
    member: Parameters<typeof partyTo>[0],
    reason: CancelReason,
    caregiverId?: string
  ): Promise<void> {
    const parties = { ...partyTo(member), ...(caregiverId && { caregiverId }) };
    const { toCancel } = await openSessionsOf(tx, member.id, caregiverId);
    for (const booking of await tx.manager.findBy(Booking, { ...parties, ...LIVE_BOOKING })) {
      const ids = toCancel.filter(({ bookingId }) => bookingId === booking.id).map(({ id }) => id);
      await this.end(tx, booking, ids, reason);
    }
  }

  private async end(tx: Tx, booking: Booking, ids: string[], reason: CancelReason): Promise<void> {
    if (booking.status === 'pending_payment') return this.bookings.drop(tx, booking, reason);
    const open = { bookingId: booking.id, closedAt: IsNull() };
    if (!(await tx.manager.existsBy(CareSession, open))) {
      return this.lifecycle.cancelBooking(tx, booking, reason);
    }
    await this.cutShort(tx, booking, reason);
    await this.close(tx, await this.unstarted(tx, { id: In(ids) }), reason);
  }

  private cutShort(tx: Tx, booking: Booking, endReason: CancelReason): Promise<void> {
    return this.lifecycle.updateBooking(tx, booking, { endReason, extendAt: null });
  }

  /** Cancels sessions of one booking, and tells whoever did not ask for it once. */
  private async close(tx: Tx, sessions: CareSession[], cancelReason: CancelReason): Promise<void> {
    const [first] = sessions;
    if (!first) return;
    await this.lifecycle.closeSessions(tx, closingsOf(sessions, cancelReason, tx.now));
    await this.notices.cancelled(
      tx,
      first,
      cancelReason,
      costOfCancelling(sessions, cancelReason, tx.now)
    );
  }

  private restFrom(
    source: Queryable,
    { bookingId, startsAt }: CareSession
  ): Promise<CareSession[]> {
    return this.unstarted(source, { bookingId, startsAt: MoreThanOrEqual(startsAt) });
  }

  private unstarted(
    source: Queryable,
    where: FindOptionsWhere<CareSession>
  ): Promise<CareSession[]> {
    return source.manager.find(CareSession, {
      where: { ...where, closedAt: IsNull(), status: In(['scheduled', 'missed']) },
      order: { startsAt: 'ASC' },
    });
  }
}
