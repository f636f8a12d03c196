import { randomUUID } from 'node:crypto';
import { sumOf, type Books, type Payment, type Transfer } from './books';
import { known, ProtocolError } from './errors';
import type { Mishap } from './mishaps';
import type { Webhooks } from './webhooks';
import { disputeOnWire, refundOnWire, type Requested } from './wire';

type Progress = Pick<Transfer, 'status' | 'failure'>;

function progressAfter(mishap: Mishap | undefined, done: string): Progress {
  if (mishap === 'decline') {
    return {
      status: 'failed',
      failure: { code: 'account_closed', message: 'The account is closed.' },
    };
  }
  return { status: mishap === 'processing' ? 'pending' : done };
}

/** Money that goes back to a card: refunds and chargebacks. */
export class Transfers {
  constructor(
    private readonly books: Books,
    private readonly webhooks: Webhooks
  ) {}

  refund(
    { refund_id: id, payment_id: paymentId, amount }: Requested<'refund'>,
    mishap?: Mishap
  ): object {
    const payment = known(this.books.payments.get(paymentId));
    if (!['succeeded', 'partially_captured'].includes(payment.status))
      throw new ProtocolError('unexpectedState');
    if (amount > payment.captured - sumOf(payment.refunds, 'pending', 'succeeded')) {
      throw new ProtocolError('refundTooLarge');
    }
    if (this.books.refunds.get(id)) throw new ProtocolError('duplicate');
    const refund = { id, amount, status: 'pending', createdAt: this.books.stamp() };
    this.books.refunds.save({ id, paymentId });
    payment.refunds.push(refund);
    this.changeRefund(payment, refund, progressAfter(mishap, 'succeeded'));
    return this.findRefund(id);
  }

  findRefund(id: string): object {
    const payment = known(this.books.payments.get(known(this.books.refunds.get(id)).paymentId));
    return refundOnWire(known(payment.refunds.find((refund) => refund.id === id)), payment);
  }

  /** A payment has at most one chargeback, for all that was captured. */
  setChargeback(paymentId: string, status: string, stage?: string): void {
    const payment = known(this.books.payments.get(paymentId));
    const dispute = {
      id: `dp_${randomUUID()}`,
      amount: payment.captured,
      createdAt: this.books.stamp(),
      ...payment.disputes[0],
      stage: stage ?? payment.disputes[0]?.stage ?? 'dispute',
      status,
    };
    this.books.payments.save(payment, { disputes: [dispute] });
    this.webhooks.announce(status, 'dispute_details', disputeOnWire(dispute, payment));
  }

  finishProcessing(): void {
    const isPending = ({ status }: Transfer): boolean => status === 'pending';
    for (const payment of this.books.payments.all()) {
      for (const refund of payment.refunds.filter(isPending))
        this.changeRefund(payment, refund, { status: 'succeeded' });
    }
  }

  changeRefund(payment: Payment, refund: Transfer, progress: Progress): void {
    Object.assign(refund, progress);
    this.books.payments.save(payment);
    if (refund.status === 'pending') return;
    this.webhooks.announce(
      `refund_${refund.status}`,
      'refund_details',
      refundOnWire(refund, payment)
    );
  }
}
