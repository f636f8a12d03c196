import { Injectable, type OnModuleInit } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { Repository } from 'typeorm';
import { roleChosen } from '#modules/accounts';
import { EventsService, Settings, SetupError } from '#platform';
import { bankFormFor } from '../payouts/bank-forms.rules';
import { FixedCurrency } from './fixed-currency.entity';

/** Rates and charges are stored as bare cents, so the first member fixes their currency. */
@Injectable()
export class FixedCurrencyService implements OnModuleInit {
  constructor(
    @InjectRepository(FixedCurrency)
    private readonly fixedCurrencyRepository: Repository<FixedCurrency>,
    private readonly events: EventsService,
    private readonly settings: Settings
  ) {}

  async onModuleInit(): Promise<void> {
    const { CURRENCY, PAYMENTS_URL } = this.settings.values;
    const [fixed] = await this.fixedCurrencyRepository.find();
    if (fixed && fixed.code !== CURRENCY) {
      throw new SetupError(`CURRENCY: must be ${fixed.code}, like the amounts in this database.`);
    }
    // A database that already has another currency still opens, as long as it takes no money.
    if (!fixed || PAYMENTS_URL) bankFormFor(CURRENCY);
    if (fixed) return;
    this.events.on(roleChosen, (tx) =>
      tx.manager
        .createQueryBuilder()
        .insert()
        .into(FixedCurrency)
        .values({ code: CURRENCY })
        .orIgnore()
        .execute()
    );
  }
}
