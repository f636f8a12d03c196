import type { Books, Customer, Method } from './books';
import { known, ProtocolError } from './errors';
import type { Mishap } from './mishaps';
import type { Bank, BankTransfer } from './payout-records';
import { payoutOnWire, type PayoutRequest } from './payout-wire';
import type { Vault } from './vault';
import type { Webhooks } from './webhooks';

type Progress = Pick<BankTransfer, 'status'> & Partial<BankTransfer>;

/** As an operator leaves them who has followed the manual. Hyperswitch starts with payouts off. */
const WORKING_SETTINGS = { allowed: true, maxAmount: 999_999_999, modularVault: false };

const PAID: Progress = { status: 'success', arrived: true };
const OUTCOMES: Partial<Record<Mishap, Progress>> = {
  decline: {
    status: 'failed',
    failure: { code: 'account_closed', message: 'The account is closed.' },
  },
  failAfterPaying: {
    status: 'failed',
    arrived: true,
    failure: { code: 'TIMEOUT', message: 'The processor took too long to answer.' },
  },
  processing: { status: 'pending' },
  payUnreported: { status: 'pending', arrived: true },
  ineligible: { status: 'ineligible' },
  notPermitted: {
    status: 'not_permitted',
    failure: { code: 'no_match', message: "The name is not the account holder's." },
  },
  review: { status: 'requires_review' },
};
const EVENTS: Partial<Record<string, string>> = {
  success: 'payout_success',
  failed: 'payout_failed',
  not_permitted: 'payout_failed',
  pending: 'payout_processing',
  cancelled: 'payout_cancelled',
  reversed: 'payout_reversed',
};

const isCancellable = ({ status }: BankTransfer): boolean =>
  status === 'pending' || status.startsWith('requires_');

/** The first thing that some bank connector needs and has not been given. */
function missingField(
  { name, email }: Customer,
  { address = {}, country }: Bank
): string | undefined {
  const parts = ['first_name', 'last_name', 'line1', 'city', 'zip', 'country'];
  if (address.country === 'US') parts.push('state');
  return [
    ['customer_details.name', name],
    ['customer_details.email', email],
    ...parts.map((part) => [`billing.address.${part}`, address[part]]),
    ['bank_country_code', country],
  ].find(([, value]) => !value)?.[0];
}

/** Money that goes to a bank account. */
export class Payouts {
  settings = { ...WORKING_SETTINGS };

  constructor(
    private readonly books: Books,
    private readonly vault: Vault,
    private readonly webhooks: Webhooks
  ) {}

  resetSettings(): void {
    this.settings = { ...WORKING_SETTINGS };
  }

  assertVaultOpen(): void {
    if (this.settings.modularVault) throw new ProtocolError('deprecated');
  }

  payOut(request: PayoutRequest, mishap?: Mishap): BankTransfer {
    const {
      payout_id: id,
      customer_id: customerId,
      payout_method_id: methodId,
      amount,
      currency,
    } = request;
    if (this.books.payouts.get(id)) throw new ProtocolError('duplicate');
    const named = known(this.vault.method(methodId, customerId).bank);
    this.assertAllowed();
    if (amount > this.settings.maxAmount)
      throw new ProtocolError('precondition', `amount must be at most ${this.settings.maxAmount}`);

    // From here on, a rejection leaves the payout behind, without the error.
    const payout = this.books.payouts.save({
      id,
      customerId,
      methodId,
      amount,
      currency,
      createdAt: this.books.stamp(),
      status: 'requires_creation',
      arrived: false,
    });
    const missing = missingField(known(this.books.customers.get(customerId)), named);
    if (missing) throw new ProtocolError('missingField', `Missing required param: ${missing}`);
    if (mishap === 'rejectCreation' || currency !== named.currency)
      throw new ProtocolError('notSupported');
    const recipient = this.firstRecipientOf(customerId) ?? named;
    this.books.payouts.save(payout, { recipient, status: 'requires_fulfillment' });
    if (mishap === 'rejectFulfilment') throw new ProtocolError('notSupported');
    const trouble = recipient.closed ? 'decline' : mishap;
    return this.changePayout(payout, (trouble && OUTCOMES[trouble]) ?? PAID);
  }

  cancel(id: string): BankTransfer {
    const payout = known(this.books.payouts.get(id));
    this.assertAllowed();
    if (!isCancellable(payout) || payout.arrived) {
      throw new ProtocolError(
        'invalidBody',
        `A payout that is ${payout.status} cannot be cancelled`
      );
    }
    return this.changePayout(payout, { status: 'cancelled' });
  }

  /** News from the processor. Hyperswitch ignores any about a payout that it thinks is over. */
  changePayout(payout: BankTransfer, { arrived = false, ...progress }: Progress): BankTransfer {
    this.books.payouts.save(payout, { arrived });
    if (!isCancellable(payout) && payout.status !== 'ineligible') return payout;
    this.books.payouts.save(payout, progress);
    const eventType = EVENTS[payout.status];
    if (eventType) this.webhooks.announce(eventType, 'payout_details', payoutOnWire(payout));
    return payout;
  }

  /** A payee has a customer for each bank account, whose id begins with their own. */
  of(payeeId: string): BankTransfer[] {
    return this.books.payouts.all().filter(({ customerId }) => customerId.startsWith(payeeId));
  }

  accountsOf(payeeId: string): Method[] {
    return this.books.methods.all().filter(({ customerId }) => customerId.startsWith(payeeId));
  }

  finishProcessing(): void {
    for (const payout of this.books.payouts.all()) {
      if (payout.status === 'pending' && !payout.arrived) this.changePayout(payout, PAID);
    }
  }

  private firstRecipientOf(customerId: string): Bank | undefined {
    return this.books.payouts
      .all()
      .find((payout) => payout.customerId === customerId && payout.recipient)?.recipient;
  }

  private assertAllowed(): void {
    if (!this.settings.allowed)
      throw new ProtocolError('precondition', 'Payouts are disabled by configuration');
  }
}
