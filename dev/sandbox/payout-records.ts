export interface Bank {
  closed: boolean;
  last4?: string;
  country?: string;
  /** The only one that its scheme carries. */
  currency?: string;
  /** The holder's billing address, which each payout inherits. */
  address?: Record<string, string | undefined>;
}

export interface BankTransfer {
  id: string;
  createdAt?: number;
  customerId: string;
  methodId: string;
  amount: number;
  currency: string;
  status: string;
  failure?: { code: string; message: string };
  /** The account that the processor pays, which need not be the one that was named. */
  recipient?: Bank;
  /** Whether the money is in that account, whatever the status says. */
  arrived: boolean;
}

export type PayoutMishap =
  /** The connector rejects a payout that Hyperswitch has already stored. */
  | 'rejectCreation'
  | 'rejectFulfilment'
  /** The processor times out after moving the money, which is reported as a failure. */
  | 'failAfterPaying'
  /** The money arrives, and a connector that can't be asked leaves it pending for good. */
  | 'payUnreported'
  | 'ineligible'
  | 'notPermitted'
  | 'review';
