import { Injectable, type OnModuleInit } from '@nestjs/common';
import { HOUR_MS, MINUTE_MS, type CancelReason, type PaymentChoice } from '@tendnest/shared';
import { IsNull } from 'typeorm';
import { ReservationsService } from '#modules/availability';
import { firstTwelveWeeks, HiringService, Job } from '#modules/jobs';
import { bookingAuthorised, ChargesService, lockPayer } from '#modules/payments';
import { DeadlinesService, EventsService, newId, Refusal, type Tx } from '#platform';
import { BookingNoticesService } from './lifecycle/booking-notices.service';
import { Booking } from './booking.entity';
import { BookingLifecycleService } from './lifecycle/booking-lifecycle.service';
import { PromisesService } from './sessions/promises.service';
import { SessionPlannerService, type WantedTime } from './sessions/session-planner.service';
import { CareSession } from './sessions/session.entity';

const RESERVED_PER_ATTEMPT_MS = 30 * MINUTE_MS;
const RESERVED_AT_MOST_MS = 2 * HOUR_MS;
/** A booking confirmed any later would count its caregiver late before they had heard of it. */
const PAYABLE_AFTER_START_MS = 5 * MINUTE_MS;

function reservedUntil(booking: Booking, first: CareSession, now: Date): Date {
  return new Date(
    Math.min(
      now.getTime() + RESERVED_PER_ATTEMPT_MS,
      booking.createdAt.getTime() + RESERVED_AT_MOST_MS,
      first.startsAt.getTime() + PAYABLE_AFTER_START_MS
    )
  );
}

function isPayable({ expiresAt }: Booking, now: Date): boolean {
  return expiresAt !== null && expiresAt > now;
}

/** Takes a booking from the choice of a caregiver to its confirmation. */
@Injectable()
export class BookingsService implements OnModuleInit {
  constructor(
    private readonly lifecycle: BookingLifecycleService,
    private readonly planner: SessionPlannerService,
    private readonly promises: PromisesService,
    private readonly hiring: HiringService,
    private readonly reservations: ReservationsService,
    private readonly charges: ChargesService,
    private readonly notices: BookingNoticesService,
    private readonly events: EventsService,
    private readonly deadlines: DeadlinesService
  ) {}

  onModuleInit(): void {
    this.events.on(bookingAuthorised, async (tx, { bookingId }) => {
      const booking = await tx.manager.findOneByOrFail(Booking, { id: bookingId });
      // A booking that is overdue is left to its deadline, which releases the hold.
      if (isPayable(booking, tx.now)) await this.confirmPaid(tx, booking);
    });
    this.deadlines.watch({
      name: 'expire unpaid bookings',
      entity: Booking,
      column: 'expiresAt',
      lockFirst: (tx, { clientId }) => lockPayer(tx, clientId),
      handle: (tx, booking) => this.drop(tx, booking, 'expired'),
    });
  }

  /** Resolves to the booking's id, which is the same for a repeated request. */
  async accept(tx: Tx, clientId: string, applicationId: string): Promise<string> {
    const bookingId = newId();
    const { job, ...hire } = await this.hiring.take(tx, { applicationId, clientId, bookingId });
    if (job.bookingId && job.bookingId !== bookingId) return job.bookingId;
    await this.reserve(tx, job, { ...hire, bookingId });
    return bookingId;
  }

  /** Makes the booking of a job just filled, which keeps its caregiver's time until it is paid for. */
  async reserve(
    tx: Tx,
    job: Job,
    { bookingId, caregiverId, rate }: { bookingId: string; caregiverId: string; rate: number }
  ): Promise<void> {
    await this.charges.assertNoDebt(tx, job.clientId);

    const times = firstTwelveWeeks(job, tx.now).sessions;
    if (times.length === 0) {
      throw Refusal.conflict(
        'job_started',
        'This job has already started. Post it for a new time.'
      );
    }
    const booking = await this.create(tx, bookingId, { ...job, rate }, caregiverId);
    const sessions = await this.planner.plan(tx, booking, job, times);
    const first = sessions.find(({ cancelReason }) => !cancelReason);
    if (!first) {
      throw Refusal.conflict(
        'already_booked',
        `This caregiver is no longer free at that time. Choose another ${job.direct ? 'day' : 'applicant'}.`
      );
    }
    await tx.manager.update(Booking, bookingId, {
      expiresAt: reservedUntil(booking, first, tx.now),
    });
    await this.promises.renew(tx, [bookingId]);
  }

  /** Commits an attempt to pay. Its outcome confirms the booking, whenever that arrives. */
  async attemptPayment(tx: Tx, clientId: string, id: string, choice: PaymentChoice): Promise<void> {
    const booking = await this.lock(tx, clientId, id);
    if (booking.confirmedAt && booking.status !== 'cancelled') return;
    const [first] = await this.sessionsToPayFor(tx, booking);
    if (!first || !isPayable(booking, tx.now)) {
      throw Refusal.conflict(
        'booking_ended',
        'This booking is no longer reserved. Go back to the job to choose a caregiver again.'
      );
    }
    await tx.manager.update(Booking, id, { expiresAt: reservedUntil(booking, first, tx.now) });
    await this.charges.attempt(tx, id, choice);
  }

  async changeCard(tx: Tx, clientId: string, id: string, cardId: string): Promise<void> {
    const { status } = await this.lock(tx, clientId, id);
    if (status === 'pending_payment') {
      throw Refusal.conflict('not_confirmed', 'Choose the card as you confirm this booking.');
    }
    if (status !== 'confirmed') throw Refusal.conflict('booking_ended', 'This booking has ended.');
    await this.charges.changeCard(tx, { orderId: id, payerId: clientId }, cardId);
  }

  async abandon(tx: Tx, clientId: string, id: string): Promise<void> {
    const booking = await this.lock(tx, clientId, id);
    if (booking.confirmedAt) {
      throw Refusal.conflict(
        'already_confirmed',
        'This booking has been confirmed. You can cancel it from your schedule.'
      );
    }
    if (booking.status === 'pending_payment') await this.drop(tx, booking, 'client');
  }

  /** Undoes a booking that was never paid for. */
  async drop(tx: Tx, booking: Booking, reason: CancelReason): Promise<void> {
    const sessions = await this.sessionsToPayFor(tx, booking);
    await this.charges.releaseOrder(tx, booking.id);
    await this.reservations.release(
      tx,
      sessions.map(({ id }) => id)
    );
    await tx.manager.delete(CareSession, { bookingId: booking.id });
    await this.lifecycle.cancelBooking(tx, booking, reason);
    if (sessions[0] && reason !== 'client') await this.notices.dropped(tx, sessions[0], booking);
  }

  /** Books a locked job whose first sessions were held before the caregiver said yes. */
  async confirmHeld(
    tx: Tx,
    { job, caregiverId, times }: { job: Job; caregiverId: string; times: WantedTime[] }
  ): Promise<{ bookingId: string; sessionId: string }> {
    const booking = await this.create(tx, newId(), job, caregiverId);
    const sessions = await this.planner.plan(tx, booking, job, times);
    const first = sessions.find(({ cancelReason }, index) => !cancelReason && times[index]?.heldAs);
    if (!first) {
      throw Refusal.conflict('not_free', 'You have a session or time off then.');
    }
    await this.confirm(tx, booking, job);
    for (const [index, session] of sessions.entries()) {
      if (session.cancelReason && !times[index]?.leftOut) await this.notices.skipped(tx, session);
    }
    return { bookingId: booking.id, sessionId: first.id };
  }

  private async confirmPaid(tx: Tx, booking: Booking): Promise<void> {
    const job = await tx.manager.findOneByOrFail(Job, { id: booking.jobId });
    await this.hiring.confirm(tx, job.id);
    await this.confirm(tx, booking, job);
  }

  private async confirm(tx: Tx, booking: Booking, job: Job): Promise<void> {
    // The twelve weeks count from the first session, and only then begin to roll.
    const planned = firstTwelveWeeks(job, booking.createdAt);
    const extendAt = (planned.nextStart && planned.sessions[0]?.start) ?? null;
    const sessions = await this.sessionsToPayFor(tx, booking);
    await this.planner.publish(tx, booking);
    await this.lifecycle.updateBooking(tx, booking, {
      status: 'confirmed',
      confirmedAt: tx.now,
      expiresAt: null,
      extendAt,
    });
    if (sessions[0]) await this.notices.confirmed(tx, sessions[0], sessions.length, job);
  }

  private async create(tx: Tx, id: string, job: Job, caregiverId: string): Promise<Booking> {
    const booking = tx.manager.create(Booking, {
      id,
      jobId: job.id,
      clientId: job.clientId,
      caregiverId,
      rate: job.rate,
      status: 'pending_payment',
      createdAt: tx.now,
    });
    await tx.manager.insert(Booking, booking);
    return booking;
  }

  private async lock(tx: Tx, clientId: string, id: string): Promise<Booking> {
    await lockPayer(tx, clientId);
    const booking = await tx.manager.findOneBy(Booking, { id, clientId });
    if (!booking) throw Refusal.notFound('booking');
    return booking;
  }

  private sessionsToPayFor(tx: Tx, booking: Booking): Promise<CareSession[]> {
    return tx.manager.find(CareSession, {
      where: { bookingId: booking.id, status: 'proposed', cancelReason: IsNull() },
      order: { startsAt: 'ASC' },
    });
  }
}
