import sql from 'sql-template-tag';

/**
 * SQL over `sessions s` and `charges c` for what the client pays if nobody intervenes: the price of
 * care that has started, or a late cancellation's share, less any refund.
 */
export const AT_STAKE = sql`
  coalesce(c.due_amount, CASE WHEN s.check_in_at IS NULL THEN 0 ELSE s.amount END)`;
