import { Injectable } from '@nestjs/common';
import { dayAndTimeText, daysOfWeekText } from '@tendnest/shared';
import { MembersService, readerZoneOf } from '#modules/accounts';
import type { Job } from '#modules/jobs';
import { NotificationsService, type Notice } from '#modules/notifications';
import { CurrencyService, type Tx } from '#platform';
import type { BookingRequest } from './booking-request.entity';
import { requestQuote, wantedTimes } from './request.rules';

const NOTHING_TO_PAY = 'You pay nothing, and any hold on your card is released.';

/** What each side is told of a booking request. The booking itself announces a yes. */
@Injectable()
export class RequestNoticesService {
  constructor(
    private readonly currency: CurrencyService,
    private readonly members: MembersService,
    private readonly notifications: NotificationsService
  ) {}

  sent(tx: Tx, job: Job, request: BookingRequest): Promise<void> {
    const { week, caregiverTotal } = requestQuote(job, request.sessions);
    const pay = this.currency.text(week?.caregiverAmount ?? caregiverTotal);
    return this.tell(tx, 'caregiver', job, request, (name, when) => ({
      kind: 'booking_requested',
      title: `${name} wants to book you`,
      body: `For ${when}. You take home ${pay}${week ? ' a week' : ''}, and your yes confirms it.`,
      alertIfUnseen: true,
    }));
  }

  countered(tx: Tx, job: Job, request: BookingRequest, rate: number): Promise<void> {
    return this.tell(tx, 'client', job, request, (name, when) => ({
      kind: 'request_countered',
      title: `${name} asks ${this.currency.text(rate)} an hour`,
      body: `They can come at that rate for ${when}. Your hold is released; confirm and pay to book.`,
      alertIfUnseen: true,
    }));
  }

  declined(tx: Tx, job: Job, request: BookingRequest): Promise<void> {
    return this.tell(tx, 'client', job, request, (name, when) => ({
      kind: 'request_declined',
      title: `${name} can't make it`,
      body: `Nobody is booked for ${when}. ${NOTHING_TO_PAY}`,
      alertIfUnseen: true,
    }));
  }

  withdrawn(tx: Tx, job: Job, request: BookingRequest): Promise<void> {
    return this.tell(tx, 'caregiver', job, request, (name, when) => ({
      kind: 'request_withdrawn',
      title: 'A request was withdrawn',
      body: `${name} is no longer asking you for ${when}.`,
    }));
  }

  async lapsed(tx: Tx, job: Job, request: BookingRequest): Promise<void> {
    const kind = 'request_lapsed';
    await this.tell(tx, 'client', job, request, (name, when) => ({
      kind,
      title: `Your request to ${name} ${request.sent ? 'has lapsed' : "wasn't sent"}`,
      body: `Nobody is booked for ${when}. ${NOTHING_TO_PAY}`,
      alertIfUnseen: true,
    }));
    if (!request.sent) return;
    await this.tell(tx, 'caregiver', job, request, (name, when) => ({
      kind,
      title: 'A request has lapsed',
      body: `You are not booked with ${name} for ${when}.`,
    }));
  }

  private async tell(
    tx: Tx,
    side: 'client' | 'caregiver',
    job: Job,
    { id, caregiverId, sessions }: BookingRequest,
    write: (otherName: string, when: string) => Notice
  ): Promise<void> {
    const [readerId, otherId] =
      side === 'client' ? [job.clientId, caregiverId] : [caregiverId, job.clientId];
    const { displayName } = await this.members.get(tx, otherId);
    const start = wantedTimes(job, sessions)[0]?.start ?? job.startsAt;
    const weekly = job.weekdays ? `weekly care (${daysOfWeekText(job.weekdays)}) from ` : '';
    const when = dayAndTimeText(start, job.timeZone, await readerZoneOf(tx, readerId));
    await this.notifications.send(tx, [readerId], {
      ...write(displayName, weekly + when),
      subject: { type: 'booking_request', id },
      aboutId: otherId,
      deadline: job.expiresAt ?? (start > tx.now ? start : undefined),
      key: id,
    });
  }
}
