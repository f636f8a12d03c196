import { countText } from '@tendnest/shared';
import { Command } from 'commander';
import {
  BackgroundService,
  Clock,
  Connection,
  DatabaseService,
  Log,
  openFileStore,
  Settings,
  withBackupLock,
} from '#platform';
import { restoreBackup } from '../backup/restore-backup';
import { takeBackup } from '../backup/take-backup';
import { say } from './support';

/** Opens the stores without migrating them, and says how much `transfer` moved. */
async function run(transfer: typeof takeBackup, folder: string): Promise<string> {
  const settings = new Settings(process.env);
  const log = new Log('warn');
  const connection = await Connection.open(settings, log);
  try {
    const database = new DatabaseService(connection, new Clock(), new BackgroundService(log), log);
    const store = await openFileStore(settings);
    const { rowsByTable, files } = await withBackupLock(connection, () =>
      transfer(database, store, folder)
    );
    const records = Object.values(rowsByTable).reduce((sum, rows) => sum + rows, 0);
    return `${countText(records, 'record')} and ${countText(files.count, 'file')}`;
  } finally {
    await connection.close();
  }
}

export const backupCommand = new Command('backup')
  .description('copy all records and files into a new folder')
  .argument('<folder>')
  .action(async (folder: string) => say(`Saved ${await run(takeBackup, folder)} in ${folder}.`));

export const restoreCommand = new Command('restore')
  .description('load a backup into an empty database and the file store')
  .argument('<folder>')
  .action(async (folder: string) => {
    say(`Restored ${await run(restoreBackup, folder)}.`);
    say('No money moves until you run "tendnest payments reconcile".');
  });
