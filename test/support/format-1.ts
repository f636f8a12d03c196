import { appendFile, cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { commandTime, MovableClock } from '@tendnest/dev/clock';
import { createDatabase } from '@tendnest/dev/postgres';
import { REPOSITORY } from '@tendnest/dev/programs';
import { startSandbox } from '@tendnest/dev/sandbox';
import { Stack } from '@tendnest/dev/stack';
import {
  BackgroundService,
  Connection,
  DatabaseService,
  Log,
  Settings,
} from '@tendnest/server/platform';
import { execa } from 'execa';
import { afterAll } from 'vitest';
import {
  listTables,
  loadTable,
  resumeSequences,
  withoutForeignKeys,
} from '../../apps/server/src/backup/tables';
import { tendnest } from './command';

const BACKED_UP_AT = new Date('2027-03-07T19:00:00Z');

async function restoreAndReconcile(folder, settings, clock) {
  const provider = await startSandbox({ clock, dataDir: folder, serverUrl: '' });
  const environment = {
    ...settings,
    ...provider.settings,
    PUBLIC_URL: provider.url,
    ...commandTime(clock),
  };
  await tendnest(['restore', join(folder, 'backup')], environment, { reject: true });
  await tendnest(['payments', 'reconcile'], environment, { reject: true });
  await provider.stop();
}

/** The tables and files as the release's stopped server leaves them, for today's first start to migrate. */
async function layOutAsReleased(folder, settings, clock) {
  const backup = join(folder, 'backup');
  const manifest = JSON.parse(await readFile(join(backup, 'manifest.json'), 'utf8'));
  const log = new Log('warn');
  const connection = await Connection.open(new Settings(settings), log);
  connection.dataSource.migrations.splice(manifest.migrations.length);
  await connection.migrate();
  const database = new DatabaseService(connection, clock, new BackgroundService(log), log);
  await database.transaction(async (tx) => {
    await withoutForeignKeys(tx, async () => {
      for (const table of await listTables(tx)) await loadTable(tx, table, backup);
    });
    await resumeSequences(tx);
  });
  await connection.close();
  await cp(join(backup, 'files'), join(folder, 'files'), { recursive: true });
}

async function addToBackup(backup, moreRows) {
  const fileOf = (table) => join(backup, `${table}.jsonl.gz`);
  const rowsOf = async (table) =>
    String(gunzipSync(await readFile(fileOf(table))))
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
  const manifest = JSON.parse(await readFile(join(backup, 'manifest.json'), 'utf8'));
  for (const [table, rows] of Object.entries(await moreRows(rowsOf))) {
    const lines = rows.map((row) => `${JSON.stringify(row)}\n`);
    await appendFile(fileOf(table), gzipSync(lines.join('')));
    manifest.rowsByTable[table] += rows.length;
  }
  await writeFile(join(backup, 'manifest.json'), JSON.stringify(manifest));
}

/**
 * Today's server on a backup that release 1.0.0 made, with the provider's books of that time.
 * With `inPlace`, the server starts on the same data without a restore. `moreRows` is given a
 * reader of the backup's tables, and resolves to rows to add to each, in the release's form.
 * Each person signs in as `<first name>@example.com` with the cast's password:
 *
 * - Dana has Maya every Monday, Wednesday and Friday, and Inés once, each with an open hold. She
 *   also has a review with a reply, a refund, a late cancellation, an open job and a dispute.
 * - Maya is verified and has been paid three times. Inés (`ines`) has a claim waiting, and no bank.
 * - Theo owes Inés for a session, and she has reported his message. His email is unconfirmed.
 * - A deleted family reviewed Maya, whose reply names them. Olive is the operator.
 */
export async function formatOneStackForFile({ inPlace = false, moreRows = undefined } = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'tendnest-format-1-'));
  await execa`tar -xzf ${join(REPOSITORY, 'test/support/format-1.tar.gz')} -C ${folder}`;
  if (moreRows) await addToBackup(join(folder, 'backup'), moreRows);
  const { TEST_POSTGRES_URL } = process.env;
  const database = TEST_POSTGRES_URL ? await createDatabase(TEST_POSTGRES_URL) : undefined;
  const settings = { DATA_DIR: folder, DATABASE_URL: database?.url ?? '' };
  const clock = new MovableClock(BACKED_UP_AT);
  await (inPlace ? layOutAsReleased : restoreAndReconcile)(folder, settings, clock);
  const stack = await Stack.start({ keepIn: folder, settings, clock });
  afterAll(async () => {
    await stack.stop();
    await database?.drop();
    await rm(folder, { recursive: true });
  });
  return stack;
}
