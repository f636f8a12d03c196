import { Controller } from '@nestjs/common';
import { HOUR_MS, paymentRoutes } from '@tendnest/shared';
import {
  DatabaseService,
  Handles,
  Input,
  RateLimitsService,
  type Call,
  type RateLimit,
  type Reply,
} from '#platform';
import { ProviderCallsService } from '../provider/provider-calls.service';
import { chargesOfSession, lockPayer, loadCharge } from './charge-records';
import { ChargesService } from './charges.service';
import { ReceiptViews } from './receipt.views';
import { PaymentRetriesService } from './payment-retries.service';

type Routes = typeof paymentRoutes;

const RETRIES: RateLimit = {
  name: 'payment retries',
  allowance: 30,
  windowMs: HOUR_MS,
  reason: 'You can try a payment 30 times an hour.',
};

@Controller()
export class ReceiptsController {
  constructor(
    private readonly database: DatabaseService,
    private readonly limits: RateLimitsService,
    private readonly calls: ProviderCallsService,
    private readonly receipts: ReceiptViews,
    private readonly retries: PaymentRetriesService,
    private readonly charges: ChargesService
  ) {}

  @Handles(paymentRoutes.history)
  history(@Input() { caller, query }: Call<Routes['history']>): Reply<Routes['history']> {
    return this.receipts.history(caller.id, query);
  }

  @Handles(paymentRoutes.debt)
  debt(@Input() { caller }: Call<Routes['debt']>): Reply<Routes['debt']> {
    return this.receipts.debt(caller.id);
  }

  @Handles(paymentRoutes.receipt)
  receipt(@Input() { caller, params }: Call<Routes['receipt']>): Reply<Routes['receipt']> {
    return this.receipts.read(caller.id, params.id);
  }

  @Handles(paymentRoutes.retry)
  async retry(@Input() { caller, params, body }: Call<Routes['retry']>): Reply<Routes['retry']> {
    this.calls.assertSetUp();
    await this.calls.assertNotPaused(this.database);
    await this.limits.spend(RETRIES, caller.id);
    await this.database.transaction(async (tx) => {
      await lockPayer(tx, caller.id);
      for (const { id } of await chargesOfSession(tx, params.id)) {
        await this.retries.retry(tx, await loadCharge(tx, { id, payerId: caller.id }), body.cardId);
      }
    });
    return this.check({ caller, params });
  }

  @Handles(paymentRoutes.check)
  async check(@Input() { caller, params }: Call<Routes['check']>): Reply<Routes['check']> {
    const { charge } = await loadCharge(this.database, {
      reference: params.id,
      payerId: caller.id,
    });
    await this.charges.awaitCharge(charge.reference);
    return this.receipts.read(caller.id, params.id);
  }
}
