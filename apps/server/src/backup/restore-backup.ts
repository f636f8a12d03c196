import { isDeepStrictEqual } from 'node:util';
import sql, { raw } from 'sql-template-tag';
import { MigrationExecutor, type Migration } from 'typeorm';
import { pauseMoney, SetupError, type DatabaseService, type FileStore, type Tx } from '#platform';
import { copyFiles, filesOfBackup, measureFiles } from './files';
import { readManifest, type Manifest } from './manifest';
import { listTables, loadTable, resumeSequences, withoutForeignKeys } from './tables';

function damaged(cause: string): SetupError {
  return new SetupError(`The backup is damaged, and nothing was restored: ${cause}.`);
}

async function assertEmpty(tx: Tx): Promise<void> {
  for (const { name } of await listTables(tx)) {
    if (await tx.row(raw(`SELECT FROM "${name}" LIMIT 1`))) {
      throw new SetupError('This database already holds data. Restore into a new one.');
    }
  }
}

/** Resolves to every migration that the database then has. */
async function migrate(tx: Tx, isWanted: (name: string) => boolean): Promise<Migration[]> {
  const executor = new MigrationExecutor(tx.manager.dataSource, tx.manager.queryRunner);
  for (const migration of await executor.getPendingMigrations()) {
    if (isWanted(migration.name)) await executor.executeMigration(migration);
  }
  return executor.getExecutedMigrations();
}

/** Gives the database the tables of the release that made the backup. */
async function migrateTo(tx: Tx, wanted: string[]): Promise<void> {
  const applied = await migrate(tx, (name) => wanted.includes(name));
  if (applied.length < wanted.length) {
    throw new SetupError('A newer release made this backup. Upgrade Tendnest, then restore.');
  }
  if (applied.length > wanted.length) {
    throw new SetupError(
      'An older release made this backup. Restore into a database with no tables.'
    );
  }
}

/** Fills an empty database and the file store. Either all records arrive, with money paused, or none. */
export async function restoreBackup(
  database: DatabaseService,
  store: FileStore,
  folder: string
): Promise<Manifest> {
  const manifest = await readManifest(folder);
  if (!isDeepStrictEqual(await measureFiles(filesOfBackup(folder)), manifest.files)) {
    throw damaged('its files are not those that its manifest counts');
  }
  await database.transaction(async (tx) => {
    await assertEmpty(tx);
    await migrateTo(tx, manifest.migrations);
    await withoutForeignKeys(tx, async () => {
      for (const table of await listTables(tx)) {
        const loaded = await loadTable(tx, table, folder).catch((error: Error) => {
          throw damaged(`${table.name} did not load (${error.message})`);
        });
        if (loaded !== manifest.rowsByTable[table.name]) {
          throw damaged(`${table.name} has not the rows that the manifest counts`);
        }
      }
    });
    await resumeSequences(tx);
    await migrate(tx, () => true);
    await pauseMoney(tx, new Date(manifest.takenAt));
    await copyFiles(filesOfBackup(folder), store);
  });
  await database.rows(sql`VACUUM ANALYZE`);
  return manifest;
}
