import { accountOf, type ChargeFacts } from '#modules/payments';

export interface Stake {
  hasBegunOrClosed: boolean;
  charges: ChargeFacts[];
}

/** What the client pays if nobody intervenes. Care that is still to come has nothing at stake. */
export function amountAtStake({ hasBegunOrClosed, charges }: Stake): number {
  return hasBegunOrClosed ? accountOf(charges).total : 0;
}
