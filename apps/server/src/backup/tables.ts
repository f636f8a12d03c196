import { createReadStream, createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import sql, { raw } from 'sql-template-tag';
import type { Tx } from '#platform';

const ROWS_PER_BATCH = 2000;

interface Table {
  name: string;
  /** The quoted names of the columns that can be written. */
  columns: string;
}

const fileOf = (folder: string, table: Table): string => join(folder, `${table.name}.jsonl.gz`);

/** Every table worth keeping. Unlogged ones hold only counters and messages in transit. */
export function listTables(tx: Tx): Promise<Table[]> {
  return tx.rows(sql`
    SELECT relname AS name, string_agg(quote_ident(attname), ', ') AS columns
    FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid
    WHERE relnamespace = current_schema()::regnamespace AND relkind = 'r' AND relpersistence = 'p'
      AND relname <> 'migrations' AND attnum > 0 AND NOT attisdropped AND attgenerated = ''
    GROUP BY relname ORDER BY relname`);
}

/** Writes one JSON object per row, and returns how many. */
export async function dumpTable(tx: Tx, table: Table, folder: string): Promise<number> {
  let count = 0;
  async function* batches(): AsyncIterable<string> {
    for (;;) {
      const rows = await tx.rows<{ line: string }>(raw(`FETCH ${ROWS_PER_BATCH} FROM dump`));
      if (rows.length === 0) return;
      count += rows.length;
      yield rows.map(({ line }) => `${line}\n`).join('');
    }
  }
  await tx.rows(
    raw(`DECLARE dump CURSOR FOR SELECT to_jsonb(t.*)::text AS line FROM "${table.name}" t`)
  );
  await pipeline(batches, createGzip(), createWriteStream(fileOf(folder, table), { flush: true }));
  await tx.rows(sql`CLOSE dump`);
  return count;
}

/** Inserts what `dumpTable` wrote, and returns how many rows that was. */
export async function loadTable(tx: Tx, table: Table, folder: string): Promise<number> {
  const [name, columns] = [raw(`"${table.name}"`), raw(table.columns)];
  const batch: string[] = [];
  let count = 0;
  const insertBatch = (): Promise<unknown> => {
    count += batch.length;
    return tx.rows(sql`
      INSERT INTO ${name} (${columns}) OVERRIDING SYSTEM VALUE
      SELECT ${columns} FROM jsonb_populate_recordset(NULL::${name}, ${`[${batch.splice(0).join()}]`})`);
  };
  await tx.rows(sql`ALTER TABLE ${name} DISABLE TRIGGER USER`);
  await pipeline(createReadStream(fileOf(folder, table)), createGunzip(), async (bytes) => {
    for await (const line of createInterface(Readable.from(bytes))) {
      if (batch.push(line) === ROWS_PER_BATCH) await insertBatch();
    }
  });
  await insertBatch();
  await tx.rows(sql`ALTER TABLE ${name} ENABLE TRIGGER USER`);
  return count;
}

/** Lets tables load in any order. Putting the keys back checks every reference. */
export async function withoutForeignKeys(tx: Tx, load: () => Promise<void>): Promise<void> {
  const keys = await tx.rows<{ removal: string; addition: string }>(sql`
    SELECT format('ALTER TABLE %s DROP CONSTRAINT %I', conrelid::regclass, conname) AS removal,
      format('ALTER TABLE %s ADD CONSTRAINT %I %s',
        conrelid::regclass, conname, pg_get_constraintdef(oid)) AS addition
    FROM pg_constraint WHERE contype = 'f' AND connamespace = current_schema()::regnamespace`);
  for (const { removal } of keys) await tx.rows(raw(removal));
  await load();
  for (const { addition } of keys) await tx.rows(raw(addition));
}

/** Makes each counting column go on from its highest loaded value. */
export async function resumeSequences(tx: Tx): Promise<void> {
  const statements = await tx.rows<{ statement: string }>(sql`
    SELECT format('SELECT setval(%L, max(%I)) FROM %I', sequence, column_name, table_name) AS statement
    FROM information_schema.columns,
      pg_get_serial_sequence(format('%I.%I', table_schema, table_name), column_name) AS sequence
    WHERE table_schema = current_schema() AND sequence IS NOT NULL`);
  for (const { statement } of statements) await tx.rows(raw(statement));
}
