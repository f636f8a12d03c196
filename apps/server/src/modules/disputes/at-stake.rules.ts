import { accountOf, type ChargeFacts } from '#modules/payments';

export interface Stake {
  hasBegunOrClosed: boolean;
  charges: ChargeFacts[];
}

/** What the client pays if nobody intervenes. Care that is still to come has nothing at stake. */
export function amountAtStake({ hasBegunOrClosed, charges }: Stake): number {
  // A dispute about a later extra leaves out the pay that had already fallen due.
  const frozen = charges.filter(({ disputed }) => disputed);
  return hasBegunOrClosed ? accountOf(frozen.length > 0 ? frozen : charges).total : 0;
}
