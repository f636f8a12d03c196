import { Injectable } from '@nestjs/common';
import { Settings } from '#platform';
import { created, HyperswitchClientService, Rejection } from './hyperswitch-client.service';
import { methodReply, payoutReply } from './hyperswitch-payout-replies';
import type { ProviderTransfer } from './payment-provider';
import type { BankAccount, PayoutProvider } from './payout-provider';
import { toProviderId } from './provider-id';

function bankFields(account: BankAccount): object {
  switch (account.scheme) {
    case 'ach':
      return {
        bank_account_number: account.accountNumber,
        bank_routing_number: account.routingNumber,
      };
    case 'bacs':
      return { bank_account_number: account.accountNumber, bank_sort_code: account.sortCode };
    case 'sepa':
      return { iban: account.accountNumber, bic: account.bic };
  }
}

/** Bank accounts and payouts, in version 1 of the Hyperswitch REST API. */
@Injectable()
export class HyperswitchPayoutsService implements PayoutProvider {
  private readonly merchant: { currency: string; profile_id: string | undefined };

  constructor(
    private readonly client: HyperswitchClientService,
    { values }: Settings
  ) {
    this.merchant = { currency: values.CURRENCY, profile_id: values.PAYMENTS_PROFILE_ID };
  }

  async saveBankAccount(customerId: string, account: BankAccount): Promise<string | undefined> {
    const reply = await this.client.send('POST /payment_methods', methodReply, {
      customer_id: customerId,
      payment_method: 'bank_transfer',
      payment_method_type: account.scheme === 'sepa' ? 'sepa_bank_transfer' : account.scheme,
      bank_transfer_data: {
        payout_method_type: account.scheme,
        account_holder_name: account.holder,
        ...bankFields(account),
      },
    });
    return reply instanceof Rejection ? undefined : reply;
  }

  async payOut(
    id: string,
    payee: { customerId: string; methodId: string },
    amount: number
  ): Promise<ProviderTransfer> {
    const reply = await this.client.send('POST /payouts/create', payoutReply, {
      ...this.merchant,
      payout_id: toProviderId('pout', id),
      amount,
      customer_id: payee.customerId,
      payout_type: 'bank',
      payout_method_id: payee.methodId,
      confirm: true,
      auto_fulfill: true,
    });
    return created<ProviderTransfer>(
      reply,
      () => this.findPayout(id),
      ({ message }) => ({ state: 'failed', detail: message })
    );
  }

  findPayout(id: string): Promise<ProviderTransfer | undefined> {
    return this.client.find(
      `GET /payouts/${toProviderId('pout', id)}?force_sync=true`,
      payoutReply
    );
  }
}
