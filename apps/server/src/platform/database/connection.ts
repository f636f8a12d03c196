import { MINUTE_MS, SECOND_MS } from '@tendnest/shared';
import { snakeCase } from 'change-case';
import pg from 'pg';
import {
  DataSource,
  DefaultNamingStrategy,
  MigrationExecutor,
  type DataSourceOptions,
} from 'typeorm';
import { migrations } from '../../migrations';
import type { Settings } from '../config/settings';
import { SetupError } from '../config/setup-error';
import type { Log } from '../log';
import { openEmbeddedStore, type EmbeddedStore } from './embedded';
import { EmbeddedSocket } from './embedded-socket';
import { watchedClientClass } from './watched-client';

const MIGRATION_LOCK = "hashtext('tendnest migrations')";

class SnakeCaseColumns extends DefaultNamingStrategy {
  override columnName(
    property: string,
    customName: string | undefined,
    prefixes: string[]
  ): string {
    return snakeCase([...prefixes, customName ?? property].join('_'));
  }
}

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);
// A day has no zone; the driver would otherwise pin it to the server's midnight.
types.setTypeParser(pg.types.builtins.DATE, String);

const CONNECT_TIMEOUT_MS = 10 * SECOND_MS;
const KEEP_ALIVE = { keepAlive: true, keepAliveInitialDelayMillis: MINUTE_MS };

const timeoutMsOf = ({ values }: Settings): number =>
  values.DATABASE_URL ? Math.ceil(values.DATABASE_TIMEOUT_SECONDS * SECOND_MS) : 0;

/** The pool waits for `onConnect`, which its types don't say. */
interface PoolOptions extends Omit<pg.PoolConfig, 'onConnect'> {
  onConnect(client: pg.ClientBase): Promise<unknown>;
}

/** A timeout of 0 is none. */
function poolWith(timeoutMs: number): PoolOptions {
  return {
    types,
    Client: watchedClientClass(timeoutMs),
    // A connection holds its prepared statements, so none is closed for being idle.
    idleTimeoutMillis: 0,
    // No query here runs long enough to repay compiling it, caching its joins or starting workers.
    onConnect: (client) =>
      client.query(`
        SET jit = off; SET enable_memoize = off; SET max_parallel_workers_per_gather = 0;
        SET statement_timeout = ${timeoutMs};
        SET lock_timeout = ${Math.ceil(timeoutMs * 0.8)};
        SET idle_in_transaction_session_timeout = ${Math.ceil(timeoutMs * 1.5)}`),
  };
}

/** For a running server. Migrations and commands take as long as they need. */
export function withTimeouts(options: DataSourceOptions, settings: Settings): DataSourceOptions {
  return { ...options, extra: { ...options.extra, ...poolWith(timeoutMsOf(settings)) } };
}

/** A client of PostgreSQL, not yet connected, for a caller who keeps it for good. */
export function clientOutsidePool(settings: Settings): pg.Client {
  const Client = watchedClientClass(timeoutMsOf(settings));
  return new Client({
    ...KEEP_ALIVE,
    connectionString: settings.values.DATABASE_URL,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    application_name: 'tendnest',
  });
}

/** Opens the embedded store unless DATABASE_URL is set, and says how TypeORM reaches either. */
export async function locateDatabase(
  { values }: Settings,
  log: Log,
  store?: EmbeddedStore
): Promise<{ options: DataSourceOptions; embedded: EmbeddedStore | undefined }> {
  const embedded = values.DATABASE_URL
    ? undefined
    : (store ?? (await openEmbeddedStore(values.DATA_DIR)));
  const options: DataSourceOptions = {
    type: 'postgres',
    applicationName: 'tendnest',
    migrations,
    namingStrategy: new SnakeCaseColumns(),
    installExtensions: false,
    connectTimeoutMS: CONNECT_TIMEOUT_MS,
    poolErrorHandler: (error: Error) =>
      log.warn('database connection lost', { cause: error.message }),
    ...(embedded
      ? {
          username: 'postgres',
          ssl: false,
          poolSize: 1,
          extra: { ...poolWith(0), stream: () => new EmbeddedSocket(embedded.engine) },
        }
      : {
          url: values.DATABASE_URL,
          poolSize: values.DATABASE_POOL_SIZE,
          extra: { ...poolWith(0), ...KEEP_ALIVE },
        }),
  };
  return { options, embedded };
}

/** The open database. */
export class Connection {
  constructor(
    readonly dataSource: DataSource,
    readonly embedded: EmbeddedStore | undefined
  ) {}

  /** For commands that work on tables, with no modules and no entities. */
  static async open(settings: Settings, log: Log, store?: EmbeddedStore): Promise<Connection> {
    const { options, embedded } = await locateDatabase(settings, log, store);
    return Connection.to(options, embedded);
  }

  static async to(
    options: DataSourceOptions,
    embedded: EmbeddedStore | undefined
  ): Promise<Connection> {
    const dataSource = await new DataSource(options).initialize().catch((error: Error) => {
      const setting = embedded ? 'DATA_DIR' : 'DATABASE_URL';
      throw new SetupError(`${setting}: the database did not open (${error.message})`);
    });
    return new Connection(dataSource, embedded);
  }

  /** Applies what is missing and returns its names. Servers that start together take turns. */
  async migrate(): Promise<string[]> {
    const turn = this.embedded ? undefined : this.dataSource.createQueryRunner();
    await turn?.query(`SELECT pg_advisory_lock(${MIGRATION_LOCK})`);
    try {
      await this.assertNotNewer();
      return (await this.dataSource.runMigrations()).map(({ name }) => name);
    } finally {
      await turn?.query(`SELECT pg_advisory_unlock(${MIGRATION_LOCK})`);
      await turn?.release();
    }
  }

  async close(): Promise<void> {
    await this.dataSource.destroy();
    await this.embedded?.close();
  }

  private async assertNotNewer(): Promise<void> {
    const known = new Set(this.dataSource.migrations.map(({ name }) => name));
    const applied = await new MigrationExecutor(this.dataSource).getExecutedMigrations();
    if (applied.every(({ name }) => known.has(name))) return;
    throw new SetupError(
      'A newer release has migrated this database. Run that release, or restore an earlier backup into a new database.'
    );
  }
}
