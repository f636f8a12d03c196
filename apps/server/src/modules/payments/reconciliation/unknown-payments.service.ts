import { Injectable } from '@nestjs/common';
import { NotificationsService } from '#modules/notifications';
import { CurrencyService, DatabaseService, type Tx } from '#platform';
import { takenBack, total } from '../charges/charge-plan.rules';
import { lockPayer, operationId } from '../charges/charge-records';
import { Charge } from '../charges/charge.entity';
import { lacksAmount } from '../charges/hold.rules';
import { MoneyConcern } from '../concerns/money-concern.entity';
import { MoneyConcernsService } from '../concerns/money-concerns.service';
import { PaymentProvider, type ProviderPayment } from '../provider/payment-provider';
import { persistently } from '../provider/persistently';
import { toProviderId } from '../provider/provider-id';

/** What a payment holds on the card, or has taken from it and not begun to give back. */
function outstanding(payment: ProviderPayment): number {
  const { state, amount, capturedAmount, refunds } = payment;
  if (state !== 'captured') return ['held', 'challenged', 'waiting'].includes(state) ? amount : 0;
  const returned =
    takenBack(payment) + total(refunds, (refund) => (refund.failed ? 0 : refund.amount));
  return (capturedAmount || amount) - returned;
}

function whereaboutsOf(payment: ProviderPayment): string {
  if (lacksAmount(payment))
    return "Part of this was taken, and only the processor's own dashboard says how much.";
  if (payment.state !== 'captured') return 'The money is held on the card.';
  if (payment.chargebacks.some(({ state }) => state === 'open')) return 'A chargeback is open.';
  return payment.refunds.at(-1)?.failed ? 'Its refund failed.' : 'The money was taken.';
}

/** Payments for bookings and extras that were made after the backup. They stay outside the ledger. */
@Injectable()
export class UnknownPaymentsService {
  constructor(
    private readonly database: DatabaseService,
    private readonly currency: CurrencyService,
    private readonly notifications: NotificationsService,
    private readonly provider: PaymentProvider,
    private readonly concerns: MoneyConcernsService
  ) {}

  async list(holdId: string, payerId: string | null, reference: string | null): Promise<void> {
    const payment = await persistently(() => this.provider.findHold(holdId));
    if (!payment) return;
    await this.database.transaction(async (tx) => {
      const isListed = await tx.manager.existsBy(MoneyConcern, { subjectId: holdId });
      const care = reference
        ? await tx.manager.findOneBy(Charge, { reference, position: 0 })
        : null;
      if (care) {
        await lockPayer(tx, care.payerId);
        await tx.manager.increment(Charge, { id: care.id }, 'lostPayments', 1);
      }
      await this.record(tx, holdId, { memberId: payerId, chargeId: care?.id ?? null }, payment);
      if (!payerId || isListed || care || payment.state !== 'held') return;
      await this.notifications.send(tx, [payerId], {
        kind: 'booking_lost',
        title: 'Please book again',
        body: `A fault on our side lost a booking that you made recently, so check your schedule. You won't be charged the ${this.currency.text(payment.amount)} that is held for it.`,
        subject: { type: 'account' },
        vital: true,
      });
    });
  }

  /** Releases or refunds it. The item leaves the list once the provider shows nothing outstanding. */
  async giveBack({ subjectId: holdId, memberId, chargeId }: MoneyConcern): Promise<void> {
    const before = await this.provider.findHold(holdId);
    if (!before) return;
    if (before.state === 'held' || before.state === 'challenged') {
      await this.provider.releaseHold(holdId);
    } else if (before.capturedAmount > 0 && outstanding(before) > 0) {
      if (before.chargebacks.some(({ state }) => state === 'open')) return;
      const refundId = operationId(holdId, 'refund', before.refunds.length + 1);
      await this.provider.refund(refundId, holdId, outstanding(before));
    }
    const after = (await this.provider.findHold(holdId)) ?? before;
    // A refused release fails the payment, and leaves the hold on the card.
    if (after.state === 'failed') return;
    await this.database.transaction((tx) => this.record(tx, holdId, { memberId, chargeId }, after));
  }

  private record(
    tx: Tx,
    holdId: string,
    { memberId, chargeId }: Pick<MoneyConcern, 'memberId' | 'chargeId'>,
    payment: ProviderPayment
  ): Promise<void> {
    const amount = outstanding(payment);
    if (amount <= 0) return this.concerns.clear(tx, 'unknown_payment', holdId);
    return this.concerns.raise(tx, 'unknown_payment', holdId, {
      memberId,
      chargeId: chargeId ?? undefined,
      providerId: toProviderId('hold', holdId),
      amount,
      detail: `This is for an extra or a booking that was made after the backup. ${whereaboutsOf(payment)}`,
    });
  }
}
