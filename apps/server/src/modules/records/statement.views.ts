import { Injectable } from '@nestjs/common';
import {
  DAY_MS,
  type CareType,
  type MemberSide,
  type SessionAccountInCents,
  type SettledInCents,
  type statementRoutes,
} from '@tendnest/shared';
import sql, { type Sql } from 'sql-template-tag';
import {
  accountOf,
  bySession,
  CHARGE_FACTS,
  DEPENDANT_NAMES,
  PRICE_FACTS,
  receiptNumber,
  settledOf,
  type ChargeFacts,
  type PriceFacts,
} from '#modules/payments';
import { DatabaseService, type Reply } from '#platform';

export interface Holder {
  id: string;
  role: MemberSide;
}

interface PaidCare {
  reference: string;
  careType: CareType;
  startsAt: Date;
  endsAt: Date;
  timeZone: string;
  /** The other side. */
  personId: string;
  personName: string;
  /** None for a caregiver, who may know them only while she is booked. */
  dependantNames: string[];
}

export type StatementLine = PaidCare &
  SettledInCents & { number: string; account: SessionAccountInCents };

type LikeCharges = PriceFacts & { month: string; count: number };
/** All of a session's charges share its start, so it is counted in one month. */
interface WholeMonth {
  month: string;
  amount: null;
  sessions: number;
}

const LOCAL_START = sql`(starts_at AT TIME ZONE time_zone)`;

/** Charges of which something was paid and kept. `due_amount > 0` lets an index find a payee's. */
function keptCharges({ id, role }: Holder): Sql {
  return sql`charges WHERE ${role === 'client' ? sql`payer_id` : sql`payee_id`} = ${id}
    AND due_amount > 0 AND captured_amount > refunded_amount`;
}

const isWholeMonth = (row: LikeCharges | WholeMonth): row is WholeMonth => row.amount === null;

function totalsOf(rows: (LikeCharges | WholeMonth)[]): SettledInCents & { sessions: number } {
  return {
    ...settledOf(rows.filter((row) => row.amount !== null)),
    sessions: rows.filter(isWholeMonth).reduce((sum, month) => sum + month.sessions, 0),
  };
}

/** Money by the day of its care. Holds, debts and what is owed back are left out. */
@Injectable()
export class StatementViews {
  constructor(private readonly database: DatabaseService) {}

  async totals(holder: Holder): Reply<typeof statementRoutes.totals> {
    const rows = await this.database.rows<LikeCharges | WholeMonth>(
      sql`
        SELECT to_char(opening, 'YYYY-MM') AS month, ${PRICE_FACTS}, count(*),
          count(DISTINCT reference) AS sessions
        FROM (
          SELECT date_trunc('month', ${LOCAL_START}) AS opening, reference, ${PRICE_FACTS}
          FROM ${keptCharges(holder)}) kept
        GROUP BY opening, ROLLUP ((${PRICE_FACTS})) ORDER BY opening DESC`,
      { prepared: true }
    );
    const within = (period: string, among = rows): typeof rows =>
      among.filter(({ month }) => month.startsWith(period));
    const years = [...new Set(rows.map(({ month }) => month.slice(0, 4)))].map((year) => {
      const ofYear = within(year);
      return {
        year: Number(year),
        ...totalsOf(ofYear),
        months: ofYear
          .filter(isWholeMonth)
          .map(({ month }) => ({ month, ...totalsOf(within(month, ofYear)) })),
      };
    });
    return { years };
  }

  async ofYear(
    holder: Holder,
    year: number
  ): Promise<{ lines: StatementLine[]; sums: SettledInCents }> {
    const isClient = holder.role === 'client';
    const other = isClient ? sql`payee_id` : sql`payer_id`;
    // The instants, a day wider than any zone needs, let the index narrow the search.
    const charges = await this.database.rows<ChargeFacts & PaidCare>(
      sql`
        SELECT reference, care_type, starts_at, ends_at, time_zone, ${CHARGE_FACTS},
          ${other} AS person_id, (SELECT display_name FROM users WHERE id = ${other}) AS person_name,
          ${isClient ? DEPENDANT_NAMES : sql`'{}'::text[]`} AS dependant_names
        FROM ${keptCharges(holder)} AND extract(year FROM ${LOCAL_START}) = ${year}
          AND starts_at BETWEEN ${new Date(Date.UTC(year) - DAY_MS)} AND ${new Date(Date.UTC(year + 1) + DAY_MS)}
        ORDER BY starts_at, position, id`,
      { prepared: true }
    );
    const lines = bySession(charges).map((ofSession) => {
      const latest = ofSession.at(-1) ?? ofSession[0];
      const account = accountOf(ofSession);
      return { ...latest, ...settledOf(ofSession), number: receiptNumber(latest), account };
    });
    return { lines, sums: settledOf(charges) };
  }
}
