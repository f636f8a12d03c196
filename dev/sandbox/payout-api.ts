import { read, type Endpoint } from './endpoint';
import { known } from './errors';
import { payoutOnWire, payoutRequests } from './payout-wire';
import type { Sandbox } from './sandbox';
import { TEST_BANK_ACCOUNTS } from './test-cards';
import { methodOnWire } from './wire';

const CURRENCIES = { ach: 'USD', bacs: 'GBP', sepa: 'EUR' };

export function payoutEndpoints({ books, payouts, vault }: Sandbox): Endpoint[] {
  return [
    [
      'POST /payment_methods',
      'other',
      ({ body }) => {
        const { bank_transfer_data: account, ...request } = read(payoutRequests.bankAccount, body);
        payouts.assertVaultOpen();
        const number = 'iban' in account ? account.iban : account.bank_account_number;
        const bank = {
          closed: number === TEST_BANK_ACCOUNTS.closed,
          last4: number.slice(-4),
          country: account.bank_country_code,
          currency: CURRENCIES[account.payout_method_type],
          address: request.billing?.address,
        };
        return methodOnWire(vault.addMethod(request.customer_id, { bank }));
      },
    ],
    [
      'POST /payouts/create',
      'payout',
      ({ body, mishap }) => payoutOnWire(payouts.payOut(read(payoutRequests.payout, body), mishap)),
    ],
    ['POST /payouts/:id/cancel', 'other', ({ id }) => payoutOnWire(payouts.cancel(id))],
    ['GET /payouts/:id', 'retrieve', ({ id }) => payoutOnWire(known(books.payouts.get(id)))],
  ];
}
