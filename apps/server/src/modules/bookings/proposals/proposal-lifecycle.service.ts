import { Injectable, type OnModuleInit } from '@nestjs/common';
import { sessionUpdateEvent, type PaymentOutcome, type ProposalStatus } from '@tendnest/shared';
import { IsNull } from 'typeorm';
import { accountErased } from '#modules/accounts';
import { lockCalendar } from '#modules/availability';
import { changeHoldAnswered, ChargeChangesService, lockPayer } from '#modules/payments';
import {
  DeadlinesService,
  EventsService,
  meetsLostTime,
  RealtimeService,
  type Tx,
} from '#platform';
import { sessionsClosedTogether } from '../bookings.events';
import { BookingLifecycleService } from '../lifecycle/booking-lifecycle.service';
import { CareSession } from '../sessions/session.entity';
import { chargeChangesOf, isChangeable, type ChangePlan } from './change.rules';
import { ProposalNoticesService } from './proposal-notices.service';
import { Proposal } from './proposal.entity';
import { SessionChangesService } from './session-changes.service';

export async function lockProposal(tx: Tx, { caregiverId, clientId }: Proposal): Promise<void> {
  await lockCalendar(tx, caregiverId);
  await lockPayer(tx, clientId);
}

async function whyUnmade(
  tx: Tx,
  { createdAt, lapsesAt, payment }: Proposal
): Promise<'lost' | 'unpaid' | 'unanswered'> {
  if (await meetsLostTime(tx, { start: createdAt, end: lapsesAt })) return 'lost';
  return payment ? 'unpaid' : 'unanswered';
}

/** What becomes of a proposal as banks answer, time passes and sessions end. */
@Injectable()
export class ProposalLifecycleService implements OnModuleInit {
  constructor(
    private readonly bookings: BookingLifecycleService,
    private readonly changes: SessionChangesService,
    private readonly charges: ChargeChangesService,
    private readonly notices: ProposalNoticesService,
    private readonly events: EventsService,
    private readonly deadlines: DeadlinesService,
    private readonly realtime: RealtimeService
  ) {}

  onModuleInit(): void {
    this.deadlines.watch({
      name: 'review proposals',
      entity: Proposal,
      column: 'dueAt',
      lockFirst: lockProposal,
      handle: (tx, proposal) => this.review(tx, proposal),
    });
    // The answer comes under the payer's lock, when it is too late to take the calendar's.
    this.events.on(changeHoldAnswered, async (tx, { changeId: id }) => {
      await tx.manager.update(Proposal, { id, status: 'securing' }, { dueAt: tx.now });
      tx.afterCommit(() => this.deadlines.wake());
    });
    this.events.on(sessionsClosedTogether, (tx, { bookingId, sessions }) =>
      this.endWith(tx, bookingId, sessions)
    );
    this.events.on(accountErased, async (tx, { userId: clientId }) => {
      await tx.manager.update(CareSession, { clientId }, { address: null });
      await tx.manager.update(Proposal, { clientId, closedAt: IsNull() }, { address: null });
    });
  }

  /**
   * Takes an open proposal as far as it can go now, under `lockProposal`. `withRoom` is its plan, if
   * this transaction has already found room for that.
   */
  async review(tx: Tx, proposal: Proposal, withRoom?: ChangePlan): Promise<void> {
    const session = await tx.manager.findOneByOrFail(CareSession, { id: proposal.sessionId });
    const isPossible =
      isChangeable(session, tx.now) && (proposal.startsAt ?? session.startsAt) > tx.now;
    if (isPossible && proposal.status === 'securing') {
      await this.carryOut(tx, proposal, session, withRoom);
    }
    if (proposal.closedAt) return;
    if (isPossible && tx.now < proposal.lapsesAt) {
      return this.update(tx, proposal, { dueAt: proposal.lapsesAt });
    }
    await this.notices.lapsed(tx, session, proposal, await whyUnmade(tx, proposal));
    await this.close(tx, proposal, 'lapsed');
  }

  async close(
    tx: Tx,
    proposal: Proposal,
    status: Exclude<ProposalStatus, 'open' | 'securing'>
  ): Promise<void> {
    const hadHolds = proposal.status === 'securing';
    const forgotten = { address: null, payment: null };
    await this.update(tx, proposal, { ...forgotten, status, closedAt: tx.now, dueAt: null });
    await this.notices.withdraw(tx, proposal);
    if (hadHolds) await this.charges.callOff(tx, proposal.id);
  }

  async update(tx: Tx, proposal: Proposal, change: Partial<Proposal>): Promise<void> {
    await tx.manager.update(Proposal, proposal.id, change);
    this.announce(tx, Object.assign(proposal, change));
  }

  announce(tx: Tx, { bookingId, clientId, caregiverId }: Proposal): void {
    const update = { bookingId, sessionId: null };
    this.realtime.send(tx, [clientId, caregiverId], sessionUpdateEvent, update);
  }

  private async carryOut(
    tx: Tx,
    proposal: Proposal,
    session: CareSession,
    withRoom?: ChangePlan
  ): Promise<void> {
    const plan = withRoom ?? (await this.changes.plan(tx, session, proposal));
    if (!withRoom && (await this.changes.clashOf(tx, plan))) {
      await this.notices.lapsed(tx, session, proposal, 'taken');
      return this.close(tx, proposal, 'lapsed');
    }
    const payment = await this.charges.secure(tx, proposal.id, chargeChangesOf(plan));
    if (payment.status !== 'authorised') return this.awaitPayer(tx, proposal, session, payment);
    await this.changes.apply(tx, plan);
    await this.notices.accepted(tx, plan);
    await this.close(tx, proposal, 'accepted');
  }

  private async awaitPayer(
    tx: Tx,
    proposal: Proposal,
    session: CareSession,
    payment: PaymentOutcome
  ): Promise<void> {
    const isDeclined = payment.status === 'failed';
    if (isDeclined) await this.notices.cardDeclined(tx, session, proposal);
    else if (payment.challengeUrl && !proposal.payment?.challengeUrl) {
      await this.notices.needsApproval(tx, session, proposal);
    }
    await this.update(tx, proposal, { payment, status: isDeclined ? 'open' : 'securing' });
    if (isDeclined) await this.charges.callOff(tx, proposal.id);
  }

  private async endWith(tx: Tx, bookingId: string, sessions: CareSession[]): Promise<void> {
    for (const proposal of await tx.manager.findBy(Proposal, { bookingId, closedAt: IsNull() })) {
      const session = sessions.find(({ id }) => id === proposal.sessionId);
      if (session) await this.end(tx, proposal, session);
    }
  }

  private async end(tx: Tx, proposal: Proposal, session: CareSession): Promise<void> {
    // Word of the cancellation is enough, unless the proposal was also for sessions that remain.
    if (proposal.scope === 'rest' && !(await this.bookings.bookingOf(tx, session)).endReason) {
      await this.notices.lapsed(tx, session, proposal, 'cancelled');
    }
    await this.close(tx, proposal, 'lapsed');
  }
}
