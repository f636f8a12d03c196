import { randomBytes } from 'node:crypto';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { HOUR_MS, MINUTE_MS, paymentPageRoutes, shifted } from '@tendnest/shared';
import { MoreThan, Repository } from 'typeorm';
import {
  accountErased,
  accountPurged,
  holdOffDeletion,
  MembersService,
  memberSuspended,
  passwordReplaced,
} from '#modules/accounts';
import {
  Clock,
  DatabaseService,
  DeadlinesService,
  EventsService,
  newSecretToken,
  publicLink,
  RateLimitsService,
  Settings,
  tokenDigest,
  type RateLimit,
  type Tx,
} from '#platform';
import { MoneyConcern } from '../concerns/money-concern.entity';
import { MoneyConcernsService } from '../concerns/money-concerns.service';
import { OutcomeUnknown } from '../provider/payment-provider';
import { PayoutProvider, type AccountHolder, type BankAccount } from '../provider/payout-provider';
import { ProviderErasuresService } from '../provider/provider-erasures.service';
import { ProviderCallsService } from '../provider/provider-calls.service';
import { PayoutAccount } from './payout-account.entity';
import { PayoutNoticesService } from './payout-notices.service';
import { lockPayoutAccount } from './payout-records';
import { Payout } from './payout.entity';
import { RETURN_WINDOW_MS } from './payout.rules';
import { PayoutsService } from './payouts.service';

const LINK_LIFE_MS = 20 * MINUTE_MS;
const NO_LINK = { linkDigest: null, linkExpiresAt: null };

const LINKS: RateLimit = {
  name: 'payout setup links',
  allowance: 20,
  windowMs: HOUR_MS,
  reason: 'You can open payout setup 20 times an hour.',
};

type SetupResult = 'saved' | 'spent' | 'refused' | 'unreachable';

/** A payee's details pass through to the provider; only the account's last four digits stay here. */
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
    private readonly members: MembersService,
    private readonly concerns: MoneyConcernsService,
    private readonly provider: PayoutProvider,
    private readonly calls: ProviderCallsService,
    private readonly erasures: ProviderErasuresService,
    private readonly payouts: PayoutsService,
    private readonly notices: PayoutNoticesService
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
    this.deadlines.watch({
      name: 'ask for payout details',
      entity: PayoutAccount,
      column: 'askForDetailsAt',
      lockFirst: (tx, { id }) => holdOffDeletion(tx, id),
      handle: async (tx, { id, customerId }) => {
        const mayAnswer = !customerId && (await this.members.get(tx, id)).active;
        if (mayAnswer) await this.notices.detailsNeeded(tx, id);
      },
    });
    this.events.on(accountPurged, (tx, { userId }) => this.erase(tx, userId));
    for (const event of [accountErased, memberSuspended, passwordReplaced]) {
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
    return { url: publicLink(this.settings, paymentPageRoutes.payoutForm, { token }), expiresAt };
  }

  accountFor(token: string): Promise<PayoutAccount | null> {
    return this.payoutAccountRepository.findOneBy({
      linkDigest: tokenDigest(token),
      linkExpiresAt: MoreThan(this.clock.now()),
    });
  }

  async save(
    payeeId: string,
    token: string,
    holder: AccountHolder,
    bank: BankAccount
  ): Promise<SetupResult> {
    const customerId = `${payeeId}_${randomBytes(8).toString('hex')}`;
    // Should this go no further, the provider must not be left with their name and address.
    await this.database.transaction((tx) =>
      this.erasures.schedule(tx, 'customer', customerId, HOUR_MS)
    );
    const saved = await this.calls.ask(() =>
      this.provider.saveBankAccount(customerId, holder, bank)
    );
    if (saved instanceof OutcomeUnknown) return this.tellOperators(payeeId, saved.message);
    if (saved.state === 'refused')
      return saved.blamesDetails ? 'refused' : this.tellOperators(payeeId, saved.detail);
    return this.database.transaction(async (tx) => {
      const before = await lockPayoutAccount(tx, payeeId);
      if (before?.linkDigest !== tokenDigest(token)) return 'spent';
      const account = { customerId, methodId: saved.methodId, last4: bank.accountNumber.slice(-4) };
      await tx.manager.update(PayoutAccount, payeeId, { ...NO_LINK, ...account });
      await this.erasures.cancel(tx, customerId);
      await this.forget(tx, before, RETURN_WINDOW_MS);
      await this.payouts.resume(tx, payeeId);
      await this.notices.accountChanged(tx, before, account.last4);
      return 'saved';
    });
  }

  private async tellOperators(payeeId: string, cause: string): Promise<SetupResult> {
    await this.database.transaction(async (tx) => {
      const account = await lockPayoutAccount(tx, payeeId);
      const listed = await tx.manager.existsBy(MoneyConcern, {
        subjectId: payeeId,
        kind: 'blocked_payout',
      });
      if (!account || listed) return;
      const detail = `Their bank account could not be saved. ${cause}`;
      await this.concerns.raise(tx, 'blocked_payout', payeeId, {
        memberId: payeeId,
        amount: 0,
        detail,
      });
    });
    return 'unreachable';
  }

  private async erase(tx: Tx, payeeId: string): Promise<void> {
    const account = await lockPayoutAccount(tx, payeeId);
    if (!account) return;
    await tx.manager.update(
      Payout,
      { payeeId },
      { customerId: null, methodId: null, last4: null, providerError: null }
    );
    await tx.manager.delete(PayoutAccount, payeeId);
    // Whatever is still owed is listed as unclaimed.
    await this.concerns.clear(tx, 'withheld', payeeId);
    await this.concerns.clear(tx, 'blocked_payout', payeeId);
    await this.forget(tx, account, 0);
  }

  /** An account with no customer of its own is under the payee's id. */
  private async forget(
    tx: Tx,
    { id, customerId, methodId }: PayoutAccount,
    afterMs: number
  ): Promise<void> {
    if (methodId) await this.erasures.schedule(tx, 'customer', customerId ?? id, afterMs);
  }
}
