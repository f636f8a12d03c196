import { randomUUID } from 'node:crypto';
import {
  centsToDecimal,
  disputeOperatorRoutes,
  sessionRoutes,
  type CancelScope,
  type MemberSide,
  type SessionDetail,
} from '@tendnest/shared';
import { checkIn, checkOut, openDispute } from '../cast';
import type { SessionRecord, SessionTerms } from './record';
import type { Taps } from './taps';
import type { Pair, World } from './world';

export function recordSession(
  { record, timeline }: World,
  pair: Pair,
  terms: SessionTerms
): SessionRecord {
  const people = { clientId: pair.client.id, caregiverId: pair.caregiver.id };
  const session = { ...terms, ...people, bookedAt: timeline.now, refunds: [], extras: [] };
  record.sessions.set(terms.id, session);
  return session;
}

/** What people do to a session. Each act writes its answer in the story's record. */
export class SessionActs {
  readonly tap: Taps;
  readonly params: { id: string };

  constructor(
    readonly world: World,
    readonly pair: Pair,
    readonly session: SessionRecord,
    /** As the client first saw it. */
    readonly shown: SessionDetail
  ) {
    this.tap = world.tapsOf(pair.client, pair.caregiver);
    this.params = { id: session.id };
  }

  async checkIn(): Promise<void> {
    const accepted = await this.tap.succeeds(() => checkIn(this.pair.caregiver, this.shown));
    this.session.checkIn = { at: this.world.timeline.now, accepted };
  }

  async checkOut(): Promise<void> {
    const { lockedOut, record } = this.world;
    const { caregiver } = this.pair;
    const accepted = await this.tap.succeeds(() => checkOut(caregiver, this.shown));
    if (!accepted && !lockedOut.has(caregiver))
      record.findings.push(['wrongOutcomes', 1, `session ${this.session.id} refused a check-out`]);
  }

  /** At the cost that is quoted, unless one is given. */
  async cancel(by: MemberSide, scope: CancelScope = 'session', cost?: string): Promise<void> {
    const { tap, params, session, world } = this;
    const member = this.pair[by];
    const expectedCost = cost ?? (await this.quote(by, scope));
    if (!expectedCost) return;
    const body = { scope, expectedCost };
    if (!(await tap.succeeds(() => member.call(sessionRoutes.cancel, { params, body })))) return;
    session.cancelled = true;
    world.record.endings.push({
      at: world.timeline.now,
      by,
      of: { id: session.id },
      andLater: scope === 'rest',
    });
  }

  async complain(): Promise<void> {
    const opened = await this.tap.maybeTwice(() => openDispute(this.pair.client, this.session));
    if (opened) this.session.dispute = { id: opened.id };
  }

  /** A split is refused where less than `split` is at stake. */
  async decideDispute(outcome: 'client' | 'caregiver' | 'split', split: number): Promise<void> {
    const { dispute } = this.session;
    if (!dispute || dispute.outcome) return;
    const body = { outcome, returned: centsToDecimal(split), note: 'Both were heard.' };
    const decide = (): Promise<unknown> =>
      this.world.operator.call(disputeOperatorRoutes.decide, { params: { id: dispute.id }, body });
    if (await this.tap.succeeds(decide, 'already_decided'))
      Object.assign(dispute, { outcome, returned: outcome === 'split' ? split : 0 });
  }

  async refund(amount: number): Promise<void> {
    const { params, world } = this;
    const body = { amount: centsToDecimal(amount), reason: 'Goodwill', requestId: randomUUID() };
    const ask = (): Promise<unknown> => world.operator.call(sessionRoutes.refund, { params, body });
    // A refund that the provider refuses is still owed.
    if (await this.tap.succeeds(ask, 'refund_refused'))
      this.session.refunds.push({ at: world.timeline.now, amount });
  }

  private async quote(by: MemberSide, scope: CancelScope): Promise<string | undefined> {
    const { params } = this;
    const quote = await this.tap.once(() =>
      this.pair[by].call(sessionRoutes.cancellationQuote, { params })
    );
    return (quote?.[scope] ?? quote?.session)?.cost;
  }
}
