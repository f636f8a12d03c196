/** The provider gave no usable answer, so the request may or may not have taken effect. */
export class OutcomeUnknown extends Error {}

export interface Chargeback {
  id: string;
  amount: number;
  state: 'open' | 'won' | 'lost';
  /** Rises each time a bank takes the matter further. */
  stage: number;
}

export interface ProviderCard {
  methodId: string;
  brand: string | null;
  last4: string | null;
  expiryMonth: number | null;
  expiryYear: number | null;
}

export interface ProviderRefund {
  id: string;
  amount: number;
  failed: boolean;
}

export interface ProviderPayment {
  state:
    | 'unconfirmed'
    | 'waiting'
    | 'challenged'
    | 'held'
    | 'captured'
    | 'failed'
    | 'ended'
    | 'lapsed'
    | 'release_failed';
  /** The provider's own word for the state, for operators. */
  providerStatus: string;
  /** The provider's own status and error, for operators. */
  detail: string;
  amount: number;
  /** Can be 0 after a partial capture, since not every processor says. */
  capturedAmount: number;
  /** What a partial capture left was not released. */
  keepsRest?: boolean;
  /** Those that we asked for, oldest first. */
  refunds: ProviderRefund[];
  /** Refunds that were made at the provider and not by us. */
  refundedElsewhere: number;
  chargebacks: Chargeback[];
  /** Why it failed, in words for the card's owner. */
  reason: string | null;
  /** It failed only because the bank wants its payer there to approve it. */
  needsApproval: boolean;
  /** We have asked for its release. */
  wasReleased: boolean;
  createdAt?: Date;
  challengeUrl: string | null;
  methodId: string | null;
}

/** Stands for a payment that the provider does not have. */
export function absentPayment(
  providerStatus: string,
  reason: string | null = null
): ProviderPayment {
  return {
    state: 'ended',
    providerStatus,
    detail: 'The provider has no such payment.',
    reason,
    needsApproval: false,
    wasReleased: false,
    refunds: [],
    amount: 0,
    capturedAmount: 0,
    refundedElsewhere: 0,
    chargebacks: [],
    challengeUrl: null,
    methodId: null,
  };
}

export interface ProviderTransfer {
  state: 'waiting' | 'done' | 'failed';
  /** What the provider has under its id, if anything. */
  amount?: number;
  /** The provider's own status or error, for operators. */
  detail: string;
}

export interface Payer {
  customerId: string;
  email: string;
}

export interface HoldRequest extends Payer {
  id: string;
  amount: number;
  reference: string;
}

/**
 * Ids are ours and fixed, so every call is safe to repeat: a repeat answers with how things stand.
 * Any call may throw `OutcomeUnknown`.
 */
export abstract class PaymentProvider {
  abstract addCustomer(customerId: string): Promise<void>;
  abstract eraseCustomer(customerId: string): Promise<void>;

  /** Returns the address of the page where the card is entered. */
  abstract startCardSetup(id: string, payer: Payer): Promise<string>;
  abstract findCardSetup(id: string): Promise<ProviderPayment | undefined>;
  abstract findCard(methodId: string): Promise<ProviderCard | undefined>;
  abstract forgetMethod(methodId: string): Promise<void>;

  abstract placeHold(hold: HoldRequest, methodId: string): Promise<ProviderPayment>;
  /** Opens a page, good for `lifeMs`, on which the payer places the hold and answers their bank. */
  abstract offerHold(hold: HoldRequest, lifeMs: number): Promise<ProviderPayment>;
  /** Uses up a hold's id without touching a card, so that a delayed request can't place it. */
  abstract forestallHold(hold: HoldRequest): Promise<ProviderPayment>;
  abstract findHold(id: string): Promise<ProviderPayment | undefined>;
  abstract captureHold(id: string, amount: number): Promise<ProviderPayment>;
  abstract releaseHold(id: string): Promise<ProviderPayment>;

  abstract refund(id: string, holdId: string, amount: number): Promise<ProviderTransfer>;
}
