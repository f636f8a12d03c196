import { Injectable } from '@nestjs/common';
import type { CareType, MemberSide, SessionAccountInCents, SettledInCents } from '@tendnest/shared';
import sql from 'sql-template-tag';
import {
  accountOf,
  bySession,
  CHARGE_FACTS,
  DEPENDANT_NAMES,
  receiptNumber,
  settledOf,
  type ChargeFacts,
} from '#modules/payments';
import { DatabaseService } from '#platform';
import { keptInYear } from './kept-charges.sql';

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

/** What a member has paid or earned, session by session. */
@Injectable()
export class StatementViews {
  constructor(private readonly database: DatabaseService) {}

  async ofYear(
    holder: Holder,
    year: number
  ): Promise<{ lines: StatementLine[]; sums: SettledInCents }> {
    const isClient = holder.role === 'client';
    const other = isClient ? sql`payee_id` : sql`payer_id`;
    const charges = await this.database.rows<ChargeFacts & PaidCare>(
      sql`
        SELECT reference, care_type, starts_at, ends_at, time_zone, ${CHARGE_FACTS},
          ${other} AS person_id, (SELECT display_name FROM users WHERE id = ${other}) AS person_name,
          ${isClient ? DEPENDANT_NAMES : sql`'{}'::text[]`} AS dependant_names
        FROM ${keptInYear(holder, year)} ORDER BY starts_at, position, id`,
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
