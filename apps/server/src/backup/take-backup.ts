import { mkdir, readdir } from 'node:fs/promises';
import sql from 'sql-template-tag';
import { MigrationExecutor } from 'typeorm';
import { unrecordedFiles } from '#modules/media';
import { SetupError, type DatabaseService, type FileStore } from '#platform';
import { copyFiles, filesOfBackup, measureFiles } from './files';
import { writeManifest, type Manifest } from './manifest';
import { dumpTable, listTables } from './tables';

/** Copies the records as they stand at one instant, then their files. Servers may keep running. */
export async function takeBackup(
  database: DatabaseService,
  store: FileStore,
  folder: string
): Promise<Manifest> {
  const applied = await new MigrationExecutor(database.manager.dataSource).getExecutedMigrations();
  if (applied.length === 0) {
    throw new SetupError('There is no Tendnest data here. Check DATABASE_URL and DATA_DIR.');
  }
  await mkdir(folder, { recursive: true, mode: 0o700 });
  if ((await readdir(folder)).length > 0) {
    throw new SetupError(`${folder} is not empty. Name a new folder for each backup.`);
  }

  const { isUnrecorded, ...records } = await database.transaction(async (tx) => {
    await tx.rows(sql`SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY`);
    const rowsByTable: Manifest['rowsByTable'] = {};
    for (const table of await listTables(tx)) {
      rowsByTable[table.name] = await dumpTable(tx, table, folder);
    }
    return { takenAt: tx.now.toISOString(), rowsByTable, isUnrecorded: await unrecordedFiles(tx) };
  });
  await copyFiles(store, filesOfBackup(folder), isUnrecorded);

  const manifest: Manifest = {
    format: 1,
    migrations: applied.map(({ name }) => name),
    ...records,
    files: await measureFiles(filesOfBackup(folder)),
  };
  await writeManifest(folder, manifest);
  return manifest;
}
