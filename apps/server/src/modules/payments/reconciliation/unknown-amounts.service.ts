import { Injectable } from '@nestjs/common';
import { AuditLogService } from '#modules/operators';
import { CurrencyService, DatabaseService, meetsLostTime, Refusal } from '#platform';
import { lockCharge } from '../charges/charge-records';
import { HoldRecorderService } from '../charges/hold-recorder.service';
import { MoneyConcern } from '../concerns/money-concern.entity';
import { PaymentProvider } from '../provider/payment-provider';
import { ProviderCallsService } from '../provider/provider-calls.service';
import { ChargeAdoptionService } from './charge-adoption.service';

/** An operator says how much a partial capture took, from the processor's own records. */
@Injectable()
export class UnknownAmountsService {
  constructor(
    private readonly database: DatabaseService,
    private readonly currency: CurrencyService,
    private readonly auditLog: AuditLogService,
    private readonly provider: PaymentProvider,
    private readonly calls: ProviderCallsService,
    private readonly recorder: HoldRecorderService,
    private readonly adoption: ChargeAdoptionService
  ) {}

  async record(
    operatorId: string,
    id: string,
    { amount, reason }: { amount: number; reason: string }
  ): Promise<void> {
    const where = { id, kind: 'unknown_amount' } as const;
    const concern = await this.database.manager.findOneBy(MoneyConcern, where);
    if (!concern?.chargeId) throw Refusal.notFound('item');
    const { subjectId: holdId, chargeId, since } = concern;
    if (amount < 1 || amount >= concern.amount) {
      throw Refusal.invalid({
        amount: `Enter an amount above zero and below ${this.currency.text(concern.amount)}`,
      });
    }
    const found = await this.calls.askOrRefuse(() => this.provider.findHold(holdId));
    await this.database.transaction(async (tx) => {
      const records = await lockCharge(tx, { id: chargeId });
      const hold = records.holds.find((each) => each.id === holdId);
      const { affected } = await tx.manager.delete(MoneyConcern, where);
      if (!affected || !hold || found?.state !== 'captured') throw Refusal.notFound('item');
      const seen = { ...found, capturedAmount: found.capturedAmount || amount };
      await this.auditLog.record(tx, operatorId, {
        action: 'money.record_capture',
        summary: `Recorded a capture of ${this.currency.text(seen.capturedAmount)}: ${reason}`,
        subjectId: records.charge.reference,
      });
      if (await meetsLostTime(tx, { start: hold.createdAt, end: since }))
        await this.adoption.record(tx, records, new Map([[holdId, seen]]));
      else await this.recorder.record(tx, { ...hold, customerId: records.charge.payerId }, seen);
    });
  }
}
