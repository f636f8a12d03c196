import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createServer, listen, type ServerParts, type TendnestServer } from '@tendnest/server';
import {
  BackgroundService,
  DatabaseService,
  DeadlinesService,
  Settings,
} from '@tendnest/server/platform';
import { shifted } from '@tendnest/shared';
import { MovableClock } from '../clock';
import { Visitor } from '../http';
import { startInbox, type Inbox } from '../inbox';
import { freePort } from '../ports';
import { startSandbox, type Sandbox } from '../sandbox';
import { blankDatabase } from './blank-database';

/** A Monday, 10:00 in New York, thirteen days before the clocks go forward there. */
const TEST_EPOCH = new Date('2027-03-01T15:00:00Z');

export interface StackOptions extends Pick<ServerParts, 'log' | 'modules'> {
  /** These win over the stack's own; an empty value unsets one. */
  settings?: Record<string, string>;
  clock?: MovableClock;
  /** Keeps all data in this folder. Without it, everything goes when the stack stops. */
  keepIn?: string;
  /** The address of the server and the sandbox, if not loopback. */
  host?: string;
  ports?: { server?: number; sandbox?: number; inbox?: number };
}

/** The real server in this process, with the payment sandbox and the mail and SMS inbox. */
export class Stack {
  private constructor(
    readonly url: string,
    readonly clock: MovableClock,
    readonly sandbox: Sandbox,
    readonly inbox: Inbox,
    public server: TendnestServer,
    private readonly parts: ServerParts,
    private readonly firstSettings: Record<string, string>,
    private readonly discardData: () => Promise<void>
  ) {}

  static async start(options: StackOptions = {}): Promise<Stack> {
    const { clock = new MovableClock(TEST_EPOCH), keepIn, ports = {}, log, modules } = options;
    const dataDir = keepIn ?? (await mkdtemp(join(tmpdir(), 'tendnest-')));
    const blank = keepIn || options.settings?.DATABASE_URL ? undefined : await blankDatabase();
    const port = ports.server ?? (await freePort());
    const { host = '127.0.0.1' } = options;
    const serverUrl = `http://${host}:${port}`;
    const sandbox = await startSandbox({ clock, dataDir, serverUrl, host, port: ports.sandbox });
    const inbox = await startInbox({ clock, dataDir, serverUrl, port: ports.inbox });
    const given = {
      HOST: host,
      PORT: String(port),
      PUBLIC_URL: serverUrl,
      DATA_DIR: dataDir,
      LOG_LEVEL: 'error',
      // A clock that stands still never starts a new minute.
      REQUESTS_PER_MINUTE: '100000000',
      ...blank?.settings,
      ...sandbox.settings,
      ...inbox.settings,
      ...options.settings,
    };
    const settings = new Settings(given);
    const parts = { settings, clock, log, modules, store: blank?.store };
    const server = await createServer(parts);
    await listen(server);
    return new Stack(serverUrl, clock, sandbox, inbox, server, parts, given, async () => {
      await blank?.discard();
      if (!keepIn) await rm(dataDir, { recursive: true });
    });
  }

  /** A caller with no token. */
  get nobody(): Visitor {
    return new Visitor(this.url);
  }

  get database(): DatabaseService {
    return this.server.get(DatabaseService);
  }

  /** Waits until every due deadline has fired and all that follows from it is done. */
  async settle(): Promise<void> {
    const background = this.server.get(BackgroundService);
    const deadlines = this.server.get(DeadlinesService);
    for (;;) {
      await background.settled();
      await this.sandbox.webhooks.delivered();
      const next = await deadlines.next();
      if (next && next <= this.clock.now()) deadlines.wake();
      else if (background.isIdle) return;
    }
  }

  /** Moves the clock as time would pass, stopping at each deadline on the way. */
  async travelTo(destination: Date | string): Promise<void> {
    const target = new Date(destination);
    await this.settle();
    while (this.clock.now() < target) {
      const next = await this.server.get(DeadlinesService).next();
      const stop = next && next < target ? next : target;
      if (stop > this.clock.now()) this.clock.set(stop);
      await this.settle();
    }
  }

  advance(milliseconds: number): Promise<void> {
    return this.travelTo(shifted(this.clock.now(), milliseconds));
  }

  /** Stops the server, runs `whileDown`, and starts a new one on the same data and port. */
  async restart(whileDown?: () => unknown): Promise<void> {
    await this.server.close();
    await whileDown?.();
    this.server = await createServer(this.parts);
    await listen(this.server);
  }

  /** Restarts with these settings over those that the stack began with. */
  restartWith(settings: Record<string, string>): Promise<void> {
    return this.restart(
      () => (this.parts.settings = new Settings({ ...this.firstSettings, ...settings }))
    );
  }

  async stop(): Promise<void> {
    await this.server.close();
    await Promise.all([this.sandbox.stop(), this.inbox.stop()]);
    await this.discardData();
  }
}
