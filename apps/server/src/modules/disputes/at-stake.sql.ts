import sql from 'sql-template-tag';
import { sessionChargesJson } from '#modules/payments';

/** SQL over `sessions s` for what `amountAtStake` takes. */
export const STAKE = sql`
  coalesce(s.check_in_at, s.closed_at) IS NOT NULL AS has_begun_or_closed,
  ${sessionChargesJson(sql`s.id`)} AS charges`;
