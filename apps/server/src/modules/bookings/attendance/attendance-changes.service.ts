import { Injectable } from '@nestjs/common';
import { COMPLETES_ITSELF_AFTER_MS, MINUTE_MS, shifted } from '@tendnest/shared';
import { ReservationsService } from '#modules/availability';
import { SessionChargesService } from '#modules/payments';
import { EventsService, type Tx } from '#platform';
import { sessionClosed } from '../bookings.events';
import { BookingLifecycleService } from '../lifecycle/booking-lifecycle.service';
import { CareSession } from '../sessions/session.entity';

/** Brings a session's record in line with what its two sides agree has happened. */
@Injectable()
export class AttendanceChangesService {
  constructor(
    private readonly lifecycle: BookingLifecycleService,
    private readonly reservations: ReservationsService,
    private readonly charges: SessionChargesService,
    private readonly events: EventsService
  ) {}

  /** Moves the end of a session in progress, under `lockCalendar`. Its price stays. */
  async prolong(tx: Tx, session: CareSession, minutes: number): Promise<void> {
    const { id, clientId, caregiverId, startsAt: start } = session;
    const end = shifted(session.endsAt, minutes * MINUTE_MS);
    await this.reservations.release(tx, [id]);
    await this.reservations.reserve(tx, { caregiverId, clientId, sessions: [{ id, start, end }] });
    const change = { endsAt: end, dueAt: shifted(end, COMPLETES_ITSELF_AFTER_MS) };
    await tx.manager.update(CareSession, id, change);
    this.lifecycle.announceSession(tx, Object.assign(session, change));
  }

  /** Completes and charges, at its booked times, a session that closed as missed. */
  async confirmTookPlace(tx: Tx, session: CareSession): Promise<void> {
    await this.lifecycle.moveSession(tx, session, {
      status: 'completed',
      attendance: 'on_time',
      checkInAt: session.startsAt,
      arrivalConfirmed: true,
      closedAt: tx.now,
    });
    await this.charges.reinstate(tx, session.id);
    await this.events.emit(tx, sessionClosed, { session });
  }
}
