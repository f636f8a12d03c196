import type { Books } from './books';
import { known, ProtocolError } from './errors';
import type { Mishap } from './mishaps';
import type { BankTransfer } from './payout-records';
import { payoutOnWire, type PayoutRequest } from './payout-wire';
import type { Vault } from './vault';
import type { Webhooks } from './webhooks';

type Progress = Pick<BankTransfer, 'status' | 'failure'>;

const CLOSED = { code: 'account_closed', message: 'The account is closed.' };

/** Money that goes to a bank account. */
export class Payouts {
  constructor(
    private readonly books: Books,
    private readonly vault: Vault,
    private readonly webhooks: Webhooks
  ) {}

  payOut(request: PayoutRequest, mishap?: Mishap): BankTransfer {
    const { payout_id: id, customer_id: customerId, amount, currency } = request;
    if (this.books.payouts.get(id)) throw new ProtocolError('duplicate');
    const { closed } = known(this.vault.method(request.payout_method_id, customerId).bank);
    const payout = { id, customerId, amount, currency, status: 'pending' };
    if (closed || mishap === 'decline')
      return this.changePayout(payout, { status: 'failed', failure: CLOSED });
    return this.changePayout(payout, { status: mishap === 'processing' ? 'pending' : 'success' });
  }

  changePayout(payout: BankTransfer, progress: Progress): BankTransfer {
    this.books.payouts.save(payout, progress);
    const eventType = `payout_${payout.status === 'pending' ? 'processing' : payout.status}`;
    this.webhooks.announce(eventType, 'payout_details', payoutOnWire(payout));
    return payout;
  }

  of(payeeId: string): BankTransfer[] {
    return this.books.payouts.all().filter((payout) => payout.customerId === payeeId);
  }

  finishProcessing(): void {
    for (const payout of this.books.payouts.all()) {
      if (payout.status === 'pending') this.changePayout(payout, { status: 'success' });
    }
  }
}
