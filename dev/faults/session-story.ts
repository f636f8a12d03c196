import { randomUUID } from 'node:crypto';
import {
  centsToDecimal,
  disputeOperatorRoutes,
  disputeRoutes,
  HOUR_MS,
  paymentRoutes,
  sessionRoutes,
  type SessionDetail,
} from '@tendnest/shared';
import sql, { type Sql } from 'sql-template-tag';
import {
  answerChallenge,
  cancelSession,
  checkIn,
  checkOut,
  openDispute,
  readSession,
  type Client,
  type Member,
} from '../cast';
import type { Dice } from '../dice';
import { Refused } from '../http';
import type { World } from './world';

export interface Pair {
  client: Client;
  caregiver: Member;
}

/** One session from its booking to its payout. What is given to `at` together races. */
export class SessionStory {
  private readonly params: { id: string };
  private complained = false;

  private constructor(
    private readonly world: World,
    private readonly pair: Pair,
    private readonly session: SessionDetail,
    private readonly dice: Dice
  ) {
    this.params = { id: session.id };
  }

  static async live(world: World, pair: Pair, id: string, dice: Dice): Promise<void> {
    const session = await world.tap.once(() => readSession(pair.client, { id }));
    if (!session) return;
    const story = new SessionStory(world, pair, session, dice);
    if (await story.beforeCare()) await story.duringCare();
    await story.afterCare();
  }

  /** Resolves to whether care started. */
  private async beforeCare(): Promise<boolean> {
    const { dice } = this;
    if (dice.chance(0.2))
      await this.at('start', -dice.pick([47, 30, 24]), [100, () => this.repairPayment()]);
    if (dice.chance(0.15)) {
      await this.at(
        'start',
        dice.pick([-60, -48, -24.5, -24, -2, 0, 0.5]),
        [100, () => this.cancel()],
        [20, () => this.cancel()]
      );
      return false;
    }
    const [arrived] = await this.at(
      'start',
      dice.pick([0, 0, 0, 0, 0.5, 1]),
      [
        94,
        () =>
          this.record(
            'check-in',
            () => checkIn(this.pair.caregiver, this.session),
            sql`check_in_at IS NOT NULL`
          ),
      ],
      [8, () => this.cancel()],
      [1, async () => this.world.sandbox.lapseHolds(this.pair.client.id)]
    );
    return arrived === true;
  }

  private async duringCare(): Promise<void> {
    const { client, caregiver } = this.pair;
    // At end + 2 h, checking out races the timer that completes the session.
    await this.at(
      'end',
      this.dice.pick([0, 0, 0, 0.5, 2, 2]),
      [
        90,
        () =>
          this.record(
            'check-out',
            () => checkOut(caregiver, this.session),
            sql`status = 'completed'`
          ),
      ],
      [15, () => this.cancelUnquoted()],
      [
        10,
        () =>
          this.world.tap.maybeTwice(() =>
            client.call(sessionRoutes.capture, { params: this.params })
          ),
      ],
      [8, () => this.complain()]
    );
  }

  private async afterCare(): Promise<void> {
    const { dice } = this;
    await this.at('end', 3, [100, () => this.settleDebt()]);
    if (dice.chance(0.05))
      await this.at('end', dice.pick([4, 47.5, 48]), [100, () => this.complain()]);
    if (this.complained) await this.decideDispute();
    if (dice.chance(0.1))
      await this.at(
        'end',
        dice.pick([4, 48, 70]),
        [100, () => this.refund()],
        [30, () => this.refund()]
      );
    if (dice.chance(0.03)) await this.chargeBack();
  }

  private async at(
    edge: 'start' | 'end',
    hours: number,
    ...acts: [percent: number, act: () => Promise<unknown>][]
  ): Promise<unknown[]> {
    await this.world.timeline.until(Date.parse(this.session[edge]) + hours * HOUR_MS);
    return Promise.all(acts.map(([percent, act]) => this.dice.chance(percent / 100) && act()));
  }

  private async record(
    what: string,
    request: () => Promise<object>,
    lasting: Sql
  ): Promise<boolean> {
    if (!(await this.world.tap.maybeTwice(request))) return false;
    const { id } = this.session;
    const proof = sql`SELECT id FROM sessions WHERE id = ${id} AND ${lasting}`;
    this.world.acknowledged.push({ what: `${what} of session ${id}`, proof });
    return true;
  }

  private cancel(): Promise<boolean> {
    const member = this.dice.chance(0.75) ? this.pair.client : this.pair.caregiver;
    const scope = this.dice.chance(0.2) ? 'rest' : 'session';
    return this.record(
      'cancellation',
      () => cancelSession(member, this.session, scope),
      sql`status = 'cancelled'`
    );
  }

  /** From a screen that was opened before care started. */
  private cancelUnquoted(): Promise<boolean> {
    const expectedCost = centsToDecimal(
      Math.ceil(Math.round(Number(this.session.amount) * 100) / 2)
    );
    const request = { params: this.params, body: { scope: 'session', expectedCost } } as const;
    return this.record(
      'cancellation',
      () => this.pair.client.call(sessionRoutes.cancel, request),
      sql`status = 'cancelled'`
    );
  }

  private complain(): Promise<boolean> {
    this.complained = true;
    return this.record(
      'dispute',
      () => openDispute(this.pair.client, this.session),
      sql`id IN (SELECT session_id FROM disputes)`
    );
  }

  private async decideDispute(): Promise<void> {
    const { dice, params, world } = this;
    // The longest wait outlasts the hold.
    await world.timeline.pass(dice.pick([0, 6, 45, 110]));
    const standing = await world.tap.once(() =>
      this.pair.client.call(disputeRoutes.read, { params })
    );
    if (!standing?.dispute) return;
    const decide = (outcome: 'client' | 'caregiver' | 'split'): Promise<boolean | undefined> => {
      const body = {
        outcome,
        returned: centsToDecimal(dice.between(1, 700)),
        note: 'Both were heard.',
      };
      const request = { params: { id: standing.dispute?.id as string }, body };
      return world.tap.maybeTwice(() =>
        world.operator.call(disputeOperatorRoutes.decide, request).then(() => true)
      );
    };
    // A split is refused where less than that is at stake.
    if (!(await decide(dice.pick(['client', 'caregiver', 'split'])))) await decide('client');
  }

  private async refund(): Promise<void> {
    const { tap, operator, refunds } = this.world;
    const { params } = this;
    const cents = this.dice.between(1, 1500);
    const body = { amount: centsToDecimal(cents), reason: 'Goodwill', requestId: randomUUID() };
    const ask = (): Promise<object> =>
      operator.call(sessionRoutes.refund, { params, body }).catch((error: unknown) => {
        // A refund that the provider refuses is still owed.
        if (error instanceof Refused && error.code === 'refund_refused') return error;
        throw error;
      });
    if (await tap.maybeTwice(ask)) {
      refunds.set(params.id, (refunds.get(params.id) ?? 0) + cents);
    }
  }

  private async chargeBack(): Promise<void> {
    const { sandbox, timeline } = this.world;
    await timeline.pass(this.dice.pick([0, 44, 60]));
    const payment = sandbox
      .paymentsOf(this.pair.client.id)
      .find(({ reference, captured }) => reference === this.session.id && captured > 0);
    if (!payment) return;
    await sandbox.openChargeback(payment.id);
    await timeline.pass(this.dice.pick([0.5, 30]));
    await sandbox.closeChargeback(payment.id, this.dice.pick(['won', 'lost']));
  }

  /** The notice of a debt is what brings a client back, so the others are spared the visit. */
  private async settleDebt(): Promise<void> {
    const failed = this.world.sandbox
      .paymentsOf(this.pair.client.id)
      .findLast(({ reference }) => reference === this.session.id);
    if (failed && failed.captured === 0) await this.repairPayment();
  }

  private async repairPayment(): Promise<void> {
    const { tap } = this.world;
    const { params } = this;
    const { client } = this.pair;
    let receipt = await tap.once(() => client.call(paymentRoutes.receipt, { params }));
    for (let patience = 3; patience > 0 && receipt?.status === 'failed'; patience -= 1) {
      const { status, challengeUrl } = receipt.outcome;
      if (challengeUrl) await answerChallenge(challengeUrl, 'approve').catch(() => 'it had ended');
      const route = status === 'failed' ? paymentRoutes.retry : paymentRoutes.check;
      receipt = await tap.maybeTwice(() => client.call(route, { params }));
    }
  }
}
