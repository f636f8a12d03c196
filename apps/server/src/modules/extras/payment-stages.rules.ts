import type { AccountStage } from '@tendnest/shared';
import { accountOf, type ChargeFacts } from '#modules/payments';
import type { Extra } from './extra.entity';
import { isAgreed } from './extras.rules';

/** By the id of each extra that has been charged. A charge's line is known by what it is for. */
export function paymentStagesOf(
  extras: Extra[],
  charges: ChargeFacts[]
): Map<string, AccountStage> {
  const stages = new Map<string, AccountStage>();
  const agreed = extras.filter(isAgreed);
  for (const charge of charges) {
    const { stage } = accountOf([charge]);
    // What is agreed during a session is in its account, but charged only at the end.
    if (stage === 'not_held') continue;
    for (const line of charge.items) {
      const extra = agreed.find(
        ({ id, kind, amount }) => !stages.has(id) && kind === line.kind && amount === line.amount
      );
      if (extra) stages.set(extra.id, stage);
    }
  }
  return stages;
}
