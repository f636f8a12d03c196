import { Injectable, type OnApplicationBootstrap, type OnModuleInit } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { accountErased } from '#modules/accounts';
import { usualWeekChanged } from '#modules/availability';
import { caregiverChanged } from '#modules/caregivers';
import { DatabaseService, EventsService, type Tx } from '#platform';
import { rewriteSearchEntries, REWRITTEN_AT_ONCE } from './search-entries.sql';

async function lockAndRewrite(tx: Tx, caregiverIds: Sql | string[]): Promise<void> {
  const { ids } = await tx.one<{ ids: string[] }>(sql`
    SELECT ARRAY(
      SELECT id FROM caregivers WHERE id = ANY(${caregiverIds}) ORDER BY id FOR NO KEY UPDATE) AS ids`);
  await rewriteSearchEntries(tx, ids);
}

/** Keeps the search tables in step with their sources. A migration that changes them empties them. */
@Injectable()
export class SearchSyncService implements OnModuleInit, OnApplicationBootstrap {
  constructor(
    private readonly database: DatabaseService,
    private readonly events: EventsService
  ) {}

  onModuleInit(): void {
    this.events.on(caregiverChanged, (tx, { caregiver }) =>
      rewriteSearchEntries(tx, [caregiver.id])
    );
    this.events.on(usualWeekChanged, (tx, { caregiverId }) =>
      rewriteSearchEntries(tx, [caregiverId])
    );
    // Their reviews have just lost the family's names, and a card may quote one.
    this.events.on(accountErased, (tx, { userId }) =>
      lockAndRewrite(tx, sql`SELECT caregiver_id FROM reviews WHERE client_id = ${userId}`)
    );
  }

  async onApplicationBootstrap(): Promise<void> {
    const { missing } = await this.database.one<{ missing: string[] }>(sql`
      SELECT ARRAY(
        SELECT id FROM caregivers
        WHERE listed AND NOT EXISTS (SELECT FROM search_cards WHERE caregiver_id = id)) AS missing`);
    while (missing.length > 0) {
      const batch = missing.splice(-REWRITTEN_AT_ONCE);
      await this.database.transaction((tx) => lockAndRewrite(tx, batch));
    }
  }
}
