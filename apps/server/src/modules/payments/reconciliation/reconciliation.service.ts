import { Injectable } from '@nestjs/common';
import { countText, idField, moneyConcernNames, shifted, type Interval } from '@tendnest/shared';
import pMap from 'p-map';
import sql from 'sql-template-tag';
import { MoreThanOrEqual } from 'typeorm';
import { CurrencyService, DatabaseService, resumeMoney, Settings, type Tx } from '#platform';
import { Hold } from '../charges/hold.entity';
import { MoneyConcern } from '../concerns/money-concern.entity';
import { MoneyConcernsService } from '../concerns/money-concerns.service';
import { ProviderHistory, type ProviderActivity } from '../provider/provider-history';
import { CLOCK_MARGIN_MS } from './adoption.rules';
import { ChargeAdoptionService } from './charge-adoption.service';
import { LostTimeNoticesService } from './lost-time-notices.service';
import { PayoutAdoptionService } from './payout-adoption.service';
import { UnknownPaymentsService } from './unknown-payments.service';

const SEVERAL = { concurrency: 8 };

type Report = (verdict: 'adopted' | 'listed' | 'told', line: string) => void;
type Adopted = (lines: string[]) => void;

interface TouchedCharge {
  id: string;
  listedIds: string[];
}

/** A reference is a session's id, followed for extras by their charge's position. */
function sessionIdIn(reference: string | null): string | null {
  return idField.safeParse(reference?.split('_')[0]).data ?? null;
}

/** After a failure nothing more is begun, and what is under way ends before the database closes. */
async function forEach<Item>(items: Item[], work: (item: Item) => Promise<void>): Promise<void> {
  const failures: unknown[] = [];
  await pMap(
    items,
    async (item) => {
      if (failures.length === 0) await work(item).catch((error: unknown) => failures.push(error));
    },
    SEVERAL
  );
  if (failures.length > 0) throw failures[0];
}

/** Compares restored records with the provider, and then lets money move again. Safe to repeat. */
@Injectable()
export class ReconciliationService {
  constructor(
    private readonly database: DatabaseService,
    private readonly settings: Settings,
    private readonly currency: CurrencyService,
    private readonly history: ProviderHistory,
    private readonly concerns: MoneyConcernsService,
    private readonly charges: ChargeAdoptionService,
    private readonly payouts: PayoutAdoptionService,
    private readonly unknownPayments: UnknownPaymentsService,
    private readonly notices: LostTimeNoticesService
  ) {}

  /** Throws `OutcomeUnknown`, and leaves money paused, unless the provider answers everything. */
  async run(lost: Interval, report: Report, { nothingLost = false } = {}): Promise<void> {
    const { manager } = this.database;
    if (this.settings.values.PAYMENTS_URL || (await manager.exists(Hold))) {
      const adopted: Adopted = (lines) => lines.forEach((line) => report('adopted', line));
      const activity = await this.history.since(shifted(lost.start, -CLOCK_MARGIN_MS));
      await this.comparePayments(activity, lost, adopted);
      await this.comparePayouts(activity, adopted);
    }
    const told = await this.database.transaction(async (tx) => {
      await this.listUnpaidCare(tx, lost);
      await resumeMoney(tx);
      return nothingLost ? 0 : this.notices.tellMembers(tx, lost);
    });
    const listed = await manager.findBy(MoneyConcern, { since: MoreThanOrEqual(lost.end) });
    for (const { kind, amount, providerId, detail } of listed) {
      const name = [moneyConcernNames[kind], providerId].filter(Boolean).join(' ');
      report('listed', `${name}: ${this.currency.text(amount)}. ${detail}`);
    }
    if (nothingLost) return;
    report(
      'told',
      `${countText(told, 'member')} to check their sessions. The provider can't show a lost change or cancellation that touched no hold.`
    );
  }

  private async comparePayments(
    activity: ProviderActivity,
    lost: Interval,
    adopted: Adopted
  ): Promise<void> {
    const adopt = async ({ id, listedIds }: TouchedCharge): Promise<void> =>
      adopted(await this.charges.adopt(id, listedIds, lost.end));
    const restored = await this.touchedCharges(activity, lost);
    await forEach(restored, adopt);
    // Completing a session makes a charge for the extras agreed during it, which may be paid too.
    const compared = new Set(restored.map(({ id }) => id));
    const made = (await this.touchedCharges(activity, lost)).filter(({ id }) => !compared.has(id));
    await forEach(made, adopt);

    const { holds } = activity;
    const stored = await this.database.rows<{ id: string }>(
      sql`SELECT id FROM holds WHERE id = ANY(${holds.map(({ id }) => id)})`
    );
    const known = new Set(stored.map(({ id }) => id));
    await forEach(
      holds.filter(({ id }) => !known.has(id)),
      async ({ id, customerId, reference }) =>
        this.unknownPayments.list(id, await this.memberOf(customerId), sessionIdIn(reference))
    );
  }

  private touchedCharges(
    { holds, returnedHoldIds }: ProviderActivity,
    lost: Interval
  ): Promise<TouchedCharge[]> {
    const ids = holds.map(({ id }) => id);
    const references = holds.map(({ reference }) => sessionIdIn(reference));
    const positions = holds.map(({ reference }) => reference?.split('_')[1] ?? '0');
    return this.database.rows<TouchedCharge>(sql`
      WITH listed AS (
        SELECT listed.id, place, coalesce(holds.charge_id, charges.id) AS charge_id
        FROM unnest(${ids}::uuid[], ${references}::uuid[], ${positions}::text[])
          WITH ORDINALITY listed (id, reference, position, place)
        LEFT JOIN holds ON holds.id = listed.id
        LEFT JOIN charges
          ON charges.reference = listed.reference AND charges.position::text = listed.position
      ), touched AS (
        SELECT charge_id FROM listed WHERE charge_id IS NOT NULL
        UNION SELECT id FROM charges WHERE chargeback_open OR review_at <= ${lost.end}
        UNION SELECT charge_id FROM holds WHERE state IN ('unsent', 'sent', 'challenged', 'held')
        UNION SELECT charge_id FROM holds WHERE id = ANY(${returnedHoldIds})
      )
      SELECT charge_id AS id, array_remove(array_agg(listed.id::text ORDER BY place), NULL) AS listed_ids
      FROM touched LEFT JOIN listed USING (charge_id) GROUP BY charge_id`);
  }

  private async comparePayouts(
    { payouts, customerIds }: ProviderActivity,
    adopted: Adopted
  ): Promise<void> {
    const idsByPayee = new Map<string | null, string[]>();
    for (const { id, customerId } of payouts) {
      const payeeId = await this.memberOf(customerId);
      idsByPayee.set(payeeId, [...(idsByPayee.get(payeeId) ?? []), id]);
    }
    await forEach([...idsByPayee], async ([payeeId, ids]) => {
      for (const id of ids) adopted(await this.payouts.adopt(id, payeeId));
    });
    for (const customerId of customerIds) {
      const payeeId = await this.memberOf(customerId);
      if (payeeId && payeeId !== customerId)
        adopted(await this.payouts.dropReplacedAccount(payeeId, customerId));
    }
  }

  /** A payer's customer has their id, and that of each of a payee's bank accounts begins with it. */
  private async memberOf(customerId: string | null): Promise<string | null> {
    const { data: id } = idField.safeParse(customerId?.split('_')[0]);
    return id && (await this.database.row(sql`SELECT id FROM users WHERE id = ${id}`)) ? id : null;
  }

  /** These close as missed, as after any outage, though their check-ins may only have been lost. */
  private async listUnpaidCare(tx: Tx, lost: Interval): Promise<void> {
    const sessions = await tx.rows<{ chargeId: string; memberId: string; amount: number }>(sql`
      SELECT c.id AS charge_id, c.payer_id AS member_id, c.amount
      FROM sessions s JOIN charges c ON c.reference = s.id
      WHERE s.due_at IS NOT NULL AND s.check_in_at IS NULL
        AND s.starts_at <= ${lost.end} AND s.ends_at <= ${tx.now}
        AND NOT EXISTS (SELECT FROM money_concerns WHERE charge_id = c.id)`);
    const detail =
      'This session fell after the backup, and nothing was paid for it. It closes uncharged, so ask both sides whether the care took place.';
    for (const facts of sessions)
      await this.concerns.raise(tx, 'difference', facts.chargeId, { ...facts, detail });
  }
}
