import { Controller } from '@nestjs/common';
import { HOUR_MS, paymentRoutes } from '@tendnest/shared';
import {
  Database,
  Handles,
  Input,
  RateLimits,
  type Call,
  type RateLimit,
  type Reply,
} from '#platform';
import { cardOfOrder, chooseCard } from '../cards/choose-card';
import { ProviderWork } from '../provider/provider-work';
import { lockPayer, readFile } from './charge-files';
import { Charges } from './charges';
import { Receipts } from './receipts';
import { Retries } from './retries';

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
    private readonly database: Database,
    private readonly limits: RateLimits,
    private readonly work: ProviderWork,
    private readonly receipts: Receipts,
    private readonly retries: Retries,
    private readonly charges: Charges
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
    this.work.assertSetUp();
    await this.limits.spend(RETRIES, caller.id);
    await this.database.transaction(async (tx) => {
      await lockPayer(tx, caller.id);
      const file = await readFile(tx, { reference: params.id, payerId: caller.id });
      const card = await chooseCard(
        tx,
        caller.id,
        body.cardId ?? (await cardOfOrder(tx, file.order))
      );
      await this.retries.retry(tx, file, card.id);
    });
    return this.check({ caller, params });
  }

  @Handles(paymentRoutes.check)
  async check(@Input() { caller, params }: Call<Routes['check']>): Reply<Routes['check']> {
    const { charge } = await readFile(this.database, { reference: params.id, payerId: caller.id });
    await this.charges.awaitCharge(charge.reference);
    return this.receipts.read(caller.id, params.id);
  }
}
