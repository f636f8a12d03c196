import sql, { type Sql } from 'sql-template-tag';
import type { Holder } from './statement.views';

// Money counts by the day of its care, at its address. Holds, debts and what is owed back do not.

/** What the indexes `charges_kept_by_…` hold of a start. Most of a month's charges share it. */
export const STAND_IN = sql`month_stand_in(starts_at)`;

/** Charges of which something was paid and kept. */
export function keptCharges({ id, role }: Holder): Sql {
  return sql`charges WHERE ${role === 'client' ? sql`payer_id` : sql`payee_id`} = ${id}
    AND due_amount > 0 AND captured_amount > refunded_amount`;
}

/** Those of the twelve months from a local `opening`, and of the day on each side that a zone may need. */
export function keptAround(holder: Holder, opening: Sql): Sql {
  return sql`${keptCharges(holder)}
    AND ${STAND_IN} >= (${opening} - interval '1 day') AT TIME ZONE 'UTC'
    AND ${STAND_IN} < (${opening} + interval '1 year 1 day') AT TIME ZONE 'UTC'`;
}

export function keptInYear(holder: Holder, year: Sql | number): Sql {
  return sql`${keptAround(holder, sql`make_date(${year}, 1, 1)`)}
    AND date_part('year', starts_at AT TIME ZONE time_zone) = ${year}`;
}
