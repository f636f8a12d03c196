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
import { z } from 'zod';
import { AuditLogService } from '#modules/operators';
import {
  CurrencyService,
  Cursor,
  DatabaseService,
  DeadlinesService,
  Refusal,
  type Tx,
} from '#platform';
import { lockCharge } from '../charges/charge-records';
import { ChargeProcessorService } from '../charges/charge-processor.service';
import { Hold } from '../charges/hold.entity';
import { Refund } from '../charges/refund.entity';
import { PaymentNoticesService } from '../payment-notices.service';
import { Payout } from '../payouts/payout.entity';
import { PayoutsService } from '../payouts/payouts.service';
import { UnclaimedEarningsService } from '../payouts/unclaimed-earnings.service';
import { MoneyConcern } from './money-concern.entity';
import { MoneyConcernsService } from './money-concerns.service';

type ConcernPage = RouteOutput<typeof moneyOperatorRoutes.concerns>;

const concernCursor = new Cursor(z.tuple([instantField, idField]));

const AUDIT_SUMMARIES: Record<MoneyConcernKind, string> = {
  debt: 'Charged a debt again',
  stuck: 'Asked the provider about a stuck operation',
  failed_refund: 'Sent a failed refund again',
  failed_payout: 'Sent a failed payout again',
  unclaimed: 'Counted unclaimed earnings again',
  chargeback: 'Asked the provider about a chargeback',
  difference: 'Marked a difference from the provider as seen',
};

/** What operators see of, and do about, the needs-attention list. */
@Injectable()
export class ConcernActionsService {
  constructor(
    private readonly database: DatabaseService,
    private readonly deadlines: DeadlinesService,
    private readonly auditLog: AuditLogService,
    private readonly concerns: MoneyConcernsService,
    private readonly processor: ChargeProcessorService,
    private readonly payouts: PayoutsService,
    private readonly unclaimed: UnclaimedEarningsService,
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
          (SELECT order_id FROM charges WHERE id = charge_id AND payee_id IS NOT NULL) AS booking_id
        FROM money_concerns WHERE ${kind ? sql`kind = ${kind}` : sql`true`}
          ${after ? sql`AND (since, id) > (${after[0]}, ${after[1]})` : empty}
        ORDER BY since, id LIMIT ${limit + 1}`,
      { prepared: true }
    );
    return concernCursor.page(rows, limit, (row) => [row.since, row.id]);
  }

  retry(operatorId: string, id: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      const concern = await tx.manager.findOneBy(MoneyConcern, { id });
      if (!concern) throw Refusal.notFound('item');
      await this.actOn(tx, concern);
      await this.auditLog.record(tx, operatorId, {
        action: `money.retry_${concern.kind}`,
        summary: AUDIT_SUMMARIES[concern.kind],
        subjectId: concern.subjectId,
      });
      tx.afterCommit(() => this.deadlines.wake());
    });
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
      records.charge.dueAmount = records.charge.capturedAmount;
      await this.notices.debtWrittenOff(tx, records.charge);
      await this.processor.advance(tx, records);
    });
  }

  settle(operatorId: string, id: string, reason: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      const concern = await tx.manager.findOneBy(MoneyConcern, { id, kind: 'unclaimed' });
      if (!concern) throw Refusal.notFound('item');
      const amount = await this.unclaimed.settle(tx, concern.subjectId);
      await this.auditLog.record(tx, operatorId, {
        action: 'money.settle',
        summary: `Settled ${this.currency.text(amount)} of unclaimed earnings: ${reason}`,
        subjectId: concern.subjectId,
      });
    });
  }

  private async actOn(tx: Tx, { kind, subjectId }: MoneyConcern): Promise<void> {
    if (kind === 'failed_payout') return this.payouts.resume(tx, subjectId);
    if (kind === 'unclaimed') return this.unclaimed.review(tx, subjectId);
    if (kind === 'failed_refund') return this.replaceRefund(tx, subjectId);
    if (kind === 'debt')
      return this.processor.advance(tx, await lockCharge(tx, { id: subjectId }), { retry: true });
    // A difference that still stands comes back with the look-up.
    if (kind === 'difference') await this.concerns.clear(tx, kind, subjectId);
    for (const operation of [Hold, Refund, Payout]) {
      await tx.manager.update(operation, subjectId, { checkAt: tx.now });
    }
  }

  private async replaceRefund(tx: Tx, refundId: string): Promise<void> {
    const { chargeId } = await tx.manager.findOneByOrFail(Refund, { id: refundId });
    const records = await lockCharge(tx, { id: chargeId });
    await tx.manager.update(Refund, refundId, { state: 'replaced' });
    records.refunds = records.refunds.filter(({ id }) => id !== refundId);
    await this.concerns.clear(tx, 'failed_refund', refundId);
    await this.processor.advance(tx, records);
  }
}
