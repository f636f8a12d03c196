import { Injectable } from '@nestjs/common';
import type { MoneyConcernKind, RetryResult } from '@tendnest/shared';
import { AuditLogService } from '#modules/operators';
import { DatabaseService, DeadlinesService, Refusal, type Tx } from '#platform';
import { ChargeProcessorService } from '../charges/charge-processor.service';
import { lockCharge } from '../charges/charge-records';
import { Charge } from '../charges/charge.entity';
import { ChargesService } from '../charges/charges.service';
import { HoldSyncService } from '../charges/hold-sync.service';
import { Hold } from '../charges/hold.entity';
import { Refund } from '../charges/refund.entity';
import { UnexpectedCapturesService } from '../charges/unexpected-captures.service';
import { PayoutSyncService } from '../payouts/payout-sync.service';
import { Payout } from '../payouts/payout.entity';
import { PayoutsService } from '../payouts/payouts.service';
import { ProviderCallsService } from '../provider/provider-calls.service';
import { UnknownPaymentsService } from '../reconciliation/unknown-payments.service';
import { MoneyConcern } from './money-concern.entity';
import { MoneyConcernsService } from './money-concerns.service';
import { RetryResultViews } from './retry-result.views';

const AUDIT_SUMMARIES: Record<MoneyConcernKind, string> = {
  debt: 'Charged a debt again',
  stuck: 'Asked the provider about a stuck operation',
  failed_release: 'Marked a hold that was not released as seen',
  unexpected_capture: 'Refunded an unexpected capture',
  failed_refund: 'Sent a failed refund again',
  failed_payout: 'Tried a failed payout again',
  blocked_payout: 'Tried a blocked payout again',
  doubtful_payout: 'Asked the provider about a payout in doubt',
  withheld: 'Counted withheld earnings again',
  unclaimed: 'Counted unclaimed earnings again',
  chargeback: 'Asked the provider about a chargeback',
  unknown_amount: 'Asked the provider about a capture of unknown amount',
  unknown_payment: 'Gave back a payment that is not in the records',
  unknown_payout: 'Looked again at a payout that is not in the records',
  difference: 'Marked a difference from the provider as seen',
};

/** Tries an item on the needs-attention list again, and waits to see what comes of it. */
@Injectable()
export class ConcernRetriesService {
  constructor(
    private readonly database: DatabaseService,
    private readonly deadlines: DeadlinesService,
    private readonly auditLog: AuditLogService,
    private readonly calls: ProviderCallsService,
    private readonly concerns: MoneyConcernsService,
    private readonly charges: ChargesService,
    private readonly processor: ChargeProcessorService,
    private readonly holdSync: HoldSyncService,
    private readonly unexpectedCaptures: UnexpectedCapturesService,
    private readonly unknownPayments: UnknownPaymentsService,
    private readonly payouts: PayoutsService,
    private readonly payoutSync: PayoutSyncService,
    private readonly results: RetryResultViews
  ) {}

  async retry(operatorId: string, id: string): Promise<RetryResult> {
    const concern = await this.database.transaction(async (tx) => {
      const found = await tx.manager.findOneBy(MoneyConcern, { id });
      if (!found) throw Refusal.notFound('item');
      await this.calls.assertNotPaused(tx);
      await this.actOn(tx, found);
      await this.auditLog.record(tx, operatorId, {
        action: `money.retry_${found.kind}`,
        summary: AUDIT_SUMMARIES[found.kind],
        subjectId: found.subjectId,
        relatedId: found.memberId,
      });
      tx.afterCommit(() => this.deadlines.wake());
      return found;
    });
    await this.calls.waitBriefly(() => this.askProvider(concern));
    return this.results.after(concern);
  }

  private async actOn(tx: Tx, { kind, subjectId }: MoneyConcern): Promise<void> {
    if (kind === 'blocked_payout') return this.payouts.unblock(tx, subjectId);
    if (kind === 'failed_release') return this.concerns.clear(tx, kind, subjectId);
    if (kind === 'failed_payout') return this.payouts.resume(tx, subjectId);
    if (kind === 'unclaimed' || kind === 'withheld') return this.payouts.review(tx, subjectId);
    if (kind === 'unexpected_capture') return this.unexpectedCaptures.refund(tx, subjectId);
    if (kind === 'failed_refund') return this.replaceRefund(tx, subjectId);
    if (kind === 'debt')
      return this.processor.advance(tx, await lockCharge(tx, { id: subjectId }), { retry: true });
    for (const operation of [Hold, Refund, Payout]) {
      await tx.manager.update(operation, subjectId, { checkAt: tx.now });
    }
    // A difference that still stands comes back with the look-up.
    if (kind === 'difference') await this.concerns.clear(tx, kind, subjectId);
  }

  private async replaceRefund(tx: Tx, refundId: string): Promise<void> {
    const { chargeId } = await tx.manager.findOneByOrFail(Refund, { id: refundId });
    const records = await lockCharge(tx, { id: chargeId });
    const { affected } = await tx.manager.update(
      Refund,
      { id: refundId, state: 'failed' },
      { state: 'replaced' }
    );
    if (!affected) throw Refusal.notFound('item');
    records.refunds = records.refunds.filter(({ id }) => id !== refundId);
    await this.concerns.clear(tx, 'failed_refund', refundId);
    await this.processor.advance(tx, records);
  }

  private async askProvider(concern: MoneyConcern): Promise<void> {
    const { kind, subjectId, chargeId } = concern;
    if (kind === 'unknown_payment') {
      await this.calls.ask(() => this.unknownPayments.giveBack(concern));
      return;
    }
    const { manager } = this.database;
    if (await manager.existsBy(Hold, { id: subjectId })) return this.holdSync.run(subjectId);
    if (chargeId) {
      const { reference } = await manager.findOneByOrFail(Charge, { id: chargeId });
      return this.charges.awaitCharge(reference);
    }
    const payout = await manager.findOne(Payout, {
      where: [{ id: subjectId }, { payeeId: subjectId }],
      order: { sequence: 'DESC' },
    });
    if (payout) await this.payoutSync.run(payout.id);
  }
}
