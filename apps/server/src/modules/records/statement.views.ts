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

type MonthOfCharges = PriceFacts & { month: string; count: number; sessions: number };

const LOCAL_START = sql`(starts_at AT TIME ZONE time_zone)`;

/** Charges of which something was paid and kept. `due_amount > 0` lets an index find a payee's. */
function keptCharges({ id, role }: Holder): Sql {
  return sql`charges WHERE ${role === 'client' ? sql`payer_id` : sql`payee_id`} = ${id}
    AND due_amount > 0 AND captured_amount > refunded_amount`;
}

function totalsOf(charges: MonthOfCharges[]): SettledInCents & { sessions: number } {
  return { ...settledOf(charges), sessions: charges.reduce((sum, like) => sum + like.sessions, 0) };
}

/** Money by the day of its care. Holds, debts and what is owed back are left out. */
@Injectable()
export class StatementViews {
  constructor(private readonly database: DatabaseService) {}

  async totals(holder: Holder): Reply<typeof statementRoutes.totals> {
    const charges = await this.database.rows<MonthOfCharges>(
      sql`
        SELECT to_char(opening, 'YYYY-MM') AS month, ${PRICE_FACTS}, count(*),
          count(*) FILTER (WHERE position = first_kept) AS sessions
        FROM (
          SELECT date_trunc('month', ${LOCAL_START}) AS opening, position, ${PRICE_FACTS},
            min(position) OVER (PARTITION BY reference) AS first_kept
          FROM ${keptCharges(holder)}) kept
        GROUP BY opening, ${PRICE_FACTS} ORDER BY opening DESC`,
      { prepared: true }
    );
    const within = (period: string, among = charges): MonthOfCharges[] =>
      among.filter(({ month }) => month.startsWith(period));
    const years = [...new Set(charges.map(({ month }) => month.slice(0, 4)))].map((year) => {
      const ofYear = within(year);
      const months = [...new Set(ofYear.map(({ month }) => month))];
      return {
        year: Number(year),
        ...totalsOf(ofYear),
        months: months.map((month) => ({ month, ...totalsOf(within(month, ofYear)) })),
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
