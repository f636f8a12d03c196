import { Command } from 'commander';
import { Log, Settings, SetupError } from '#platform';
import { createServer, listen } from '../server';

export const serveCommand = new Command('serve')
  .description('migrate the database, then run the API, sockets, deadlines and console')
  .action(async () => {
    const settings = new Settings(process.env);
    if (settings.values.PAYMENTS_URL && !settings.values.DATABASE_URL) {
      throw new SetupError(
        'DATABASE_URL: must be set when PAYMENTS_URL is. The embedded database does not sync to disk, so a power cut could lose paid bookings.'
      );
    }
    const server = await createServer({ settings });
    server.enableShutdownHooks(['SIGINT', 'SIGTERM'], { useProcessExit: true });
    server.get(Log).info('listening', { address: await listen(server) });
  });
