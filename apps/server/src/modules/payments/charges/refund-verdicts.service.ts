import { Injectable } from '@nestjs/common';
import { transferOutcomeNames, type TransferVerdict } from '@tendnest/shared';
import { AuditLogService } from '#modules/operators';
import { CurrencyService, DatabaseService, Refusal } from '#platform';
import { lockCharge } from './charge-records';
import { RefundSyncService } from './refund-sync.service';
import { Refund } from './refund.entity';

/** An operator says what became of a refund that the provider will never finish. */
@Injectable()
export class RefundVerdictsService {
  constructor(
    private readonly database: DatabaseService,
    private readonly currency: CurrencyService,
    private readonly auditLog: AuditLogService,
    private readonly sync: RefundSyncService
  ) {}

  record(operatorId: string, id: string, { outcome, reason }: TransferVerdict): Promise<void> {
    return this.database.transaction(async (tx) => {
      const shown = await tx.manager.findOneBy(Refund, { id });
      if (!shown) throw Refusal.notFound('refund');
      const records = await lockCharge(tx, { id: shown.chargeId });
      const refund = records.refunds.find((each) => each.id === id);
      const arrived = outcome === 'arrived';
      // One that failed can be made by hand at the processor, of which the provider never hears.
      if (refund?.state !== 'waiting' && !(refund?.state === 'failed' && arrived)) {
        throw Refusal.conflict(
          'refund_changed',
          'This refund has already ended, so nothing was recorded.'
        );
      }
      await tx.manager.update(Refund, id, { closedByHand: true, checkAt: null });
      await this.auditLog.record(tx, operatorId, {
        action: `money.refund_${outcome}`,
        summary: `Recorded that a refund of ${this.currency.text(refund.amount)} ${transferOutcomeNames[outcome]}: ${reason}`,
        subjectId: records.charge.reference,
      });
      const detail = `An operator found that it ${transferOutcomeNames[outcome]}.`;
      await this.sync.end(tx, records, refund, { state: arrived ? 'done' : 'failed', detail });
    });
  }
}
