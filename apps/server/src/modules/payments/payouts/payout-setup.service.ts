import { Injectable, type OnModuleInit } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { HOUR_MS, MINUTE_MS, paymentPageRoutes, routeUrl, shifted } from '@tendnest/shared';
import { MoreThan, Repository } from 'typeorm';
import { accountErased, memberSuspended } from '#modules/accounts';
import {
  Clock,
  DatabaseService,
  DeadlinesService,
  EventsService,
  newSecretToken,
  RateLimitsService,
  Settings,
  tokenDigest,
  type RateLimit,
  type Tx,
} from '#platform';
import { PaymentNoticesService } from '../payment-notices.service';
import { OutcomeUnknown, PaymentProvider } from '../provider/payment-provider';
import { PayoutProvider, type BankAccount } from '../provider/payout-provider';
import { ProviderErasuresService } from '../provider/provider-erasures.service';
import { ProviderCallsService } from '../provider/provider-calls.service';
import { PayoutAccount } from './payout-account.entity';
import { PayoutsService, RETURN_WINDOW_MS } from './payouts.service';

const LINK_LIFE_MS = 20 * MINUTE_MS;
const NO_LINK = { linkDigest: null, linkExpiresAt: null };

const LINKS: RateLimit = {
  name: 'payout setup links',
  allowance: 20,
  windowMs: HOUR_MS,
  reason: 'You can open payout setup 20 times an hour.',
};

type SetupResult = 'saved' | 'spent' | 'refused' | 'unreachable';

/** Bank details pass through to the provider; only their last four digits stay here. */
@Injectable()
export class PayoutSetupService implements OnModuleInit {
  constructor(
    @InjectRepository(PayoutAccount)
    private readonly payoutAccountRepository: Repository<PayoutAccount>,
    private readonly database: DatabaseService,
    private readonly deadlines: DeadlinesService,
    private readonly events: EventsService,
    private readonly clock: Clock,
    private readonly settings: Settings,
    private readonly limits: RateLimitsService,
    private readonly customers: PaymentProvider,
    private readonly provider: PayoutProvider,
    private readonly calls: ProviderCallsService,
    private readonly erasures: ProviderErasuresService,
    private readonly payouts: PayoutsService,
    private readonly notices: PaymentNoticesService
  ) {}

  onModuleInit(): void {
    const dropLink = (tx: Tx, id: string): Promise<unknown> =>
      tx.manager.update(PayoutAccount, id, NO_LINK);
    this.deadlines.watch({
      name: 'expire payout link',
      entity: PayoutAccount,
      column: 'linkExpiresAt',
      handle: (tx, { id }) => dropLink(tx, id),
    });
    for (const event of [accountErased, memberSuspended]) {
      this.events.on(event, (tx, { userId }) => dropLink(tx, userId));
    }
  }

  /** A new link replaces the one before. */
  async newLink(payeeId: string): Promise<{ url: string; expiresAt: Date }> {
    this.calls.assertSetUp();
    await this.limits.spend(LINKS, payeeId);
    const token = newSecretToken('payout');
    const expiresAt = shifted(this.clock.now(), LINK_LIFE_MS);
    const link = { id: payeeId, linkDigest: tokenDigest(token), linkExpiresAt: expiresAt };
    await this.payoutAccountRepository.upsert(link, ['id']);
    const path = routeUrl(paymentPageRoutes.payoutForm, { params: { token } });
    return { url: `${this.settings.values.PUBLIC_URL}${path}`, expiresAt };
  }

  accountFor(token: string): Promise<PayoutAccount | null> {
    return this.payoutAccountRepository.findOneBy({
      linkDigest: tokenDigest(token),
      linkExpiresAt: MoreThan(this.clock.now()),
    });
  }

  async save(payeeId: string, token: string, bank: BankAccount): Promise<SetupResult> {
    const methodId = await this.calls.ask(async () => {
      await this.customers.addCustomer(payeeId);
      return this.provider.saveBankAccount(payeeId, bank);
    });
    if (methodId instanceof OutcomeUnknown) return 'unreachable';
    if (!methodId) return 'refused';
    return this.database.transaction(async (tx) => {
      const before = await tx.manager.findOne(PayoutAccount, {
        where: { id: payeeId, linkDigest: tokenDigest(token) },
        lock: { mode: 'pessimistic_write' },
      });
      if (!before) return 'spent';
      const last4 = bank.accountNumber.slice(-4);
      await tx.manager.update(PayoutAccount, payeeId, { ...NO_LINK, methodId, last4 });
      await this.erasures.cancel(tx, methodId);
      if (before.methodId && before.methodId !== methodId) {
        await this.erasures.schedule(tx, 'method', before.methodId, RETURN_WINDOW_MS);
      }
      await this.payouts.resume(tx, payeeId);
      await this.notices.payoutAccountChanged(tx, before, last4);
      return 'saved';
    });
  }
}
