import { Injectable, type OnModuleInit } from '@nestjs/common';
import {
  amountForMinutes,
  minutesOf,
  MISSED_AFTER_MS,
  shifted,
  type Interval,
} from '@tendnest/shared';
import { lockCalendar, ReservationsService } from '#modules/availability';
import { Job } from '#modules/jobs';
import { careItem, ChargesService, lockPayer } from '#modules/payments';
import { DeadlinesService, newId, type Tx } from '#platform';
import { BookingNoticesService } from '../lifecycle/booking-notices.service';
import { Booking } from '../booking.entity';
import { BookingLifecycleService } from '../lifecycle/booking-lifecycle.service';
import { overlapping } from './overlap.rules';
import { CareSession } from './session.entity';
import { lastPlanned, PLANNED_MS, unplannedTimes } from './unplanned';

export interface WantedTime extends Interval {
  /** The reference of its charge, if that was held before the booking existed. */
  heldAs?: string;
  /** Both sides agreed to do without it. */
  leftOut?: boolean;
  movedFrom?: Date;
}

type Slot = WantedTime & { id: string };

/** Turns a job's timetable into sessions, and keeps twelve weeks of them ahead. */
@Injectable()
export class SessionPlannerService implements OnModuleInit {
  constructor(
    private readonly lifecycle: BookingLifecycleService,
    private readonly reservations: ReservationsService,
    private readonly charges: ChargesService,
    private readonly notices: BookingNoticesService,
    private readonly deadlines: DeadlinesService
  ) {}

  onModuleInit(): void {
    this.deadlines.watch({
      name: 'extend bookings',
      entity: Booking,
      column: 'extendAt',
      lockFirst: async (tx, { caregiverId, clientId }) => {
        await lockCalendar(tx, caregiverId);
        await lockPayer(tx, clientId);
      },
      handle: (tx, booking) => this.extend(tx, booking),
    });
  }

  /** Reserves each time that the caregiver is free for and opens its charge; the rest are skipped. */
  async plan(tx: Tx, booking: Booking, job: Job, times: WantedTime[]): Promise<CareSession[]> {
    const { id: orderId, clientId, caregiverId } = booking;
    const slots = times.map((time) => ({ ...time, id: newId() }));
    const promisesFrom = booking.confirmedAt ? booking.id : undefined;
    // By applying, the caregiver agreed to any hours outside their usual week.
    const disregarded = { promisesFrom, usualWeek: true };
    const lost = [
      ...(await this.reservations.clashes(tx, caregiverId, slots, disregarded)),
      ...slots.filter(({ leftOut }) => leftOut),
      ...overlapping(slots),
    ];
    const skipped = new Set(lost.map(({ id }) => id));
    const free = slots.filter(({ id }) => !skipped.has(id));
    const sessions = await this.store(tx, booking, job, slots, skipped);
    const payee = { orderId, payeeId: caregiverId };
    for (const { heldAs, id, start, end } of slots) {
      if (!heldAs) continue;
      if (skipped.has(id)) await this.charges.release(tx, [heldAs]);
      else await this.charges.assign(tx, heldAs, { ...payee, reference: id, start, end });
    }
    const unheld = free.filter(({ heldAs }) => !heldAs);
    if (unheld.length > 0) {
      await this.charges.open(
        tx,
        { ...payee, payerId: clientId, careType: job.careType, timeZone: job.timeZone },
        unheld.map((slot) => ({
          ...slot,
          reference: slot.id,
          items: [careItem(booking.rate, minutesOf(slot))],
        }))
      );
    }
    return sessions;
  }

  /** Stores a session for each slot, and reserves the time of those that are not `skipped`. */
  private async store(
    tx: Tx,
    booking: Booking,
    job: Job,
    slots: Slot[],
    skipped = new Set<string>()
  ): Promise<CareSession[]> {
    const { id: bookingId, clientId, caregiverId } = booking;
    const kept = slots.filter(({ id }) => !skipped.has(id));
    await this.reservations.reserve(tx, { caregiverId, clientId, sessions: kept });
    const sessions = slots.map(({ id, start, end, movedFrom }) =>
      tx.manager.create(CareSession, {
        id,
        bookingId,
        clientId,
        caregiverId,
        careType: job.careType,
        startsAt: start,
        endsAt: end,
        movedFrom,
        rate: booking.rate,
        amount: amountForMinutes(booking.rate, minutesOf({ start, end })),
        status: 'proposed',
        cancelReason: skipped.has(id) ? 'clash' : null,
      })
    );
    await tx.manager.insert(CareSession, sessions);
    return sessions;
  }

  /** Puts a booking's proposed sessions on both schedules. */
  async publish(tx: Tx, { id: bookingId }: Booking): Promise<void> {
    const proposed = { bookingId, status: 'proposed' } as const;
    await tx.manager.update(
      CareSession,
      { ...proposed, cancelReason: 'clash' },
      { status: 'cancelled', closedAt: tx.now }
    );
    await tx.manager.update(CareSession, proposed, {
      status: 'scheduled',
      dueAt: () => `starts_at + interval '${MISSED_AFTER_MS} milliseconds'`,
    });
  }

  private async extend(tx: Tx, booking: Booking): Promise<void> {
    const job = await tx.manager.findOneByOrFail(Job, { id: booking.jobId });
    const last = await lastPlanned(tx, booking.id);
    const due = unplannedTimes({ booking, job, last }, tx.now, shifted(tx.now, PLANNED_MS + 1));
    const sessions = await this.plan(tx, booking, job, due.times);
    await this.publish(tx, booking);
    const extendAt = due.nextStart && shifted(due.nextStart, -PLANNED_MS);
    await this.lifecycle.updateBooking(tx, booking, { extendAt });
    for (const session of sessions) {
      if (session.cancelReason) await this.notices.skipped(tx, session);
    }
    await this.lifecycle.finishIfDone(tx, last);
  }
}
