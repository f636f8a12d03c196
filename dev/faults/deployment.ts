import { openSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createServer, type TendnestServer } from '@tendnest/server';
import { Log, Settings } from '@tendnest/server/platform';
import { execa } from 'execa';
import { commandTime, MovableClock } from '../clock';
import { startInbox, type Inbox } from '../inbox';
import { startPostgres, type Cluster } from '../postgres';
import { REPOSITORY } from '../programs';
import { startObjectStore, type ObjectStore } from '../s3';
import { startSandbox, type Sandbox } from '../sandbox';
import { Fleet } from './fleet';

/** Three days before the clocks go forward in the town where everybody lives. */
const EPOCH = new Date('2027-03-11T12:00:00Z');

export interface Deployment {
  url: string;
  clock: MovableClock;
  fleet: Fleet;
  postgres: Cluster;
  storage: ObjectStore;
  sandbox: Sandbox;
  inbox: Inbox;
  /** In this process and never listening: it makes the operator and reads the results. */
  server: TendnestServer;
  logPath: string;
  /** Runs the built command in a scratch folder, with the servers' settings and time. */
  tendnest(...args: string[]): Promise<unknown>;
}

/** Starts everything, and hands `onStop` the way to stop each part as soon as it runs. */
export async function deploy(
  logPath: string,
  onStop: (stop: () => unknown) => void
): Promise<Deployment> {
  function owned<Part extends { stop(): unknown }>(part: Part): Part {
    onStop(() => part.stop());
    return part;
  }
  const clock = new MovableClock(EPOCH);
  const dataDir = await mkdtemp(join(tmpdir(), 'tendnest-faults-'));
  onStop(() => rm(dataDir, { recursive: true }));
  const postgres = owned(await startPostgres());
  const storage = owned(await startObjectStore());
  const fleet = new Fleet(clock, openSync(logPath, 'w'));
  const url = await fleet.listen();
  const sandbox = owned(await startSandbox({ clock, dataDir, serverUrl: url }));
  const inbox = owned(await startInbox({ clock, dataDir, serverUrl: url }));
  const settings = {
    PUBLIC_URL: url,
    DATA_DIR: dataDir,
    DATABASE_URL: postgres.url,
    LOG_LEVEL: 'error',
    // A clock that stands still never starts a new minute.
    REQUESTS_PER_MINUTE: '100000000',
    ...storage.settings,
    ...sandbox.settings,
    ...inbox.settings,
  };
  const [server] = await Promise.all([
    createServer({ settings: new Settings(settings), clock, log: new Log('silent') }),
    owned(fleet).start(settings),
  ]);
  onStop(() => server.close());
  const tendnest = (...args: string[]): Promise<unknown> =>
    execa(process.execPath, [join(REPOSITORY, 'apps/server/dist/tendnest.js'), ...args], {
      cwd: dataDir,
      env: { ...settings, ...commandTime(clock) },
      extendEnv: false,
    });
  return { url, clock, fleet, postgres, storage, sandbox, inbox, server, logPath, tendnest };
}
