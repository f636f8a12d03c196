import { Injectable, type OnModuleInit } from '@nestjs/common';
import sql from 'sql-template-tag';
import { roleChosen } from '#modules/accounts';
import { DatabaseService, EventsService, Settings, SetupError } from '#platform';

/** Rates and charges are stored as bare cents, so the first member fixes their currency. */
@Injectable()
export class FixedCurrencyService implements OnModuleInit {
  constructor(
    private readonly database: DatabaseService,
    private readonly events: EventsService,
    private readonly settings: Settings
  ) {}

  async onModuleInit(): Promise<void> {
    const { CURRENCY } = this.settings.values;
    const fixed = await this.database.row<{ code: string }>(sql`SELECT code FROM fixed_currency`);
    if (fixed && fixed.code !== CURRENCY) {
      throw new SetupError(`CURRENCY: must be ${fixed.code}, like the amounts in this database.`);
    }
    if (fixed) return;
    this.events.on(roleChosen, (tx) =>
      tx.rows(sql`INSERT INTO fixed_currency VALUES (${CURRENCY}) ON CONFLICT DO NOTHING`)
    );
  }
}
