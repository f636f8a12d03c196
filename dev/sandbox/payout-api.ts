import { read, type Endpoint } from './endpoint';
import { known } from './errors';
import { payoutOnWire, payoutRequests } from './payout-wire';
import type { Sandbox } from './sandbox';
import { TEST_BANK_ACCOUNTS } from './test-cards';
import { methodOnWire } from './wire';

export function payoutEndpoints({ books, payouts, vault }: Sandbox): Endpoint[] {
  return [
    [
      'POST /payment_methods',
      'other',
      ({ body }) => {
        const { customer_id: customerId, bank_transfer_data: account } = read(
          payoutRequests.bankAccount,
          body
        );
        const closed = account.bank_account_number === TEST_BANK_ACCOUNTS.closed;
        return methodOnWire(vault.addMethod(customerId, { bank: { closed } }));
      },
    ],
    [
      'POST /payouts/create',
      'payout',
      ({ body, mishap }) => payoutOnWire(payouts.payOut(read(payoutRequests.payout, body), mishap)),
    ],
    ['GET /payouts/:id', 'retrieve', ({ id }) => payoutOnWire(known(books.payouts.get(id)))],
  ];
}
