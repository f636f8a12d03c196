import { centsToDecimal, HOUR_MS, paymentRoutes, sessionRoutes } from '@tendnest/shared';
import { answerChallenge, readSession } from '../cast';
import type { Dice } from '../dice';
import type { Payment } from './audit/evidence';
import type { SessionRecord } from './record';
import { SessionActs } from './session-acts';
import type { Pair, World } from './world';

/** One session from its booking to its payout. What is given to `at` together races. */
class SessionStory {
  constructor(
    private readonly acts: SessionActs,
    private readonly dice: Dice
  ) {}

  async live(): Promise<void> {
    await this.beforeCare();
    if (this.acts.session.checkIn?.accepted) await this.duringCare();
    await this.afterCare();
  }

  private async beforeCare(): Promise<void> {
    const { acts, dice } = this;
    const cancel = (): Promise<void> =>
      acts.cancel(
        dice.chance(0.75) ? 'client' : 'caregiver',
        dice.chance(0.2) ? 'rest' : 'session'
      );
    if (dice.chance(0.2))
      await this.at('start', -dice.pick([47, 30, 24]), [100, () => this.repairPayment()]);
    if (dice.chance(0.15)) {
      const hours = dice.pick([-60, -48, -24.5, -24, -2, 0, 0.5]);
      return this.at('start', hours, [100, cancel], [20, cancel]);
    }
    await this.at(
      'start',
      dice.pick([0, 0, 0, 0, 0.5, 1]),
      [94, () => acts.checkIn()],
      [8, cancel],
      [1, async () => acts.world.sandbox.lapseHolds(acts.pair.client.id)]
    );
  }

  private async duringCare(): Promise<void> {
    const { acts } = this;
    const { tap, params, pair, shown } = acts;
    // From a screen that was opened before care started.
    const staleCost = centsToDecimal(Math.ceil(Math.round(Number(shown.amount) * 100) / 2));
    // At end + 2 h, checking out races the timer that completes the session.
    await this.at(
      'end',
      this.dice.pick([0, 0, 0, 0.5, 2, 2]),
      [90, () => acts.checkOut()],
      [15, () => acts.cancel('client', 'session', staleCost)],
      [10, () => tap.maybeTwice(() => pair.client.call(sessionRoutes.capture, { params }))],
      [8, () => acts.complain()]
    );
  }

  private async afterCare(): Promise<void> {
    const { acts, dice } = this;
    await this.at('end', 3, [100, () => this.settleDebt()]);
    if (dice.chance(0.05))
      await this.at('end', dice.pick([4, 47.5, 48]), [100, () => acts.complain()]);
    if (acts.session.dispute) {
      // The longest wait outlasts the hold.
      await acts.world.timeline.pass(dice.pick([0, 6, 45, 110]));
      await acts.decideDispute(dice.pick(['client', 'caregiver', 'split']), dice.between(1, 700));
      await acts.decideDispute('client', 0);
    }
    if (dice.chance(0.1)) {
      const refund = (): Promise<void> => acts.refund(dice.between(1, 1500));
      await this.at('end', dice.pick([4, 48, 70]), [100, refund], [30, refund]);
    }
    if (dice.chance(0.03)) await this.chargeBack();
  }

  private async at(
    edge: 'start' | 'end',
    hours: number,
    ...acts: [percent: number, act: () => Promise<unknown>][]
  ): Promise<void> {
    const { world, session } = this.acts;
    await world.timeline.until(session[edge] + hours * HOUR_MS);
    await Promise.all(acts.map(([percent, act]) => this.dice.chance(percent / 100) && act()));
  }

  private payments(): Payment[] {
    const { world, session } = this.acts;
    return world.sandbox
      .paymentsOf(session.clientId)
      .filter(({ reference }) => reference === session.id || reference === session.heldAs);
  }

  private async chargeBack(): Promise<void> {
    const { sandbox, timeline } = this.acts.world;
    await timeline.pass(this.dice.pick([0, 44, 60]));
    const payment = this.payments().find(({ captured }) => captured > 0);
    if (!payment) return;
    await sandbox.openChargeback(payment.id);
    await timeline.pass(this.dice.pick([0.5, 30]));
    await sandbox.closeChargeback(payment.id, this.dice.pick(['won', 'lost']));
  }

  /** The notice of a debt is what brings a client back, so the others are spared the visit. */
  private async settleDebt(): Promise<void> {
    if (this.payments().at(-1)?.captured === 0) await this.repairPayment();
  }

  private async repairPayment(): Promise<void> {
    const { tap, params, pair } = this.acts;
    let receipt = await tap.once(() => pair.client.call(paymentRoutes.receipt, { params }));
    for (let patience = 3; patience > 0 && receipt?.status === 'failed'; patience -= 1) {
      const { status, challengeUrl } = receipt.outcome;
      if (challengeUrl) await answerChallenge(challengeUrl, 'approve').catch(() => 'it had ended');
      const route = status === 'failed' ? paymentRoutes.retry : paymentRoutes.check;
      receipt = await tap.maybeTwice(() => pair.client.call(route, { params }));
    }
  }
}

/** Leaves a confirmed session to whatever chance has in store for it. */
export function beginSessionStory(
  world: World,
  pair: Pair,
  session: SessionRecord,
  dice: Dice
): void {
  session.confirmed = true;
  world.timeline.begin(async () => {
    const shown = await world.tapsOf(pair.client).once(() => readSession(pair.client, session));
    if (shown) await new SessionStory(new SessionActs(world, pair, session, shown), dice).live();
  });
}
