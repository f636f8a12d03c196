import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { transferOutcomeNames, type TransferVerdict } from '@tendnest/shared';
import { Repository } from 'typeorm';
import { AuditLogService } from '#modules/operators';
import { CurrencyService, DatabaseService, Refusal } from '#platform';
import { PayoutProvider } from '../provider/payout-provider';
import { ProviderCallsService } from '../provider/provider-calls.service';
import { PayoutRecorderService } from './payout-recorder.service';
import { lockPayout } from './payout-records';
import { Payout } from './payout.entity';

const OPEN_TO: Record<TransferVerdict['outcome'], Payout['state'][]> = {
  arrived: ['waiting', 'doubtful'],
  never_left: ['waiting', 'doubtful'],
  // The provider goes on calling a payout sent after the bank has sent it back.
  returned: ['waiting', 'doubtful', 'done'],
};

/** An operator says what became of a payout, from the processor's own records. */
@Injectable()
export class PayoutVerdictsService {
  constructor(
    @InjectRepository(Payout) private readonly payoutRepository: Repository<Payout>,
    private readonly database: DatabaseService,
    private readonly currency: CurrencyService,
    private readonly auditLog: AuditLogService,
    private readonly provider: PayoutProvider,
    private readonly calls: ProviderCallsService,
    private readonly recorder: PayoutRecorderService
  ) {}

  async record(
    operatorId: string,
    id: string,
    { outcome, reason }: TransferVerdict
  ): Promise<void> {
    const shown = await this.payoutRepository.findOneBy({ id });
    if (!shown) throw Refusal.notFound('payout');
    const cancelled =
      shown.state === 'waiting' && outcome !== 'arrived' && (await this.cancel(shown));
    await this.database.transaction(async (tx) => {
      const payout = await lockPayout(tx, shown);
      // The webhook of our own cancellation can get here first.
      const state = cancelled && payout.state === 'failed' ? shown.state : payout.state;
      if (!OPEN_TO[outcome].includes(state)) {
        throw Refusal.conflict(
          'payout_changed',
          'This payout has changed, so nothing was recorded. Look at it again under Payouts.'
        );
      }
      if (outcome === 'arrived') await this.recorder.arrive(tx, payout);
      else if (outcome === 'never_left') await this.recorder.sendAgain(tx, payout);
      else await this.recorder.fail(tx, payout, 'bank', 'The bank sent this payout back.');
      await this.auditLog.record(tx, operatorId, {
        action: `money.payout_${outcome}`,
        summary: `Recorded that a payout of ${this.currency.text(payout.amount)} ${transferOutcomeNames[outcome]}: ${reason}`,
        subjectId: payout.payeeId,
        relatedId: payout.id,
      });
    });
  }

  /** Stops an unfinished payout, where the provider can, before its money is given back. */
  private async cancel(payout: Payout): Promise<boolean> {
    const seen = await this.calls.askOrRefuse(() => this.provider.cancelPayout(payout.id));
    if (seen?.state !== 'paid') return seen?.state === 'cancelled';
    throw Refusal.conflict('payout_changed', 'The provider now says that this payout was paid.');
  }
}
