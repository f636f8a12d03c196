import type { PaymentOutcome } from '@tendnest/shared';
import sql from 'sql-template-tag';
import type { Queryable } from '#platform';
import { secureBy, triesAhead, withoutTrials, type ChargeRecords } from './charge-plan.rules';
import { outcome, outcomeOfTry } from './charge-state.rules';
import { adjoinsUnsecured } from './unsecured.sql';

export interface LatestTry {
  outcome: PaymentOutcome;
  secureBy: Date | null;
  triedCard: string | null;
  triedAmount: number | null;
  endsBooking: boolean;
}

export const NO_TRY: LatestTry = {
  outcome: outcome('none'),
  secureBy: null,
  triedCard: null,
  triedAmount: null,
  endsBooking: false,
};

/** How a debt or a later hold that needs its payer stands, and what is at stake. */
export async function readLatestTry(db: Queryable, records: ChargeRecords): Promise<LatestTry> {
  const { charge, holds } = withoutTrials(records);
  const latest = holds.at(-1);
  if (!latest) return NO_TRY;
  const firstTry = charge.dueAmount === null ? triesAhead(records)[0] : undefined;
  const { triedCard, adjoins } = await db.one<{ triedCard: string | null; adjoins: boolean }>(sql`
    SELECT (SELECT label FROM cards WHERE id = ${latest.cardId}) AS tried_card,
      ${adjoinsUnsecured(sql`${charge.reference}`)} AS adjoins`);
  return {
    outcome: outcomeOfTry(latest),
    secureBy: firstTry ? secureBy(charge, firstTry) : null,
    triedCard,
    triedAmount: latest.amount,
    endsBooking: firstTry !== undefined && adjoins,
  };
}
