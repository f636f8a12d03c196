import { Injectable, type OnModuleInit } from '@nestjs/common';
import { reopensJob, sessionUpdateEvent, type CancelReason } from '@tendnest/shared';
import sql from 'sql-template-tag';
import { Any } from 'typeorm';
import { ReservationsService } from '#modules/availability';
import { HiringService } from '#modules/jobs';
import { chargeChanged, ChargesService, lockPayer } from '#modules/payments';
import {
  EventsService,
  RealtimeService,
  Refusal,
  type Caller,
  type Queryable,
  type Tx,
} from '#platform';
import { sessionClosed, sessionsClosedTogether, sessionsDisplaced } from '../bookings.events';
import { Booking } from '../booking.entity';
import { PromisesService } from '../sessions/promises.service';
import { CareSession } from '../sessions/session.entity';
import { assertTransition, BOOKING_TRANSITIONS, SESSION_TRANSITIONS } from './transitions.rules';

type Asker = Pick<Caller, 'id' | 'role'>;
type SessionChange = Partial<CareSession> & Pick<CareSession, 'status'>;

export interface Closing {
  session: CareSession;
  change: SessionChange;
  /** What the client pays for it. */
  charge: number;
}

interface SharedChange {
  sessions: CareSession[];
  change: SessionChange;
}

function groupedByChange(closings: Closing[]): Iterable<SharedChange> {
  const groups = new Map<string, SharedChange>();
  for (const { session, change } of closings) {
    const key = JSON.stringify(change);
    const group = groups.get(key) ?? { sessions: [], change };
    group.sessions.push(session);
    groups.set(key, group);
  }
  return groups.values();
}

/** Narrows a search to what the asker is party to. An operator sees everything. */
export function partyTo({ id, role }: Asker): { clientId?: string; caregiverId?: string } {
  if (role === 'operator') return {};
  return role === 'caregiver' ? { caregiverId: id } : { clientId: id };
}

/**
 * Every change of state goes through here. Changes to one client's bookings take turns on the lock
 * that also guards that client's charges, so attendance and money never disagree.
 */
@Injectable()
export class BookingLifecycleService implements OnModuleInit {
  constructor(
    private readonly charges: ChargesService,
    private readonly reservations: ReservationsService,
    private readonly promises: PromisesService,
    private readonly hiring: HiringService,
    private readonly events: EventsService,
    private readonly realtime: RealtimeService
  ) {}

  onModuleInit(): void {
    this.events.on(chargeChanged, async (tx, { reference }) => {
      const session = await tx.manager.findOneBy(CareSession, { id: reference });
      if (session && session.status !== 'proposed') this.announceSession(tx, session);
    });
  }

  async findSession(source: Queryable, asker: Asker, id: string): Promise<CareSession> {
    const wanted = { id, ...partyTo(asker) };
    const [session] = await source.entities(CareSession, wanted, sql`AND status <> 'proposed'`);
    if (!session) throw Refusal.notFound('session');
    return session;
  }

  async lockSession(tx: Tx, asker: Asker, id: string): Promise<CareSession> {
    await lockPayer(tx, (await this.findSession(tx, asker, id)).clientId);
    return this.findSession(tx, asker, id);
  }

  bookingOf(source: Queryable, { bookingId }: CareSession): Promise<Booking> {
    return source.entity(Booking, { id: bookingId });
  }

  async moveSession(tx: Tx, session: CareSession, change: SessionChange): Promise<void> {
    await this.store(tx, [session], change);
    this.announceSession(tx, session);
  }

  /** Ends sessions of one booking for good, settling their charges and freeing their time. */
  async closeSessions(tx: Tx, closings: Closing[]): Promise<void> {
    const first = closings[0]?.session;
    if (!first) return;
    for (const { sessions, change } of groupedByChange(closings)) {
      await this.store(tx, sessions, { ...change, closedAt: tx.now, dueAt: null });
    }
    const sessions = closings.map(({ session }) => session);
    const cancelled = sessions.filter(({ status }) => status === 'cancelled');
    await this.events.emit(tx, sessionsDisplaced, { sessions: cancelled, how: 'cancelled' });
    for (const { session, charge } of closings) {
      const reason = session.checkInAt ? 'late_arrival' : 'cancelled_late';
      if (charge > 0) await this.charges.capture(tx, session.id, { amount: charge, reason });
      await this.events.emit(tx, sessionClosed, { session });
    }
    await this.events.emit(tx, sessionsClosedTogether, { bookingId: first.bookingId, sessions });
    const idOf = ({ session }: Closing): string => session.id;
    await this.charges.release(tx, closings.filter(({ charge }) => charge === 0).map(idOf));
    await this.reservations.release(tx, closings.map(idOf));
    this.announceSession(tx, first);
    await this.finishIfDone(tx, first);
  }

  async updateBooking(tx: Tx, booking: Booking, change: Partial<Booking>): Promise<void> {
    if (change.status) assertTransition(BOOKING_TRANSITIONS, booking.status, change.status);
    await tx.manager.update(Booking, booking.id, change);
    Object.assign(booking, change);
    await this.promises.renew(tx, [booking.id]);
    this.realtime.send(tx, [booking.clientId, booking.caregiverId], sessionUpdateEvent, {
      bookingId: booking.id,
      sessionId: null,
    });
  }

  /** Ends a booking once no session remains or can still be generated. */
  async finishIfDone(tx: Tx, lastClosed: CareSession): Promise<void> {
    const booking = await this.bookingOf(tx, lastClosed);
    if (booking.extendAt) return;
    const { anyOpen, allCancelled } = await tx.one<{ anyOpen: boolean; allCancelled: boolean }>(sql`
      SELECT bool_or(closed_at IS NULL) AS any_open, bool_and(status = 'cancelled') AS all_cancelled
      FROM sessions WHERE booking_id = ${booking.id}`);
    if (anyOpen) return;
    const endReason = booking.endReason ?? (allCancelled ? lastClosed.cancelReason : null);
    if (endReason) await this.cancelBooking(tx, booking, endReason);
    else await this.updateBooking(tx, booking, { status: 'completed' });
  }

  /** Its job reopens, unless the family has stopped wanting it. */
  async cancelBooking(tx: Tx, booking: Booking, endReason: CancelReason): Promise<void> {
    await this.updateBooking(tx, booking, {
      status: 'cancelled',
      endReason,
      expiresAt: null,
      extendAt: null,
    });
    const caregiverLeft = reopensJob(endReason);
    if (booking.confirmedAt && !caregiverLeft) await this.hiring.end(tx, booking.jobId);
    else await this.hiring.reopen(tx, booking.jobId, { caregiverLeft });
  }

  announceSession(tx: Tx, { id, bookingId, clientId, caregiverId }: CareSession): void {
    this.realtime.send(tx, [clientId, caregiverId], sessionUpdateEvent, {
      bookingId,
      sessionId: id,
    });
  }

  private async store(tx: Tx, sessions: CareSession[], change: SessionChange): Promise<void> {
    for (const { status } of sessions) assertTransition(SESSION_TRANSITIONS, status, change.status);
    await tx.manager.update(CareSession, { id: Any(sessions.map(({ id }) => id)) }, change);
    for (const session of sessions) Object.assign(session, change);
  }
}
