import { Injectable } from '@nestjs/common';
import { jobUpdateEvent, type bookingRequestRoutes, type RouteInput } from '@tendnest/shared';
import { IsNull } from 'typeorm';
import { lockCalendar } from '#modules/availability';
import { BookingsService, CareSession } from '#modules/bookings';
import { HiringService, Job, JobLifecycleService, JobsService } from '#modules/jobs';
import { ChargesService } from '#modules/payments';
import { DatabaseService, newId, RealtimeService, Refusal, type Reply, type Tx } from '#platform';
import { BookingRequest } from './booking-request.entity';
import { RequestNoticesService } from './request-notices.service';
import { answerBy, assertUnanswered, markedTimes } from './request.rules';

type Routes = typeof bookingRequestRoutes;

/** A caregiver's yes, no or other rate, and the client's yes to that rate. Each can be repeated. */
@Injectable()
export class RequestAnswersService {
  constructor(
    private readonly database: DatabaseService,
    private readonly realtime: RealtimeService,
    private readonly charges: ChargesService,
    private readonly jobs: JobsService,
    private readonly jobLifecycle: JobLifecycleService,
    private readonly hiring: HiringService,
    private readonly bookings: BookingsService,
    private readonly notices: RequestNoticesService
  ) {}

  accept(caregiverId: string, id: string): Reply<Routes['accept']> {
    return this.database.transaction(async (tx) => {
      const { job, request } = await this.lock(tx, id, { caregiverId });
      const earlier = job.hireConfirmed && (await this.firstSession(tx, job));
      if (earlier) return { bookingId: earlier.bookingId, sessionId: earlier.id };
      assertUnanswered(job, tx.now);
      this.assertNotCountered(request);
      const times = markedTimes(job, request.sessions, tx.now);
      const booked = await this.bookings.confirmHeld(tx, { job, caregiverId, times });
      const hired = { bookingId: booked.bookingId, hireConfirmed: true };
      await this.hiring.fill(tx, job, { caregiverId, rate: job.rate }, hired);
      return booked;
    });
  }

  decline(caregiverId: string, id: string, note: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      const { job, request } = await this.lock(tx, id, { caregiverId });
      if (request.declined) return;
      assertUnanswered(job, tx.now);
      await tx.manager.update(BookingRequest, id, { declined: true, note });
      await this.jobs.close(tx, job);
    });
  }

  counter(
    caregiverId: string,
    id: string,
    { rate, note }: RouteInput<Routes['counter']>['body']
  ): Promise<void> {
    return this.database.transaction(async (tx) => {
      const { job, request } = await this.lock(tx, id, { caregiverId });
      if (request.namedRate === rate) return;
      assertUnanswered(job, tx.now);
      this.assertNotCountered(request);
      this.jobs.assertRate(rate, 'Ask for');
      if (rate === job.rate) {
        throw Refusal.invalid({ rate: 'That is the rate on offer. Name another, or accept it.' });
      }
      job.expiresAt = answerBy(job, request, tx.now);
      await tx.manager.update(Job, id, { expiresAt: job.expiresAt });
      await tx.manager.update(BookingRequest, id, { namedRate: rate, note });
      await this.charges.releaseOrder(tx, id);
      await this.notices.countered(tx, job, request, rate);
      this.realtime.send(tx, [job.clientId, caregiverId], jobUpdateEvent, { jobId: id });
    });
  }

  reserve(clientId: string, id: string): Reply<Routes['reserve']> {
    return this.database.transaction(async (tx) => {
      const { job, request } = await this.lock(tx, id, { clientId });
      if (job.bookingId) return { bookingId: job.bookingId };
      assertUnanswered(job, tx.now);
      if (!request.namedRate) {
        throw Refusal.conflict('not_answered', "The caregiver hasn't answered yet.");
      }
      const hire = { caregiverId: request.caregiverId, rate: request.namedRate };
      const bookingId = newId();
      await this.hiring.fill(tx, job, hire, { bookingId });
      await this.bookings.reserve(tx, job, { ...hire, bookingId });
      return { bookingId };
    });
  }

  private async lock(
    tx: Tx,
    id: string,
    { clientId, caregiverId }: { clientId?: string; caregiverId?: string }
  ): Promise<{ job: Job; request: BookingRequest }> {
    const where = { id, sent: true, ...(caregiverId && { caregiverId }) };
    const found = await tx.manager.findOneBy(BookingRequest, where);
    if (!found) throw Refusal.notFound('job');
    await lockCalendar(tx, found.caregiverId);
    const key = { id, ...(clientId && { clientId }) };
    const job = await this.jobLifecycle.lockForPair(tx, key, found.caregiverId);
    return { job, request: await tx.manager.findOneByOrFail(BookingRequest, where) };
  }

  private async firstSession(tx: Tx, { bookingId }: Job): Promise<CareSession | null> {
    if (!bookingId) return null;
    return tx.manager.findOne(CareSession, {
      where: { bookingId, cancelReason: IsNull() },
      order: { startsAt: 'ASC' },
    });
  }

  private assertNotCountered({ namedRate }: BookingRequest): void {
    if (!namedRate) return;
    throw Refusal.conflict('countered', 'You have named your rate, so it is up to the family now.');
  }
}
