import { Injectable } from '@nestjs/common';
import {
  splitFee,
  type changeEffectSchema,
  type MemberSide,
  type PaymentOutcome,
  type proposalRoutes,
  type RouteOutput,
  type sessionChangeInput,
} from '@tendnest/shared';
import sql, { empty } from 'sql-template-tag';
import type { z } from 'zod';
import { personJson } from '#modules/accounts';
import { CalendarFitViews, Job } from '#modules/jobs';
import { ChargeChangesService } from '#modules/payments';
import { addressJson } from '#modules/places';
import { Clock, DatabaseService, Refusal, type Caller, type Reply } from '#platform';
import { Booking } from '../booking.entity';
import { lateCancellationCost } from '../cancellations/cancellation.rules';
import { BookingLifecycleService, partyTo } from '../lifecycle/booking-lifecycle.service';
import { CareSession } from '../sessions/session.entity';
import { sessionAddress, sessionDay } from '../sessions/session.sql';
import {
  changesJourney,
  chargeChangesOf,
  isChangeable,
  isDifferent,
  isMovedLate,
  type ChangePlan,
  type Revision,
} from './change.rules';
import { Proposal } from './proposal.entity';
import { ProposalsService, replacedBy } from './proposals.service';
import { SessionChangesService } from './session-changes.service';

type Routes = typeof proposalRoutes;
type Member = Caller<MemberSide>;

const sum = (amounts: number[]): number => amounts.reduce((all, amount) => all + amount, 0);

/** The bank's reason and its approval page are the payer's alone. */
function paymentSeenBy({ role }: Member, { payment }: Proposal): PaymentOutcome {
  if (payment && role === 'client') return payment;
  return { status: payment?.status ?? 'none', reason: null, challengeUrl: null };
}

@Injectable()
export class ProposalViews {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
    private readonly bookings: BookingLifecycleService,
    private readonly proposals: ProposalsService,
    private readonly changes: SessionChangesService,
    private readonly calendar: CalendarFitViews,
    private readonly charges: ChargeChangesService
  ) {}

  async quote(
    member: Member,
    sessionId: string,
    asked: z.output<typeof sessionChangeInput>
  ): Reply<Routes['quote']> {
    const { database } = this;
    const session = await this.bookings.findSession(database, member, sessionId);
    const now = this.clock.now();
    const plan = await this.proposals.draft(database, { member, session, now }, asked);
    const [effect, replaced] = await Promise.all([
      this.effectOf(member, plan),
      replacedBy(database, plan),
    ]);
    return { ...effect, replaces: replaced.length };
  }

  /** A block or the end of the booking leaves no session changeable, and so shows no address. */
  async read(member: Member, id: string): Reply<Routes['read']> {
    const { database } = this;
    const found = await database.linkedEntities({
      proposal: [Proposal, { id, ...partyTo(member) }],
      session: [CareSession, { id: sql`proposal."sessionId"` }],
      booking: [Booking, { id: sql`proposal."bookingId"` }],
      job: [Job, { id: sql`booking."jobId"` }],
    });
    if (!found) throw Refusal.notFound('proposal');
    const { proposal, session } = found;
    const isLive = !proposal.closedAt && isChangeable(session, this.clock.now());
    const plan = isLive ? await this.changes.planFor(database, found, proposal) : null;
    return {
      ...proposal,
      effect: plan && (await this.effectOf(member, plan)),
      payment: paymentSeenBy(member, proposal),
    };
  }

  async bookingsElsewhere(clientId: string, from?: string): Reply<Routes['bookingsElsewhere']> {
    const items = await this.database.rows<RouteOutput<Routes['bookingsElsewhere']>['items'][0]>(
      sql`
        SELECT * FROM (
          SELECT DISTINCT ON (s.booking_id) s.booking_id, s.id AS session_id, s.starts_at AS start,
            s.amount, j.title, j.time_zone, ${sessionAddress} AS address,
            ${personJson('u')} AS caregiver, EXISTS (
              SELECT FROM proposals WHERE booking_id = b.id AND closed_at IS NULL
                AND (scope = 'rest' OR session_start >= s.starts_at)) AS has_proposal
          FROM sessions s
          JOIN bookings b ON b.id = s.booking_id
          JOIN jobs j ON j.id = b.job_id
          JOIN users u ON u.id = s.caregiver_id
          JOIN client_profiles home ON home.user_id = s.client_id
          WHERE s.client_id = ${clientId} AND s.closed_at IS NULL AND s.status = 'scheduled'
            AND s.starts_at > ${this.clock.now()} AND ${sessionAddress} <> ${addressJson('home')}::jsonb
            ${from ? sql`AND ${sessionDay} >= ${from}` : empty}
          ORDER BY s.booking_id, s.starts_at
        ) elsewhere ORDER BY start`,
      { prepared: true }
    );
    return { items };
  }

  private async effectOf(
    { role }: Member,
    plan: ChangePlan
  ): Promise<z.output<typeof changeEffectSchema>> {
    const { change, booking, job, revisions } = plan;
    const [named] = revisions;
    const now = this.clock.now();
    const moved = revisions
      .filter(changesJourney)
      .map(({ session, after }) => ({ ...after, ...after.address, id: session.id }));
    const sessionIds = revisions.map(({ session }) => session.id);
    const [{ feePercents, needingHolds }, tightJourneys] = await Promise.all([
      this.charges.forecast(this.database, chargeChangesOf(plan), now, sessionIds),
      role === 'caregiver' ? this.calendar.tightIfMoved(booking, moved) : [],
    ]);
    const earned = (revision: Revision, terms: 'before' | 'after'): number =>
      splitFee(revision[terms].amount, feePercents.get(revision.session.id)).caregiverAmount;
    return {
      timeZone: job.timeZone,
      before: { ...named.before, caregiverAmount: earned(named, 'before') },
      after: { ...named.after, caregiverAmount: earned(named, 'after') },
      sessions: revisions.filter(isDifferent).length,
      otherHours: revisions.filter(({ hasOtherHours }) => hasOtherHours).length,
      continues: change.scope === 'rest' && booking.extendAt !== null,
      difference: sum(revisions.map(({ before, after }) => after.amount - before.amount)),
      caregiverDifference: sum(
        revisions.map((each) => earned(each, 'after') - earned(each, 'before'))
      ),
      heldNow: sum(needingHolds.map(({ amount }) => amount)),
      tightJourneys,
      keptLateFee: isMovedLate(change, named) ? lateCancellationCost(named.after.amount) : null,
    };
  }
}
