import { Command } from 'commander';
import { Connection, Log, Settings } from '#platform';
import { say } from './support';

export const migrateCommand = new Command('migrate')
  .description('bring the database up to date and exit')
  .action(async () => {
    const connection = await Connection.open(new Settings(process.env), new Log('warn'));
    try {
      for (const name of await connection.migrate()) say(`Applied ${name}`);
      say('The database is up to date.');
    } finally {
      await connection.close();
    }
  });
