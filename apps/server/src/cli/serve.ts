import { SECOND_MS } from '@tendnest/shared';
import { Command } from 'commander';
import { Log, Settings, SetupError } from '#platform';
import { createServer, listen } from '../server';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM'];
const SECONDS_AFTER_GRACE = 5;

/** Whatever is left undone is in committed rows, from which the next server takes it up. */
function exitIfStuck({ values }: Settings, log: Log): void {
  setTimeout(
    () => {
      log.warn('stopped with work unfinished');
      process.exit(1);
    },
    (values.SHUTDOWN_GRACE_SECONDS + SECONDS_AFTER_GRACE) * SECOND_MS
  );
}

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
    const log = server.get(Log);
    server.enableShutdownHooks(STOP_SIGNALS, { useProcessExit: true });
    for (const signal of STOP_SIGNALS) process.once(signal, () => exitIfStuck(settings, log));
    log.info('listening', { address: await listen(server) });
  });
