import { camelCase } from 'change-case';
import type { PoolClient } from 'pg';
import sql, { empty, join, raw, type Sql } from 'sql-template-tag';
import type { EntityManager, QueryRunner } from 'typeorm';
import { entitiesWhere, type Wanted } from './entities.sql';

interface QueryOptions {
  /** Plans once per connection. Only for hot queries whose text has few variations. */
  prepared?: boolean;
}

type Lookup<Row> = [entity: new () => Row, wanted: Wanted<NoInfer<Row>>];

const statementNames = new Map<string, string>();
const propertyNames = new Map<string, string>();

function remembered(known: Map<string, string>, key: string, make: () => string): string {
  const value = known.get(key) ?? make();
  known.set(key, value);
  return value;
}

function rowOf<Row>(properties: string[], cells: unknown[]): Row {
  const row: Record<string, unknown> = {};
  properties.forEach((property, index) => (row[property] = cells[index]));
  return row as Row;
}

/** The database or a transaction: TypeORM's manager for entities, SQL for everything else. */
export abstract class Queryable {
  abstract readonly manager: EntityManager;

  protected abstract withRunner<Result>(
    work: (runner: QueryRunner) => Promise<Result>
  ): Promise<Result>;

  /** Column names come back in camelCase. */
  async rows<Row>(query: Sql, options?: QueryOptions): Promise<Row[]> {
    const { properties, rows } = await this.run(query, options);
    return rows.map((cells) => rowOf(properties, cells));
  }

  async row<Row>(query: Sql, options?: QueryOptions): Promise<Row | undefined> {
    return (await this.rows<Row>(query, options))[0];
  }

  /** For queries that always give a row, such as aggregates. */
  async one<Row>(query: Sql, options?: QueryOptions): Promise<Row> {
    const row = await this.row<Row>(query, options);
    if (!row) throw new Error(`No row came from: ${query.text}`);
    return row;
  }

  /**
   * As `manager.findBy`, but prepared, for a read that a screen waits for.
   * `rest` goes on from the conditions, with `AND …` or `ORDER BY …`.
   */
  entities<Row>(entity: new () => Row, wanted: Wanted<NoInfer<Row>>, rest = empty): Promise<Row[]> {
    const metadata = this.manager.dataSource.getMetadata(entity);
    return this.rows(sql`${entitiesWhere(metadata, wanted)} ${rest}`, { prepared: true });
  }

  /** The same for a row that is known to exist. */
  entity<Row>(entity: new () => Row, wanted: Wanted<NoInfer<Row>>): Promise<Row> {
    const metadata = this.manager.dataSource.getMetadata(entity);
    return this.one(entitiesWhere(metadata, wanted), { prepared: true });
  }

  /**
   * One row of each entity in one round trip, or nothing unless all are found. A condition can read
   * an earlier row by its name, as sql`booking."jobId"`.
   */
  async linkedEntities<Rows extends Record<string, object>>(parts: {
    [Name in keyof Rows]: Lookup<Rows[Name]>;
  }): Promise<Rows | undefined> {
    const lookups = Object.entries<Lookup<object>>(parts).map(([name, [entity, wanted]]) => {
      const metadata = this.manager.dataSource.getMetadata(entity);
      const from = sql`LATERAL (${entitiesWhere(metadata, wanted)}) ${raw(name)}`;
      return { name, from, width: metadata.columns.length };
    });
    const query = sql`SELECT * FROM ${join(lookups.map(({ from }) => from))}`;
    const { properties, rows } = await this.run(query, { prepared: true });
    const [cells] = rows;
    if (!cells) return undefined;
    const next = (width: number): object =>
      rowOf(properties.splice(0, width), cells.splice(0, width));
    return Object.fromEntries(lookups.map(({ name, width }) => [name, next(width)])) as Rows;
  }

  private async run(
    { text, values }: Sql,
    { prepared }: QueryOptions = {}
  ): Promise<{ properties: string[]; rows: unknown[][] }> {
    const name = prepared
      ? remembered(statementNames, text, () => `statement_${statementNames.size}`)
      : undefined;
    const { fields, rows } = await this.withRunner(async (runner) => {
      const client: PoolClient = await runner.connect();
      return client.query<unknown[]>({ name, text, values, rowMode: 'array' });
    });
    const properties = fields.map((field) =>
      remembered(propertyNames, field.name, () =>
        camelCase(field.name, { mergeAmbiguousCharacters: true })
      )
    );
    return { properties, rows };
  }
}
