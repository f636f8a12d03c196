import { Injectable } from '@nestjs/common';
import {
  centsToDecimal,
  PROPOSAL_LASTS_MS,
  shifted,
  type MemberSide,
  type sessionChangeInput,
} from '@tendnest/shared';
import sql from 'sql-template-tag';
import type { z } from 'zod';
import { assertStartsAhead, readInstant } from '#modules/jobs';
import {
  CurrencyService,
  newId,
  Refusal,
  Settings,
  type Caller,
  type Queryable,
  type Tx,
} from '#platform';
import { BookingLifecycleService, partyTo } from '../lifecycle/booking-lifecycle.service';
import { CareSession } from '../sessions/session.entity';
import { isChangeable, isDifferent, type ChangePlan } from './change.rules';
import { lockProposal, ProposalLifecycleService } from './proposal-lifecycle.service';
import { ProposalNoticesService } from './proposal-notices.service';
import { Proposal } from './proposal.entity';
import { SessionChangesService } from './session-changes.service';

type Member = Caller<MemberSide>;
type Asked = z.output<typeof sessionChangeInput> & { expectedCost?: number };

const WHY_CLOSED: Partial<Record<Proposal['status'], string>> = {
  accepted: 'This change has been accepted. To undo it, propose another.',
  declined: 'This proposal was declined.',
  withdrawn: 'This proposal was withdrawn.',
  replaced: 'A newer proposal has replaced this one.',
};

function closed({ status }: Proposal): Refusal {
  return Refusal.conflict('proposal_closed', WHY_CLOSED[status] ?? 'This proposal has lapsed.');
}

function assertChangeable(session: CareSession, now: Date): void {
  if (isChangeable(session, now)) return;
  throw session.closedAt
    ? Refusal.conflict('session_over', 'This session has ended or was cancelled.')
    : Refusal.conflict('session_started', "This session has started, so it can't be changed.");
}

export async function findProposal(db: Queryable, member: Member, id: string): Promise<Proposal> {
  const [proposal] = await db.entities(Proposal, { id, ...partyTo(member) });
  if (!proposal) throw Refusal.notFound('proposal');
  return proposal;
}

/** The open proposals that cover any of the same sessions, where those are or are to go. */
export async function replacedBy(db: Queryable, plan: ChangePlan): Promise<Proposal[]> {
  const open = await db.entities(
    Proposal,
    { bookingId: plan.booking.id },
    sql`AND closed_at IS NULL`
  );
  return open.filter(({ sessionId, scope, sessionStart, startsAt }) =>
    plan.revisions.some(
      ({ session, before, after }) =>
        session.id === sessionId ||
        (scope === 'rest' && (before.start >= sessionStart || after.start >= sessionStart)) ||
        (plan.change.scope === 'rest' && startsAt !== null && startsAt >= before.start)
    )
  );
}

/** What the two sides do with a proposal. */
@Injectable()
export class ProposalsService {
  constructor(
    private readonly bookings: BookingLifecycleService,
    private readonly lifecycle: ProposalLifecycleService,
    private readonly changes: SessionChangesService,
    private readonly notices: ProposalNoticesService,
    private readonly currency: CurrencyService,
    private readonly settings: Settings
  ) {}

  /** The plan for what a member asks, or the refusal that proposing it would meet. */
  async draft(
    db: Queryable,
    { member, session, now }: { member: Member; session: CareSession; now: Date },
    { scope, start, durationMin, rate, address }: Asked
  ): Promise<ChangePlan> {
    assertChangeable(session, now);
    const plan = await this.changes.plan(db, session, ({ timeZone }) => ({
      scope,
      startsAt: start ? readInstant(start, timeZone) : null,
      durationMin: durationMin ?? null,
      rate: rate ?? null,
      address: address ?? null,
      proposedBy: member.role,
      createdAt: now,
    }));
    this.assertAllowed(plan, now);
    await this.changes.assertRoom(db, plan, member.id);
    return plan;
  }

  async propose(tx: Tx, member: Member, sessionId: string, asked: Asked): Promise<{ id: string }> {
    const session = await this.bookings.lockSession(tx, member, sessionId);
    const plan = await this.draft(tx, { member, session, now: tx.now }, asked);
    this.assertCost(member, plan, asked.expectedCost);
    for (const earlier of await replacedBy(tx, plan)) {
      await this.lifecycle.close(tx, earlier, 'replaced');
    }
    const { bookingId, clientId, caregiverId, startsAt } = session;
    const limits = [shifted(tx.now, PROPOSAL_LASTS_MS), startsAt, plan.revisions[0].after.start];
    const lapsesAt = new Date(Math.min(...limits.map(Number)));
    const proposal = tx.manager.create(Proposal, {
      ...plan.change,
      id: newId(),
      sessionId,
      bookingId,
      clientId,
      caregiverId,
      sessionStart: startsAt,
      status: 'open',
      lapsesAt,
      dueAt: lapsesAt,
    });
    await tx.manager.insert(Proposal, proposal);
    this.lifecycle.announce(tx, proposal);
    await this.notices.proposed(tx, plan, proposal);
    return { id: proposal.id };
  }

  async accept(tx: Tx, member: Member, id: string, expectedCost?: number): Promise<void> {
    const proposal = await this.lock(tx, member, id);
    const { status, proposedBy, payment } = proposal;
    if (status === 'accepted') return;
    if (status === 'securing') return this.lifecycle.review(tx, proposal);
    if (proposal.closedAt || tx.now >= proposal.lapsesAt) throw closed(proposal);
    const retriesCard = member.role === 'client' && payment !== null;
    if (proposedBy === member.role && !retriesCard) {
      throw Refusal.conflict('own_proposal', 'Only the other side can accept your proposal.');
    }
    const session = await tx.manager.findOneByOrFail(CareSession, { id: proposal.sessionId });
    assertChangeable(session, tx.now);
    const plan = await this.changes.plan(tx, session, proposal);
    this.assertCost(member, plan, expectedCost);
    await this.changes.assertRoom(tx, plan, member.id);
    await this.lifecycle.update(tx, proposal, { status: 'securing' });
    await this.lifecycle.review(tx, proposal, plan);
  }

  /** Acts on what the banks have answered, without waiting for the deadline to. */
  async recheck(tx: Tx, member: Member, id: string): Promise<void> {
    const proposal = await this.lock(tx, member, id);
    if (proposal.status === 'securing') await this.lifecycle.review(tx, proposal);
  }

  async decline(tx: Tx, member: Member, id: string): Promise<void> {
    const proposal = await this.lock(tx, member, id);
    if (proposal.status === 'accepted') throw closed(proposal);
    if (proposal.closedAt) return;
    const answer = proposal.proposedBy === member.role ? 'withdrawn' : 'declined';
    await this.lifecycle.close(tx, proposal, answer);
    const session = await tx.manager.findOneByOrFail(CareSession, { id: proposal.sessionId });
    await this.notices.turnedDown(tx, session, member.role, answer);
  }

  private assertAllowed({ change, job, revisions }: ChangePlan, now: Date): void {
    const { startsAt, rate, address, proposedBy } = change;
    const { MINIMUM_RATE } = this.settings.values;
    if (address && proposedBy !== 'client') {
      throw Refusal.invalid({ address: 'Only the family can propose a new address' });
    }
    if (startsAt) assertStartsAhead({ ...job, startsAt }, now);
    if (rate && rate < MINIMUM_RATE) {
      throw Refusal.invalid({ rate: `The lowest rate is ${centsToDecimal(MINIMUM_RATE)} an hour` });
    }
    if (!revisions.some(isDifferent)) {
      throw new Refusal(400, 'nothing_changed', 'That is how it is booked already.');
    }
  }

  private assertCost({ role }: Member, plan: ChangePlan, expectedCost: number | undefined): void {
    const { amount } = plan.revisions[0].after;
    if (role !== 'client' || amount === (expectedCost ?? amount)) return;
    throw Refusal.conflict(
      'cost_changed',
      `The session would cost ${this.currency.text(amount)}. Nothing has been changed yet.`
    );
  }

  private async lock(tx: Tx, member: Member, id: string): Promise<Proposal> {
    await lockProposal(tx, await findProposal(tx, member, id));
    return findProposal(tx, member, id);
  }
}
