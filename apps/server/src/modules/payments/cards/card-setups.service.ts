import { Injectable, type OnModuleInit } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { HOUR_MS, MINUTE_MS, SAVED_CARDS_LIMIT, shifted } from '@tendnest/shared';
import sql from 'sql-template-tag';
import { Repository } from 'typeorm';
import {
  Clock,
  DatabaseService,
  DeadlinesService,
  newId,
  RateLimitsService,
  Refusal,
  type RateLimit,
  type Tx,
} from '#platform';
import { lockPayer } from '../charges/charge-records';
import { payerEmail } from '../provider/payer-email.sql';
import { OutcomeUnknown, PaymentProvider, type ProviderCard } from '../provider/payment-provider';
import {
  nextLookUp,
  PROVIDER_LEASE_MS,
  ProviderCallsService,
} from '../provider/provider-calls.service';
import { holdOffWebhooks } from '../provider/hold-off-webhooks';
import { CardSetup } from './card-setup.entity';
import { CardsService } from './cards.service';

// The provider's page lives 15 minutes, and a bank challenge begun on it a little longer.
const SETUP_LIFE_MS = 30 * MINUTE_MS;

const SETUPS: RateLimit = {
  name: 'card setups',
  allowance: 20,
  windowMs: HOUR_MS,
  reason: 'You can open the card page 20 times an hour.',
};

interface Finding {
  card?: ProviderCard;
  failure?: string | null;
}

/** A card is entered on the provider's page; this learns what became of it. */
@Injectable()
export class CardSetupsService implements OnModuleInit {
  constructor(
    @InjectRepository(CardSetup) private readonly cardSetupRepository: Repository<CardSetup>,
    private readonly database: DatabaseService,
    private readonly deadlines: DeadlinesService,
    private readonly clock: Clock,
    private readonly limits: RateLimitsService,
    private readonly provider: PaymentProvider,
    private readonly calls: ProviderCallsService,
    private readonly cards: CardsService
  ) {}

  onModuleInit(): void {
    this.deadlines.lease({
      name: 'sync card setup',
      entity: CardSetup,
      column: 'checkAt',
      leaseMs: PROVIDER_LEASE_MS,
      concurrency: 4,
      handle: ({ id }) => this.sync(id),
    });
  }

  async start(ownerId: string): Promise<{ id: string; url: string }> {
    this.calls.assertSetUp();
    await this.limits.spend(SETUPS, ownerId);
    if ((await this.cards.list(this.database, ownerId)).length >= SAVED_CARDS_LIMIT) {
      throw Refusal.conflict(
        'too_many_cards',
        `You can keep ${SAVED_CARDS_LIMIT} cards. Remove one first.`
      );
    }
    const [id, createdAt] = [newId(), this.clock.now()];
    const checkAt = shifted(createdAt, SETUP_LIFE_MS);
    await this.cardSetupRepository.insert({ id, ownerId, createdAt, checkAt });
    const { email } = await this.database.one<{ email: string }>(
      sql`SELECT ${payerEmail(sql`${ownerId}`)} AS email`
    );
    return this.calls.askOrRefuse(async () => {
      await this.provider.addCustomer(ownerId);
      return { id, url: await this.provider.startCardSetup(id, { customerId: ownerId, email }) };
    });
  }

  async check(ownerId: string, id: string): Promise<CardSetup> {
    if (!(await this.cardSetupRepository.existsBy({ id, ownerId }))) {
      throw Refusal.notFound('card');
    }
    await this.calls.waitBriefly(() => this.sync(id));
    return this.cardSetupRepository.findOneByOrFail({ id });
  }

  private sync(id: string): Promise<void> {
    return this.calls.inTurn(id, async () => {
      const setup = await this.cardSetupRepository.findOneBy({ id });
      if (!setup?.checkAt) return;
      const found = setup.status === 'saved' ? {} : await this.calls.ask(() => this.lookUp(setup));
      await this.database.transaction((tx) => this.record(tx, setup, found));
    });
  }

  private async lookUp({ id }: CardSetup): Promise<Finding> {
    const payment = await this.provider.findCardSetup(id);
    if (payment?.state !== 'captured') return { failure: payment?.reason };
    return { card: payment.methodId ? await this.provider.findCard(payment.methodId) : undefined };
  }

  private async record(tx: Tx, asked: CardSetup, found: Finding | OutcomeUnknown): Promise<void> {
    await lockPayer(tx, asked.ownerId);
    const setup = await tx.manager.findOneBy(CardSetup, { id: asked.id });
    if (!setup) return;
    await holdOffWebhooks(tx, CardSetup, setup);
    const change =
      setup.status === 'saved' ? { checkAt: null } : await this.conclude(tx, setup, found);
    if (setup.webhookCount !== asked.webhookCount) change.checkAt = tx.now;
    await tx.manager.update(CardSetup, setup.id, change);
  }

  private async conclude(
    tx: Tx,
    setup: CardSetup,
    found: Finding | OutcomeUnknown
  ): Promise<Partial<CardSetup>> {
    if (found instanceof OutcomeUnknown) return { checkAt: nextLookUp(setup.createdAt, tx.now) };
    if (found.card) {
      const cardId = await this.cards.add(tx, setup.ownerId, found.card);
      return { status: 'saved', cardId, reason: null, checkAt: null };
    }
    const end = shifted(setup.createdAt, SETUP_LIFE_MS);
    if (!found.failure && tx.now < end) return { checkAt: end };
    const reason = found.failure ?? 'The card page closed before a card was saved.';
    return { status: 'failed', reason, checkAt: null };
  }
}
