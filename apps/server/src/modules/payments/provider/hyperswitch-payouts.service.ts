import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import { Settings } from '#platform';
import {
  created,
  HyperswitchClientService,
  Rejection,
  unexpected,
} from './hyperswitch-client.service';
import { bankAccountReply, payoutReply } from './hyperswitch-payout-replies';
import type {
  AccountHolder,
  BankAccount,
  Destination,
  PayoutProvider,
  ProviderPayout,
  Refused,
  SavedAccount,
} from './payout-provider';
import { toProviderId } from './provider-id';

const INVALID_VALUE = ['IR_05', 'IR_06', 'IR_07'];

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

function billingOf({ email, line1, line2, city, country, ...holder }: AccountHolder): object {
  const names = { first_name: holder.firstName, last_name: holder.lastName };
  return {
    email,
    address: { ...names, line1, line2, city, state: holder.region, zip: holder.postcode, country },
  };
}

function refused(rejection: Rejection): Refused {
  return { state: 'refused', detail: unexpected(rejection).message };
}

/** Bank accounts and payouts, in version 1 of the Hyperswitch REST API. */
@Injectable()
export class HyperswitchPayoutsService implements PayoutProvider {
  constructor(
    private readonly client: HyperswitchClientService,
    private readonly settings: Settings
  ) {}

  async saveBankAccount(
    customerId: string,
    holder: AccountHolder,
    account: BankAccount
  ): Promise<SavedAccount> {
    const name = `${holder.firstName} ${holder.lastName}`;
    const customer = await this.client.send('POST /customers', z.object(), {
      customer_id: customerId,
      name,
      email: holder.email,
    });
    const reply =
      customer instanceof Rejection
        ? customer
        : await this.client.send('POST /payment_methods', bankAccountReply, {
            customer_id: customerId,
            payment_method: 'bank_transfer',
            payment_method_type: account.scheme === 'sepa' ? 'sepa_bank_transfer' : account.scheme,
            billing: billingOf(holder),
            bank_transfer_data: {
              payout_method_type: account.scheme,
              account_holder_name: name,
              bank_country_code: account.country,
              ...bankFields(account),
            },
          });
    return reply instanceof Rejection
      ? { ...refused(reply), blamesDetails: INVALID_VALUE.includes(reply.code) }
      : { state: 'saved', methodId: reply };
  }

  async payOut(id: string, to: Destination, amount: number): Promise<ProviderPayout | Refused> {
    const reply = await this.client.send('POST /payouts/create', payoutReply, {
      payout_id: toProviderId('pout', id),
      profile_id: this.settings.values.PAYMENTS_PROFILE_ID,
      amount,
      currency: this.settings.values.CURRENCY,
      customer_id: to.customerId,
      payout_type: 'bank',
      payout_method_id: to.methodId,
      confirm: true,
      auto_fulfill: true,
    });
    const payout = await created<ProviderPayout | Refused>(
      reply,
      () => this.findPayout(id),
      refused
    );
    return reply instanceof Rejection && payout.state === 'stalled'
      ? { ...payout, rejection: refused(reply).detail }
      : payout;
  }

  findPayout(id: string): Promise<ProviderPayout | undefined> {
    return this.client.find(
      `GET /payouts/${toProviderId('pout', id)}?force_sync=true`,
      payoutReply
    );
  }

  async cancelPayout(id: string): Promise<ProviderPayout | undefined> {
    const payoutId = toProviderId('pout', id);
    const reply = await this.client.send(`POST /payouts/${payoutId}/cancel`, payoutReply, {
      payout_id: payoutId,
    });
    return reply instanceof Rejection ? this.findPayout(id) : reply;
  }
}
