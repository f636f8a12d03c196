import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  Connection,
  createEngine,
  Log,
  Settings,
  type EmbeddedStore,
} from '@tendnest/server/platform';
import { createDatabase } from '../postgres';
import { borrowEngine, closeSpareEngines } from './spare-engines';

export interface BlankDatabase {
  settings: Record<string, string>;
  store?: EmbeddedStore;
  discard(): Promise<void>;
}

async function inMemory(snapshot: string | undefined): Promise<Required<BlankDatabase>> {
  const borrowed = snapshot ? await borrowEngine(snapshot) : undefined;
  const engine = borrowed?.engine ?? (await createEngine({}));
  return {
    settings: {},
    // The engine stays open when a server closes, so that a restart finds its data.
    store: { engine, close: async () => {} },
    discard: () => (borrowed ? borrowed.giveBack() : engine.close()),
  };
}

/** An empty database: on the cluster at TEST_POSTGRES_URL, or else in memory. */
export async function blankDatabase(): Promise<BlankDatabase> {
  const { TEST_POSTGRES_URL, TEST_DATABASE_TEMPLATE } = process.env;
  if (!TEST_POSTGRES_URL) return inMemory(TEST_DATABASE_TEMPLATE);
  const { url, drop } = await createDatabase(TEST_POSTGRES_URL, TEST_DATABASE_TEMPLATE);
  return { settings: { DATABASE_URL: url }, discard: drop };
}

async function migrate(settings: Record<string, string>, store?: EmbeddedStore): Promise<void> {
  const connection = await Connection.open(new Settings(settings), new Log('warn'), store);
  await connection.migrate().finally(() => connection.close());
}

/** Migrates once, so that later blank databases start as copies. Returns its own clean-up. */
export async function prepareDatabaseTemplate(): Promise<() => Promise<void>> {
  const { TEST_POSTGRES_URL } = process.env;
  if (TEST_POSTGRES_URL) {
    const { name, url, drop } = await createDatabase(TEST_POSTGRES_URL);
    await migrate({ DATABASE_URL: url });
    process.env.TEST_DATABASE_TEMPLATE = name;
    return drop;
  }
  const { store, discard } = await inMemory(undefined);
  await migrate({}, store);
  const folder = await mkdtemp(join(tmpdir(), 'tendnest-template-'));
  const snapshot = await store.engine.dumpDataDir('none');
  process.env.TEST_DATABASE_TEMPLATE = join(folder, 'database.tar');
  await writeFile(process.env.TEST_DATABASE_TEMPLATE, snapshot.stream());
  await discard();
  return () => closeSpareEngines().then(() => rm(folder, { recursive: true }));
}
