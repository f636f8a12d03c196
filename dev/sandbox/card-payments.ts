import { HOUR_MS, SECOND_MS } from '@tendnest/shared';
import type { MovableClock } from '../clock';
import type { Books, Method, Payment } from './books';
import { known, ProtocolError } from './errors';
import type { Mishap } from './mishaps';
import type { TestCard } from './test-cards';
import type { Vault } from './vault';
import type { Webhooks } from './webhooks';
import { paymentOnWire, shownStatus, type Requested } from './wire';

const HOLD_LIFE_MS = 114 * HOUR_MS;
const USUAL_PAGE_LIFE_SECONDS = 15 * 60;
// As in Hyperswitch, this lets a partly captured payment be cancelled, which returns no money.
const NOT_CANCELLABLE = ['failed', 'succeeded', 'cancelled', 'processing'];

const EVENT_TYPES: Record<string, string> = {
  requires_capture: 'payment_authorized',
  requires_customer_action: 'action_required',
  partially_captured: 'payment_captured',
  partially_captured_and_capturable: 'payment_captured',
  conflicted: 'action_required',
};

type Change = Partial<Payment>;

const failed = (code: string, message: string): Change => ({
  status: 'failed',
  failure: { code, message },
});
const DECLINED = failed('card_declined', 'Do not honor');
const CHALLENGED: Change = { status: 'requires_customer_action' };
const APPROVAL_WANTED = failed('authentication_required', 'This payment needs its payer');

const CARD_ANSWERS: Partial<Record<TestCard, Change>> = {
  declines: DECLINED,
  insufficientFunds: failed('insufficient_funds', 'Insufficient funds'),
  challenges: CHALLENGED,
};

/** Payments as Hyperswitch and a processor behind it treat them. */
export class CardPayments {
  constructor(
    private readonly books: Books,
    private readonly vault: Vault,
    private readonly webhooks: Webhooks,
    private readonly clock: MovableClock,
    private readonly sandboxUrl: () => string
  ) {}

  create(request: Requested<'payment'>, mishap?: Mishap): Payment {
    if (this.books.payments.get(request.payment_id)) throw new ProtocolError('duplicate');
    if (request.payment_link && (request.confirm || !request.return_url)) {
      throw new ProtocolError('invalidBody', 'A payment link is unconfirmed and has a return_url');
    }
    const customer = known(this.books.customers.get(request.customer_id));
    const email = request.customer?.email ?? customer.email;
    if (email !== customer.email) this.books.customers.save(customer, { email });
    const methodId = request.recurring_details?.data;
    const card = methodId ? this.vault.method(methodId, request.customer_id).card : undefined;
    const payment = this.books.payments.save({
      id: request.payment_id,
      amount: request.amount,
      currency: request.currency,
      customerId: request.customer_id,
      reference: request.merchant_order_reference_id,
      returnUrl: request.return_url,
      methodId,
      createdAt: this.books.stamp(),
      status: 'requires_payment_method',
      lapsesAt: this.fromNow(HOLD_LIFE_MS),
      page: request.payment_link ? this.pageFor(request) : undefined,
      captured: 0,
      refunds: [],
      disputes: [],
    });
    if (!request.confirm || !card) return payment;
    if (!email) throw new ProtocolError('noEmail');
    if (mishap === 'blocklist') {
      this.change(payment, DECLINED);
      throw new ProtocolError('blocked');
    }
    const answer = mishap === 'challenge' ? CHALLENGED : CARD_ANSWERS[card.kind];
    if (answer === CHALLENGED && request.off_session) {
      return this.process(payment, APPROVAL_WANTED, mishap);
    }
    return this.process(payment, answer ?? { status: 'requires_capture' }, mishap);
  }

  /** A bank drops an old hold without telling anybody. */
  find(id: string): Payment {
    const payment = known(this.books.payments.get(id));
    const lapsed = payment.status === 'requires_capture' && this.hasLapsed(payment);
    return lapsed ? this.books.payments.save(payment, { status: 'expired' }) : payment;
  }

  capture(id: string, amount: number, mishap?: Mishap): Payment {
    const payment = this.find(id);
    if (shownStatus(payment) !== 'requires_capture') throw new ProtocolError('unexpectedState');
    if (amount > payment.amount) throw new ProtocolError('captureTooLarge');
    if (payment.status === 'expired') {
      const failure = {
        code: 'charge_expired_for_capture',
        message: 'The authorisation has ended',
      };
      return this.change(payment, { shownAs: 'failed', failure });
    }
    const fails = this.books.methods.get(payment.methodId ?? '')?.card?.kind === 'captureFails';
    const status = amount < payment.amount ? 'partially_captured' : 'succeeded';
    return this.process(payment, fails ? DECLINED : { status, captured: amount }, mishap);
  }

  cancel(id: string, cancellationReason?: string, mishap?: Mishap): Payment {
    const payment = this.find(id);
    if (NOT_CANCELLABLE.includes(shownStatus(payment))) throw new ProtocolError('notCancellable');
    this.books.payments.save(payment, { cancellationReason });
    if (payment.status === 'expired') return this.change(payment, { shownAs: 'cancelled' });
    return this.process(payment, { status: 'cancelled' }, mishap);
  }

  /** A page that has closed leaves its payment waiting for good. */
  isPageOpen({ status, page }: Payment): boolean {
    return status === 'requires_payment_method' && this.fromNow(0) < (page?.closesAt ?? 0);
  }

  saveCard(payment: Payment, card: NonNullable<Method['card']>): Payment {
    if (!this.books.customers.get(payment.customerId)?.email) throw new ProtocolError('noEmail');
    if (card.kind === 'refused') return this.change(payment, DECLINED);
    const method = this.vault.addMethod(payment.customerId, { card });
    return this.change(payment, { status: 'succeeded', methodId: method.id });
  }

  answerChallenge(payment: Payment, approved: boolean): void {
    const refusal = failed('authentication_failed', '3D Secure authentication failed');
    this.change(payment, approved ? { status: 'requires_capture' } : refusal);
  }

  finishProcessing(): void {
    for (const payment of this.books.payments.all()) {
      if (payment.status === 'processing')
        this.change(payment, payment.afterProcessing ?? DECLINED);
    }
  }

  change(payment: Payment, change: Change): Payment {
    const status = shownStatus(this.books.payments.save(payment, change));
    this.webhooks.announce(
      EVENT_TYPES[status] ?? `payment_${status}`,
      'payment_details',
      this.onWire(payment)
    );
    return payment;
  }

  onWire(payment: Payment): object {
    return paymentOnWire(payment, this.sandboxUrl());
  }

  private process(payment: Payment, result: Change, mishap?: Mishap): Payment {
    if (mishap === 'processing')
      return this.change(payment, { status: 'processing', afterProcessing: result });
    return this.change(payment, mishap === 'decline' ? DECLINED : result);
  }

  private pageFor(request: Requested<'payment'>): Payment['page'] {
    return {
      closesAt: this.fromNow((request.session_expiry ?? USUAL_PAGE_LIFE_SECONDS) * SECOND_MS),
      offersWallets: !request.allowed_payment_method_types,
    };
  }

  private hasLapsed({ lapsesAt }: Payment): boolean {
    return lapsesAt <= this.fromNow(0);
  }

  private fromNow(milliseconds: number): number {
    return this.clock.now().getTime() + milliseconds;
  }
}
