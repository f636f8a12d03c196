import { Log, Settings } from '#platform';
import { createServer, type TendnestServer } from '../server';

export function say(line: string): void {
  process.stdout.write(`${line}\n`);
}

/** Runs a command against the product's services, without listening, deadlines or query timeouts. */
export async function withServices(work: (server: TendnestServer) => Promise<void>): Promise<void> {
  const settings = new Settings({ ...process.env, DATABASE_TIMEOUT_SECONDS: '0' });
  const server = await createServer({ settings, log: new Log('warn') });
  try {
    await work(server);
  } finally {
    await server.close();
  }
}
