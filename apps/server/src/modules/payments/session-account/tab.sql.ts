import sql, { raw, type Sql } from 'sql-template-tag';
import type { Charge } from '../charges/charge.entity';

const UNTOUCHED = raw(
  `'${JSON.stringify({
    status: 'scheduled',
    awaitsApproval: false,
    dueAmount: null,
    reductions: [],
    capturedAmount: 0,
    refundedAmount: 0,
    chargedBackAmount: 0,
    unexpectedAmount: 0,
    owedAmount: 0,
    disputed: false,
    chargebackOpen: false,
    refundFailed: false,
  } satisfies Partial<Charge>)}'::jsonb`
);

const ITEM = sql`jsonb_strip_nulls(jsonb_build_object(
  'kind', extra.kind, 'amount', extra.amount, 'bearsFee', extra.minutes IS NOT NULL,
  'minutes', extra.minutes, 'hourlyRate', CASE WHEN extra.minutes IS NOT NULL THEN live.rate END))`;

/**
 * A tab is the extras agreed during a session, which become one charge when it ends. This is SQL
 * for the facts of that charge to be, for each session `live` that meets the condition and has one.
 */
export function tabsJson(condition: Sql): Sql {
  return sql`(
    SELECT coalesce(jsonb_agg(tab), '[]') FROM (
      SELECT ${UNTOUCHED} || jsonb_build_object(
        'amount', sum(extra.amount), 'items', jsonb_agg(${ITEM} ORDER BY extra.id),
        'feePercent', (SELECT fee_percent FROM charges WHERE reference = live.id AND position = 0)
      ) AS tab
      FROM sessions live JOIN extras extra ON extra.session_id = live.id AND extra.status = 'approved'
      WHERE ${condition} AND live.status = 'in_progress' AND live.closed_at IS NULL
      GROUP BY live.id) tabs)`;
}
