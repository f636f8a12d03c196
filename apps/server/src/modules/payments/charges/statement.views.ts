import type { ChargeStatement } from '@tendnest/shared';
import sql, { type Sql } from 'sql-template-tag';
import { FACTS_AS_JSON, LIVE_FACTS, type OfSession } from '../session-account/session-account.sql';
import { stateOf } from './charge-state.rules';
import type { Charge } from './charge.entity';

type ShownEntry = ChargeStatement['timeline'][number];
export type ChargeWithTimeline = Charge & {
  timeline: (Omit<ShownEntry, 'at'> & { at: string })[];
};

/** SQL for the timeline of each row of `charges`, oldest first. */
export const TIMELINE = sql`(
  SELECT coalesce(json_agg(json_build_object(
    'id', entry.id, 'kind', kind, 'at', at, 'amount', entry.amount,
    'note', nullif(concat_ws('. ', cards.label, entry.reason), '')) ORDER BY at, entry.id), '[]')
  FROM charge_moments entry LEFT JOIN cards ON cards.id = entry.card_id
  WHERE charge_id = charges.id) AS timeline`;

export function timelineOf(charges: ChargeWithTimeline[]): ShownEntry[] {
  return charges
    .flatMap(({ timeline }) => timeline.map((entry) => ({ ...entry, at: new Date(entry.at) })))
    .sort((a, b) => a.at.getTime() - b.at.getTime());
}

export type StatementCharge = Omit<ChargeWithTimeline, 'payoutDueAt'> & {
  payoutDueAt: string | null;
};

/** SQL for a session's charges, as `statementOf` takes them. Null if it has none. */
export function statementChargesJson(sessionId: Sql): Sql {
  return sql`(
    SELECT json_agg(json_build_object(
      ${FACTS_AS_JSON}, 'reference', reference, 'position', position, 'secured', secured,
      'payoutDueAt', payout_due_at, 'tabs', tabs, 'timeline', timeline) ORDER BY position)
    FROM (SELECT *, ${LIVE_FACTS}, ${TIMELINE} FROM charges WHERE reference = ${sessionId}) charges)`;
}

function withDates(charge: StatementCharge): ChargeWithTimeline {
  return { ...charge, payoutDueAt: charge.payoutDueAt ? new Date(charge.payoutDueAt) : null };
}

export function statementOf([first, ...further]: OfSession<StatementCharge>): ChargeStatement {
  const charges: OfSession<ChargeWithTimeline> = [withDates(first), ...further.map(withDates)];
  const state = stateOf(...charges);
  return {
    fee: state.account.fee,
    caregiverAmount: state.account.caregiverAmount,
    reference: first.reference,
    number: receiptNumber(first),
    timeline: timelineOf(charges),
    charges: charges.map((each) => ({
      position: each.position,
      ...stateOf({ ...each, tabs: null }),
    })),
    ...state,
  };
}

/** The random end of the session's id, which is short enough to read out. */
export function receiptNumber({ reference }: Pick<Charge, 'reference'>): string {
  return reference.slice(-10).toUpperCase();
}
