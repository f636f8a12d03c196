import type { ProviderTransfer } from './payment-provider';

export type BankAccount = { holder: string } & (
  | { scheme: 'ach'; routingNumber: string; accountNumber: string }
  | { scheme: 'bacs'; sortCode: string; accountNumber: string }
  | { scheme: 'sepa'; bic: string; accountNumber: string }
);

/** As with `PaymentProvider`, every call is safe to repeat and may throw `OutcomeUnknown`. */
export abstract class PayoutProvider {
  /** Returns the method's id, or nothing if the provider refuses the account. */
  abstract saveBankAccount(customerId: string, account: BankAccount): Promise<string | undefined>;
  abstract payOut(
    id: string,
    payee: { customerId: string; methodId: string },
    amount: number
  ): Promise<ProviderTransfer>;
  abstract findPayout(id: string): Promise<ProviderTransfer | undefined>;
}
