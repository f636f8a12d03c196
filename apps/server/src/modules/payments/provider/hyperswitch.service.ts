import { Injectable } from '@nestjs/common';
import { paymentPageRoutes, SECOND_MS } from '@tendnest/shared';
import { z } from 'zod';
import { Settings } from '#platform';
import {
  accepted,
  created,
  HyperswitchClientService,
  Rejection,
  unexpected,
} from './hyperswitch-client.service';
import {
  cardPageReply,
  cardReply,
  holdReply,
  paymentReply,
  transferReply,
} from './hyperswitch-replies';
import {
  absentPayment,
  type HoldRequest,
  type Payer,
  type PaymentProvider,
  type ProviderCard,
  type ProviderPayment,
  type ProviderTransfer,
} from './payment-provider';
import { toProviderId } from './provider-id';

const CUSTOMER_EXISTS = 'IR_12';
const CUSTOMER_ERASED = 'IR_11';

// A wallet can't be saved, and not every one can be held.
const CARD_PAGE = {
  payment_link: true,
  authentication_type: 'three_ds',
  allowed_payment_method_types: ['credit', 'debit'],
};

function payerFields({ customerId, email }: Payer): object {
  return { customer_id: customerId, customer: { id: customerId, email } };
}

function refusedPayment(rejection: Rejection): ProviderPayment {
  return {
    ...absentPayment(rejection.code, "Our payment provider couldn't use this card."),
    detail: unexpected(rejection).message,
  };
}

function refusedTransfer({ message }: Rejection): ProviderTransfer {
  return { state: 'failed', detail: message };
}

/** Customers, cards and refunds, in version 1 of the Hyperswitch REST API. */
@Injectable()
export class HyperswitchService implements PaymentProvider {
  private readonly merchant: { currency: string; profile_id: string | undefined };
  private readonly returnUrl: string;

  constructor(
    private readonly client: HyperswitchClientService,
    { values }: Settings
  ) {
    this.merchant = { currency: values.CURRENCY, profile_id: values.PAYMENTS_PROFILE_ID };
    this.returnUrl = `${values.PUBLIC_URL}${paymentPageRoutes.backToApp.path}`;
  }

  async addCustomer(customerId: string): Promise<void> {
    const reply = await this.client.send('POST /customers', z.object(), {
      customer_id: customerId,
    });
    if (reply instanceof Rejection && reply.code !== CUSTOMER_EXISTS) throw unexpected(reply);
  }

  async eraseCustomer(customerId: string): Promise<void> {
    const reply = await this.client.send(`DELETE /customers/${customerId}`, z.object());
    if (reply instanceof Rejection && ![CUSTOMER_ERASED, 'HE_02'].includes(reply.code)) {
      throw unexpected(reply);
    }
  }

  async startCardSetup(id: string, payer: Payer): Promise<string> {
    const reply = await this.client.send('POST /payments', cardPageReply, {
      ...this.merchant,
      payment_id: toProviderId('card', id),
      amount: 0,
      ...payerFields(payer),
      ...CARD_PAGE,
      setup_future_usage: 'off_session',
      return_url: this.returnUrl,
    });
    return accepted(reply);
  }

  findCardSetup(id: string): Promise<ProviderPayment | undefined> {
    return this.client.find(
      `GET /payments/${toProviderId('card', id)}?force_sync=true`,
      paymentReply
    );
  }

  // A customer's list of methods can leave saved cards out, depending on the merchant's settings.
  findCard(methodId: string): Promise<ProviderCard | undefined> {
    return this.client.find(`GET /payment_methods/${encodeURIComponent(methodId)}`, cardReply);
  }

  async forgetMethod(methodId: string): Promise<void> {
    await this.client.find(`DELETE /payment_methods/${encodeURIComponent(methodId)}`, z.object());
  }

  placeHold(hold: HoldRequest, methodId: string): Promise<ProviderPayment> {
    return this.createPayment(hold, {
      confirm: true,
      off_session: true,
      recurring_details: { type: 'payment_method_id', data: methodId },
      return_url: this.returnUrl,
    });
  }

  offerHold(hold: HoldRequest, lifeMs: number): Promise<ProviderPayment> {
    return this.createPayment(hold, {
      ...CARD_PAGE,
      session_expiry: lifeMs / SECOND_MS,
      return_url: this.returnUrl,
    });
  }

  forestallHold(hold: HoldRequest): Promise<ProviderPayment> {
    return this.createPayment(hold, { confirm: false });
  }

  findHold(id: string): Promise<ProviderPayment | undefined> {
    return this.client.find(`GET /payments/${toProviderId('hold', id)}?force_sync=true`, holdReply);
  }

  captureHold(id: string, amount: number): Promise<ProviderPayment> {
    return this.changeHold(id, 'capture', { amount_to_capture: amount });
  }

  releaseHold(id: string): Promise<ProviderPayment> {
    return this.changeHold(id, 'cancel', { cancellation_reason: 'requested_by_customer' });
  }

  async refund(id: string, holdId: string, amount: number): Promise<ProviderTransfer> {
    const refundId = toProviderId('rfnd', id);
    const find = (): Promise<ProviderTransfer | undefined> =>
      this.client.find(`GET /refunds/${refundId}?force_sync=true`, transferReply);
    const reply =
      (await find()) ??
      (await this.client.send('POST /refunds', transferReply, {
        refund_id: refundId,
        payment_id: toProviderId('hold', holdId),
        amount,
      }));
    return created(reply, find, refusedTransfer);
  }

  private async createPayment(hold: HoldRequest, fields: object): Promise<ProviderPayment> {
    const reply = await this.client.send('POST /payments', holdReply, {
      ...this.merchant,
      ...fields,
      payment_id: toProviderId('hold', hold.id),
      amount: hold.amount,
      ...payerFields(hold),
      capture_method: 'manual',
      merchant_order_reference_id: hold.reference,
    });
    return created(reply, () => this.findHold(hold.id), refusedPayment);
  }

  private async changeHold(id: string, action: string, body: object): Promise<ProviderPayment> {
    const paymentId = toProviderId('hold', id);
    const reply = await this.client.send(`POST /payments/${paymentId}/${action}`, holdReply, body);
    // A rejection usually means that an earlier try went through.
    return reply instanceof Rejection
      ? ((await this.findHold(id)) ?? accepted<never>(reply))
      : reply;
  }
}
