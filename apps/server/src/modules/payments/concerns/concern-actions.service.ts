import { Injectable } from '@nestjs/common';
import {
  idField,
  instantField,
  type MoneyConcernKind,
  type moneyOperatorRoutes,
  type PageQuery,
  type RouteOutput,
} from '@tendnest/shared';
import sql, { empty } from 'sql-template-tag';
import { In } from 'typeorm';
import { z } from 'zod';
import { AuditLogService } from '#modules/operators';
import { CurrencyService, Cursor, DatabaseService, Refusal, type Tx } from '#platform';
import { addToTimeline, lockCharge } from '../charges/charge-records';
import { ChargeProcessorService } from '../charges/charge-processor.service';
import { UnexpectedCapturesService } from '../charges/unexpected-captures.service';
import { PaymentNoticesService } from '../payment-notices.service';
import { UnclaimedEarningsService } from '../payouts/unclaimed-earnings.service';
import { reducedBy } from '../session-account/price.rules';
import { MoneyConcern } from './money-concern.entity';

type ConcernPage = RouteOutput<typeof moneyOperatorRoutes.concerns>;

const concernCursor = new Cursor(z.tuple([instantField, idField]));

/** The needs-attention list, and the items on it that operators close by hand. */
@Injectable()
export class ConcernActionsService {
  constructor(
    private readonly database: DatabaseService,
    private readonly auditLog: AuditLogService,
    private readonly processor: ChargeProcessorService,
    private readonly unclaimed: UnclaimedEarningsService,
    private readonly unexpectedCaptures: UnexpectedCapturesService,
    private readonly currency: CurrencyService,
    private readonly notices: PaymentNoticesService
  ) {}

  async list({
    kind,
    cursor,
    limit,
  }: PageQuery & { kind?: MoneyConcernKind }): Promise<ConcernPage> {
    const after = concernCursor.read(cursor);
    const rows = await this.database.rows<ConcernPage['items'][number]>(
      sql`
        SELECT id, kind, since, amount, detail, member_id, provider_id,
          (SELECT display_name FROM users WHERE id = member_id) AS member_name,
          (SELECT id FROM payouts WHERE id = subject_id) AS payout_id,
          (SELECT id FROM refunds WHERE id = subject_id) AS refund_id,
          (SELECT order_id FROM charges WHERE id = charge_id AND payee_id IS NOT NULL) AS booking_id,
          (SELECT reference FROM charges WHERE id = charge_id AND payee_id IS NOT NULL) AS session_id
        FROM money_concerns WHERE ${kind ? sql`kind = ${kind}` : sql`true`}
          ${after ? sql`AND (since, id) > (${after[0]}, ${after[1]})` : empty}
        ORDER BY since, id LIMIT ${limit + 1}`,
      { prepared: true }
    );
    return concernCursor.page(rows, limit, (row) => [row.since, row.id]);
  }

  writeOff(operatorId: string, id: string, reason: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      const debt = await tx.manager.findOneBy(MoneyConcern, { id, kind: 'debt' });
      const records = debt && (await lockCharge(tx, { id: debt.subjectId }));
      if (!records?.charge.owedAmount) throw Refusal.notFound('debt');
      await this.auditLog.record(tx, operatorId, {
        action: 'money.write_off',
        summary: `Wrote off a debt of ${this.currency.text(records.charge.owedAmount)}: ${reason}`,
        subjectId: records.charge.reference,
      });
      const { owedAmount: amount } = records.charge;
      Object.assign(records.charge, reducedBy(records.charge, 'written_off', amount));
      await addToTimeline(tx, records, 'written_off', { amount });
      await this.processor.advance(tx, records);
      await this.notices.debtWrittenOff(tx, records.charge, amount);
    });
  }

  keep(operatorId: string, id: string, reason: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      const concern = await tx.manager.findOneBy(MoneyConcern, { id, kind: 'unexpected_capture' });
      if (!concern) throw Refusal.notFound('item');
      const amount = await this.unexpectedCaptures.keep(tx, concern.subjectId);
      await this.auditLog.record(tx, operatorId, {
        action: 'money.keep_capture',
        summary: `Kept an unexpected capture of ${this.currency.text(amount)}: ${reason}`,
        subjectId: concern.subjectId,
      });
    });
  }

  settle(operatorId: string, id: string, reason: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      const concern = await tx.manager.findOneBy(MoneyConcern, {
        id,
        kind: In(['unclaimed', 'unknown_payment', 'unknown_payout']),
      });
      if (!concern) throw Refusal.notFound('item');
      if (concern.kind !== 'unclaimed') return this.settleUnknown(tx, operatorId, concern, reason);
      const amount = await this.unclaimed.settle(tx, concern.subjectId);
      await this.auditLog.record(tx, operatorId, {
        action: 'money.settle',
        summary: `Settled ${this.currency.text(amount)} of unclaimed earnings: ${reason}`,
        subjectId: concern.subjectId,
      });
    });
  }

  private async settleUnknown(
    tx: Tx,
    operatorId: string,
    { id, subjectId, memberId, providerId, amount }: MoneyConcern,
    reason: string
  ): Promise<void> {
    const { affected } = await tx.manager.delete(MoneyConcern, id);
    if (!affected) throw Refusal.notFound('item');
    await this.auditLog.record(tx, operatorId, {
      action: 'money.settle',
      summary: `Settled ${providerId}, for ${this.currency.text(amount)}, outside the ledger: ${reason}`,
      subjectId,
      relatedId: memberId,
    });
  }
}
