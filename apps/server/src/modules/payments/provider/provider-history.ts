interface ListedHold {
  id: string;
  customerId: string | null;
  reference: string | null;
}

/** What the provider has been asked for since some time. Ids are our own. */
export interface ProviderActivity {
  /** Oldest first. */
  holds: ListedHold[];
  /** Holds of any age that have had a refund or a chargeback. */
  returnedHoldIds: string[];
  /** Oldest first. */
  payouts: { id: string; customerId: string | null }[];
  customerIds: string[];
}

export abstract class ProviderHistory {
  /** May throw `OutcomeUnknown`. */
  abstract since(time: Date): Promise<ProviderActivity>;
}
