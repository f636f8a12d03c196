export type BankAccount = { accountNumber: string; country: string } & (
  | { scheme: 'ach'; routingNumber: string }
  | { scheme: 'bacs'; sortCode: string }
  | { scheme: 'sepa'; bic: string }
);

/** What processors need to know of the person whom they pay. */
export interface AccountHolder {
  firstName: string;
  lastName: string;
  email: string;
  line1: string;
  line2?: string;
  city: string;
  region?: string;
  postcode: string;
  country: string;
}

export interface Destination {
  customerId: string;
  methodId: string;
}

/** The provider said no, and stored nothing. */
export interface Refused {
  state: 'refused';
  /** The provider's own words, for operators. */
  detail: string;
}

export type SavedAccount =
  { state: 'saved'; methodId: string } | (Refused & { blamesDetails: boolean });

export interface ProviderPayout {
  state:
    /** Stored, and not with the processor. Unless it is brand new, it never will be. */
    | 'stalled'
    /** Stopped by a check, and not for good. */
    | 'review'
    | 'pending'
    | 'paid'
    /** Called failed, as is one that timed out or had already moved money. */
    | 'doubtful'
    /** The bank would not take it. */
    | 'returned'
    | 'cancelled';
  amount: number;
  methodId: string | null;
  /** The provider's own status or error, for operators. */
  detail: string;
  /** Why the processor would not start it. The provider says this once, and does not keep it. */
  rejection?: string;
}

/** As with `PaymentProvider`, every call is safe to repeat and may throw `OutcomeUnknown`. */
export abstract class PayoutProvider {
  /** Give each account a new customer: a processor goes on paying a customer's first account. */
  abstract saveBankAccount(
    customerId: string,
    holder: AccountHolder,
    account: BankAccount
  ): Promise<SavedAccount>;
  abstract payOut(id: string, to: Destination, amount: number): Promise<ProviderPayout | Refused>;
  abstract findPayout(id: string): Promise<ProviderPayout | undefined>;
  /** Answers with how the payout stands afterwards, cancelled or not. */
  abstract cancelPayout(id: string): Promise<ProviderPayout | undefined>;
}
