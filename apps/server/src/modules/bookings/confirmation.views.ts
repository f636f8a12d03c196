import { Injectable } from '@nestjs/common';
import {
  heldAtConfirmation,
  HOLD_AHEAD_MS,
  minutesOf,
  shifted,
  totalOf,
  usualWeekOf,
  type confirmationSchema,
  type Interval,
  type PaymentOutcome,
} from '@tendnest/shared';
import sql from 'sql-template-tag';
import type { z } from 'zod';
import { personJson } from '#modules/accounts';
import { ChargesService, holdLasts, orderCardJson } from '#modules/payments';
import { Clock, DatabaseService, Refusal } from '#platform';
import { freeUntil, lateCancellationCost } from './cancellations/cancellation.rules';

type Confirmation = z.output<typeof confirmationSchema>;

interface OpenSession extends Interval {
  id: string;
  amount: number;
  clashes: boolean;
  isHeld: boolean;
  secured: boolean;
  movedLate: boolean;
}

type Heading = Pick<
  Confirmation,
  | 'id'
  | 'jobId'
  | 'direct'
  | 'status'
  | 'endReason'
  | 'title'
  | 'careType'
  | 'timeZone'
  | 'caregiver'
  | 'rate'
  | 'reservedUntil'
  | 'continues'
  | 'card'
>;

/** What Confirm & Pay shows, read from the very sessions that will be charged. */
@Injectable()
export class ConfirmationViews {
  constructor(
    private readonly database: DatabaseService,
    private readonly charges: ChargesService,
    private readonly clock: Clock
  ) {}

  async read(clientId: string, id: string): Promise<Confirmation> {
    // The outcome is read first, so that "authorised" never comes with an unconfirmed booking.
    const payment = await this.charges.outcome(this.database, id);
    const [heading, open] = await Promise.all([this.heading(clientId, id), this.openSessions(id)]);
    const now = this.clock.now();
    const sessions = open.filter(({ clashes }) => !clashes);
    const isUnpaid = heading.status === 'pending_payment';
    const held = isUnpaid
      ? heldAtConfirmation(sessions, now)
      : sessions.filter(({ isHeld }) => isHeld);
    const [first] = sessions;
    const outlasting = held.find(({ end, secured }) => !(isUnpaid ? holdLasts(now, end) : secured));
    const deadline = first && !first.movedLate && freeUntil({ startsAt: first.start });
    const [total, heldNow] = [totalOf(sessions).amount, totalOf(held).amount];
    const week = usualWeekOf(sessions);
    return {
      ...heading,
      sessions: sessions.map((session) => ({ ...session, heldNow: held.includes(session) })),
      clashes: open.filter(({ clashes }) => clashes),
      minutes: sessions.reduce((sum, session) => sum + minutesOf(session), 0),
      total,
      perWeek: week && totalOf(week).amount,
      heldNow,
      heldLater: total - heldNow,
      holdAgainAt: outlasting ? shifted(outlasting.start, -HOLD_AHEAD_MS) : null,
      freeCancellationUntil: deadline && deadline > now ? deadline : null,
      lateCancellationCost: lateCancellationCost(first?.amount ?? 0),
      payment,
    };
  }

  /** Gives the provider a few seconds to answer for the latest attempt. */
  async awaitPayment(
    clientId: string,
    id: string
  ): Promise<PaymentOutcome & { booking: Confirmation }> {
    const { status } = await this.heading(clientId, id);
    if (status === 'pending_payment') await this.charges.awaitOutcome(id);
    const booking = await this.read(clientId, id);
    return { ...booking.payment, booking };
  }

  private async heading(clientId: string, id: string): Promise<Heading> {
    const heading = await this.database.row<Heading>(
      sql`
        SELECT b.id, b.job_id, b.status, b.end_reason, b.rate, b.expires_at AS reserved_until,
          j.direct, j.title, j.care_type, j.time_zone, ${personJson('u')} AS caregiver,
          b.extend_at IS NOT NULL OR b.status = 'pending_payment' AND coalesce(j.ends_at, 'infinity') > (
            SELECT ends_at FROM sessions WHERE booking_id = b.id ORDER BY starts_at DESC LIMIT 1
          ) AS continues, ${orderCardJson(sql`b.id`)} AS card
        FROM bookings b
        JOIN jobs j ON j.id = b.job_id
        JOIN users u ON u.id = b.caregiver_id
        WHERE b.id = ${id} AND b.client_id = ${clientId}`,
      { prepared: true }
    );
    if (!heading) throw Refusal.notFound('booking');
    return heading;
  }

  private openSessions(bookingId: string): Promise<OpenSession[]> {
    return this.database.rows<OpenSession>(
      sql`
        SELECT s.id, s.starts_at AS start, s.ends_at AS "end", s.amount,
          s.cancel_reason IS NOT NULL AS clashes, c.status = 'authorised' AS is_held, c.secured,
          s.moved_late
        FROM sessions s LEFT JOIN charges c ON c.reference = s.id
        WHERE s.booking_id = ${bookingId} AND s.closed_at IS NULL
        ORDER BY s.starts_at`,
      { prepared: true }
    );
  }
}
