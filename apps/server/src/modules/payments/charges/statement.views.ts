import type { ChargeStatement } from '@tendnest/shared';
import sql from 'sql-template-tag';
import { arrayOf, type Queryable } from '#platform';
import { bySession, CHARGE_FACTS, LIVE_FACTS } from '../session-account/session-account.sql';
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

export async function readStatements(
  db: Queryable,
  references: string[]
): Promise<ChargeStatement[]> {
  const rows = await db.rows<ChargeWithTimeline>(
    sql`
      SELECT reference, position, secured, payout_due_at, ${CHARGE_FACTS}, ${LIVE_FACTS},
        ${TIMELINE}
      FROM charges WHERE reference = ANY(${arrayOf('uuid', references)}) ORDER BY position`,
    { prepared: true }
  );
  return bySession(rows).map((charges) => {
    const [charge] = charges;
    const state = stateOf(...charges);
    return {
      fee: state.account.fee,
      caregiverAmount: state.account.caregiverAmount,
      reference: charge.reference,
      number: receiptNumber(charge),
      timeline: timelineOf(charges),
      charges: charges.map((each) => ({
        position: each.position,
        ...stateOf({ ...each, tabs: null }),
      })),
      ...state,
    };
  });
}

/** The random end of the session's id, which is short enough to read out. */
export function receiptNumber({ reference }: Pick<Charge, 'reference'>): string {
  return reference.slice(-10).toUpperCase();
}
