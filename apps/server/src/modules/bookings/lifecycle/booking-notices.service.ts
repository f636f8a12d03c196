import { Injectable } from '@nestjs/common';
import {
  countText,
  dayAndTimeText,
  dayText,
  durationText,
  FORMER_MEMBER,
  HOUR_MS,
  shifted,
  timeText,
  type CancellationCost,
  type CancelReason,
} from '@tendnest/shared';
import sql from 'sql-template-tag';
import { readerZone } from '#modules/accounts';
import type { Job } from '#modules/jobs';
import { NotificationsService, type Notice } from '#modules/notifications';
import { CurrencyService, type Tx } from '#platform';
import { checksOf, missedAt } from '../attendance/attendance.rules';
import type { Booking } from '../booking.entity';
import type { CareSession } from '../sessions/session.entity';

export interface Wording {
  client: string;
  caregiver: string;
  /** The session's start. */
  when: string;
  /** The time of day now, at the address. */
  time: string;
  /** Words any other moment as `when` is worded. */
  dayAndTime: (moment: Date) => string;
  timeZone: string;
}

interface Notices {
  toClient?: Notice;
  toCaregiver?: Notice;
}

const HOW_TO_DISPUTE = "If that isn't right, report a problem from the session.";

const NAMELESS = { client: FORMER_MEMBER, caregiver: FORMER_MEMBER };

const missedKey = ({ id }: CareSession): string => `missed:${id}`;
const lateKey = ({ id }: CareSession): string => `late:${id}`;

/** News of a session is needed before it begins, or within the hour once it has. */
function newsDeadline({ startsAt, endsAt }: CareSession, now: Date): Date | undefined {
  if (now < startsAt) return startsAt;
  return now < endsAt ? shifted(now, HOUR_MS) : undefined;
}

/** What each side is told as a booking goes on. */
@Injectable()
export class BookingNoticesService {
  constructor(
    private readonly notifications: NotificationsService,
    private readonly currency: CurrencyService
  ) {}

  /** A request is confirmed by the caregiver, when the family may have put the phone down. */
  confirmed(tx: Tx, first: CareSession, sessions: number, { urgent, direct }: Job): Promise<void> {
    return this.tell(tx, first, ({ client, caregiver, when }) => {
      const notice = { kind: 'booking_confirmed', title: 'Booking confirmed' };
      const times = sessions > 1 ? `${countText(sessions, 'session')} from ${when}` : when;
      return {
        toClient: {
          ...notice,
          body: `${caregiver} is booked for ${times}.`,
          urgent,
          alertIfUnseen: direct,
        },
        toCaregiver: { ...notice, body: `${client} booked you for ${times}.`, urgent: !direct },
      };
    });
  }

  dropped(tx: Tx, first: CareSession, { jobId, endReason }: Booking): Promise<void> {
    const why = endReason === 'expired' ? "wasn't paid for in time" : 'can no longer go ahead';
    return this.tell(tx, first, ({ caregiver, when }) => ({
      toClient: {
        kind: 'booking_dropped',
        title: "Your booking wasn't confirmed",
        body: `Care with ${caregiver} on ${when} ${why}. You haven't been charged.`,
        subject: { type: 'job', id: jobId },
        urgent: true,
      },
    }));
  }

  skipped(tx: Tx, session: CareSession): Promise<void> {
    const notice = { kind: 'session_skipped', title: 'A session was skipped' };
    return this.tell(tx, session, ({ client, caregiver, when }) => ({
      toClient: { ...notice, body: `${caregiver} isn't free on ${when}. You won't pay for it.` },
      toCaregiver: {
        ...notice,
        body: `You aren't free on ${when}, so that session with ${client} is left out.`,
      },
    }));
  }

  async checkedIn(tx: Tx, session: CareSession): Promise<void> {
    const isLate = tx.now >= missedAt(session);
    if (isLate) await this.notifications.withdraw(tx, [missedKey(session), lateKey(session)]);
    const isFromStart = session.checkInAt !== null && session.checkInAt < tx.now;
    await this.tell(tx, session, ({ client, caregiver, time }) => {
      const kind = 'session_started';
      if (session.arrivalConfirmed) {
        const body = isFromStart
          ? `${client} confirmed that you were there from the start, so you're paid in full and not marked late.`
          : `${client} confirmed your arrival at ${time}.`;
        return { toCaregiver: { kind, title: "You're checked in", body } };
      }
      const arrival = `${caregiver} checked in at ${time}.`;
      if (!isLate) {
        return { toClient: { kind, title: 'Your caregiver has arrived', body: arrival } };
      }
      return {
        toClient: {
          kind: 'late_check_in',
          title: 'Your caregiver arrived late',
          body: `${arrival} You pay only from then: ${this.currency.text(session.amount)}. If that isn't right, confirm that they were on time or report a problem.`,
          key: lateKey(session),
          urgent: true,
        },
      };
    });
  }

  checkInUndone(tx: Tx, session: CareSession): Promise<void> {
    const outcome = session.closedAt ? 'is cancelled' : 'is still booked';
    return this.tell(tx, session, ({ caregiver, when }) => ({
      toClient: {
        kind: 'check_in_undone',
        title: 'The check-in was undone',
        body: `${caregiver} checked out before the start. You haven't been charged, and the session on ${when} ${outcome}.`,
        urgent: true,
      },
    }));
  }

  missed(tx: Tx, session: CareSession): Promise<void> {
    const notice = { kind: 'session_missed', urgent: true, key: missedKey(session) };
    const isOver = tx.now >= session.endsAt;
    return this.tell(tx, session, ({ client, caregiver, when }) => ({
      toClient: {
        ...notice,
        title: "Your caregiver hasn't checked in",
        body: `${caregiver} was due on ${when}. ${
          isOver
            ? "You won't be charged. If they did come, confirm it in the app."
            : "Cancel for free, or confirm it if they're with you."
        }`,
      },
      toCaregiver: {
        ...notice,
        title: "You haven't checked in",
        body: `${client} expected you on ${when}. ${
          isOver
            ? 'We have no check-in, so it counts as missed. If you were there, ask them in the app to confirm it.'
            : "Check in when you arrive; you're paid from then. If you were on time, ask them to confirm it."
        }`,
      },
    }));
  }

  completed(tx: Tx, session: CareSession): Promise<void> {
    const { checkOut } = checksOf(session);
    return this.tell(tx, session, ({ caregiver, when, time }) => {
      if (!checkOut) {
        const notice = { kind: 'no_check_out', title: 'Completed with no check-out' };
        const body = `The session on ${when} was completed at its booked length.`;
        return {
          toClient: { ...notice, body: `${body} ${HOW_TO_DISPUTE}` },
          toCaregiver: { ...notice, body },
        };
      }
      const leaving = `${caregiver} checked out at ${time}`;
      return {
        toClient:
          checkOut.minutesOff > 0
            ? {
                kind: 'early_check_out',
                title: 'Your caregiver left early',
                body: `${leaving}, ${durationText(checkOut.minutesOff)} before the end. ${HOW_TO_DISPUTE}`,
              }
            : { kind: 'session_completed', title: 'Session completed', body: `${leaving}.` },
      };
    });
  }

  cancelled(
    tx: Tx,
    first: CareSession,
    reason: CancelReason,
    { sessions, cost, lastStart }: CancellationCost & { lastStart?: Date }
  ): Promise<void> {
    return this.tell(tx, first, ({ client, caregiver, when, timeZone }) => {
      const until = lastStart ? ` to ${dayText(lastStart, timeZone)}` : '';
      const title = sessions > 1 ? 'Sessions cancelled' : 'Session cancelled';
      const what = sessions > 1 ? `every session from ${when}${until}` : `the session on ${when}`;
      const saying = (body: string): Notice => ({
        kind: 'session_cancelled',
        title,
        body,
        urgent: true,
        ends: missedKey(first),
      });
      if (reason === 'client') {
        const pay = cost > 0 ? ` They pay ${this.currency.text(cost)} for cancelling late.` : '';
        const after = first.attendance === 'no_show' ? ", after you didn't check in" : '';
        return { toCaregiver: saying(`${client} cancelled ${what}${after}.${pay}`) };
      }
      if (reason === 'caregiver') {
        return { toClient: saying(`${caregiver} cancelled ${what}. You won't be charged.`) };
      }
      const why = reason === 'unsecured' ? " because the payment couldn't be secured" : '';
      return {
        toClient: saying(`We cancelled ${what} with ${caregiver}${why}. You won't be charged.`),
        toCaregiver: saying(`We cancelled ${what} with ${client}${why}. Please don't go.`),
      };
    });
  }

  /**
   * Unless a notice says otherwise, it opens the session and has its `newsDeadline`.
   * Urgent news still arrives if the other side deletes their account.
   */
  async tell(tx: Tx, session: CareSession, write: (wording: Wording) => Notices): Promise<void> {
    const { id, bookingId, clientId, caregiverId, startsAt } = session;
    const { timeZone, clientZone, caregiverZone, ...names } = await tx.one<{
      client: string;
      caregiver: string;
      timeZone: string;
      clientZone: string;
      caregiverZone: string;
    }>(sql`
      SELECT j.time_zone,
        ${readerZone(clientId)} AS client_zone, ${readerZone(caregiverId)} AS caregiver_zone,
        (SELECT display_name FROM users WHERE id = b.client_id) AS client,
        (SELECT display_name FROM users WHERE id = b.caregiver_id) AS caregiver
      FROM bookings b JOIN jobs j ON j.id = b.job_id WHERE b.id = ${bookingId}`);
    const writtenFor = (zone: string, naming = names): Notices =>
      write({
        ...naming,
        timeZone,
        when: dayAndTimeText(startsAt, timeZone, zone),
        time: timeText(tx.now, timeZone, zone),
        dayAndTime: (moment) => dayAndTimeText(moment, timeZone, zone),
      });
    for (const [side, readerId, zone, aboutId] of [
      ['toClient', clientId, clientZone, caregiverId],
      ['toCaregiver', caregiverId, caregiverZone, clientId],
    ] as const) {
      const notice = writtenFor(zone)[side];
      if (!notice) continue;
      await this.notifications.send(tx, [readerId], {
        subject: { type: 'session', id },
        deadline: newsDeadline(session, tx.now),
        aboutId,
        namelessBody: notice.urgent ? writtenFor(zone, NAMELESS)[side]?.body : undefined,
        ...notice,
      });
    }
  }
}
