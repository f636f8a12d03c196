import pg from 'pg';
import { expect, test } from 'vitest';
import { scratchDatabase, scratchFolder, serve, tendnest } from '../support/command';

test('a database that a newer release has migrated stops start-up', async () => {
  const settings = { DATABASE_URL: await scratchDatabase(), DATA_DIR: await scratchFolder() };
  await tendnest(['migrate'], settings, { reject: true });
  const client = new pg.Client(settings.DATABASE_URL);
  await client.connect();
  await client.query("INSERT INTO migrations (timestamp, name) VALUES (1, 'OfNextYear')");
  await client.end();
  await expect(serve(settings)).rejects.toThrow('A newer release has migrated this database');
});
