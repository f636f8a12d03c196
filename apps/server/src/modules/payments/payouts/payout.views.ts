import { Injectable } from '@nestjs/common';
import {
  idField,
  instantField,
  type earningsRoutes,
  type PageQuery,
  type PayoutStatus,
  type transferOperatorRoutes,
} from '@tendnest/shared';
import sql, { empty, type Sql } from 'sql-template-tag';
import { z } from 'zod';
import { MembersService } from '#modules/accounts';
import { Cursor, DatabaseService, type Reply } from '#platform';
import { fromProviderId, toProviderId } from '../provider/provider-id';
import { payoutLines } from './payout-lines.rules';
import { readDeductions } from './payout-lines.views';
import type { Payout } from './payout.entity';

type PayoutPage = Reply<typeof transferOperatorRoutes.payouts>;

export interface PayoutStanding {
  payoutStatus: PayoutStatus;
  bankLast4: string | null;
  payoutProblem: string | null;
  payoutNeedsDetails: boolean;
  payoutDelayed: boolean;
}

const timeCursor = new Cursor(z.tuple([instantField, idField]));

const STATUSES = {
  unsent: 'sending',
  waiting: 'sending',
  doubtful: 'sending',
  done: 'paid',
  failed: 'failed',
} as const;

const RETURNED =
  "Your bank didn't accept the last payout, so the money is back in your balance. Enter your bank details again and we'll send it straight away.";
const DETAILS_NEEDED =
  'Banks ask for your legal name and home address. Enter them with your bank details, and we send whatever is waiting straight away.';

const NEEDS_DETAILS = sql`(account.method_id IS NOT NULL AND account.customer_id IS NULL)`;
const IS_DELAYED = sql`(
  (p.state = 'unsent' AND p.amount > 0 AND EXISTS (
    SELECT FROM money_concerns
    WHERE subject_id IN (p.id, p.payee_id) AND kind IN ('stuck', 'blocked_payout')))
  OR (p.state IN ('waiting', 'doubtful') AND EXISTS (
    SELECT FROM money_concerns WHERE subject_id = p.id AND kind = 'doubtful_payout')))`;

/** SQL for a payee's `PayoutStanding`. */
export function payoutStandingJson(payeeId: string): Sql {
  return sql`(
    SELECT json_build_object(
      'payoutStatus', coalesce(account.status, 'none'),
      'bankLast4', account.last4,
      'payoutProblem', CASE
        WHEN ${NEEDS_DETAILS} THEN ${DETAILS_NEEDED} WHEN account.failing THEN ${RETURNED} END,
      'payoutNeedsDetails', ${NEEDS_DETAILS},
      'payoutDelayed', account.paused IS TRUE
        OR EXISTS (SELECT FROM money_concerns WHERE subject_id = account.id AND kind = 'withheld')
        OR EXISTS (SELECT FROM payouts p WHERE p.payee_id = account.id AND ${IS_DELAYED}))
    FROM (SELECT) one_row LEFT JOIN payout_accounts account ON account.id = ${payeeId})`;
}

/** Transfers to bank accounts, newest first. */
@Injectable()
export class PayoutViews {
  constructor(
    private readonly database: DatabaseService,
    private readonly members: MembersService
  ) {}

  async ofPayee(payeeId: string, query: PageQuery): Reply<typeof earningsRoutes.payouts> {
    const page = await this.page(sql`p.payee_id = ${payeeId}`, query, { prepared: true });
    const deductions = await readDeductions(this.database, payeeId, page.items);
    const items = page.items.map((payout) => ({
      ...payout,
      lines: payoutLines(payout.amount, deductions.get(payout.id)),
    }));
    return { ...page, items };
  }

  /** For operators, by a payee's name, email or phone, or by the id here or at the provider. */
  search({ q, ...query }: PageQuery & { q?: string }): PayoutPage {
    if (!q) return this.page(sql`true`, query, { prepared: true });
    const id = fromProviderId(q.toLowerCase())?.rowId ?? idField.safeParse(q).data;
    return this.page(id ? sql`p.id = ${id}` : this.members.matching(q), query, { prepared: false });
  }

  private async page(
    which: Sql,
    { cursor, limit }: PageQuery,
    options: { prepared: boolean }
  ): PayoutPage {
    const after = timeCursor.read(cursor);
    const payouts = await this.database.rows<Payout & { payeeName: string; delayed: boolean }>(
      sql`
        SELECT p.id, p.amount, p.state, p.last4, p.created_at, p.payee_id,
          u.display_name AS payee_name, ${IS_DELAYED} AS delayed
        FROM payouts p JOIN users u ON u.id = p.payee_id WHERE p.amount > 0 AND ${which}
          ${after ? sql`AND (p.created_at, p.id) < (${after[0]}, ${after[1]})` : empty}
        ORDER BY p.created_at DESC, p.id DESC LIMIT ${limit + 1}`,
      options
    );
    const items = payouts.map((payout) => ({
      ...payout,
      status: STATUSES[payout.state],
      bankLast4: payout.last4,
      providerId: toProviderId('pout', payout.id),
    }));
    return timeCursor.page(items, limit, (item) => [item.createdAt, item.id]);
  }
}
