import { openAsBlob } from 'node:fs';
import { createEngine, type EmbeddedStore } from '@tendnest/server/platform';

type Engine = EmbeddedStore['engine'];

const CATALOGS = ['attribute', 'constraint', 'index', 'namespace', 'proc', 'trigger', 'type'];

const spares: Engine[] = [];

/** Changes with any change to the schema, since each one writes or deletes rows in these tables. */
async function schemaVersion(engine: Engine): Promise<string> {
  const tables = ['migrations', ...CATALOGS.map((name) => `pg_${name}`)];
  const results = await engine.exec(
    tables.map((table) => `SELECT count(*), max(xmin::text::int) FROM ${table}`).join(';')
  );
  return JSON.stringify(results.map(({ rows }) => rows));
}

async function empty(engine: Engine): Promise<void> {
  const { rows } = await engine.query<{ name: string }>(`
    SELECT quote_ident(tablename) AS name FROM pg_tables
    WHERE schemaname = 'public' AND tablename <> 'migrations'`);
  const tables = rows.map(({ name }) => name);
  // A replica fires no triggers, such as the one that keeps the ledger append-only.
  await engine.exec(`
    BEGIN; SET LOCAL session_replication_role = replica;
    TRUNCATE ${tables.join()} RESTART IDENTITY; COMMIT`);
  await engine.query('DELETE FROM pg_statistic WHERE starelid::regclass::text = ANY($1)', [tables]);
}

/**
 * A migrated engine with no rows. Starting one takes seconds, so one that is given back is emptied
 * for the next borrower, unless its schema was changed.
 */
export async function borrowEngine(
  snapshot: string
): Promise<{ engine: Engine; giveBack(): Promise<void> }> {
  const engine = spares.pop() ?? (await createEngine({ loadDataDir: await openAsBlob(snapshot) }));
  const schemaAsLent = await schemaVersion(engine);
  return {
    engine,
    async giveBack() {
      await engine.exec('ROLLBACK');
      await engine.exec('DISCARD ALL');
      if ((await schemaVersion(engine)) !== schemaAsLent) return engine.close();
      await empty(engine);
      spares.push(engine);
    },
  };
}

/** An open engine keeps its process alive for ten seconds after its last query. */
export async function closeSpareEngines(): Promise<void> {
  await Promise.all(spares.splice(0).map((engine) => engine.close()));
}
