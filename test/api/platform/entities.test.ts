import { expect, test } from 'vitest';
import { stackForFile } from '../../support/stack';

const stack = await stackForFile();

const OWNED_BY_LIBRARIES = ['migrations'];

test('the entities have every table, column, type, nullability and key that the migrations made', async () => {
  const { dataSource } = stack.database.manager;
  const migrated = await dataSource.query(
    `SELECT relname || '.' || attname AS name, format_type(atttypid, NULL) AS type,
       NOT attnotnull AS nullable, coalesce(attnum = ANY(conkey), false) AS key
     FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid
       LEFT JOIN pg_constraint ON conrelid = pg_class.oid AND contype = 'p'
     WHERE relnamespace = current_schema()::regnamespace AND relkind = 'r'
       AND attnum > 0 AND NOT attisdropped AND relname <> ALL($1)`,
    [OWNED_BY_LIBRARIES]
  );
  const declared = dataSource.entityMetadatas.flatMap(({ tableName, columns }) =>
    columns.map((column) => ({
      name: `${tableName}.${column.databaseName}`,
      type: dataSource.driver.normalizeType(column) + (column.isArray ? '[]' : ''),
      nullable: column.isNullable,
      key: column.isPrimary,
    }))
  );
  const byName = (columns) => Object.fromEntries(columns.map(({ name, ...rest }) => [name, rest]));
  expect(migrated.length).toBeGreaterThan(300);
  expect(byName(declared)).toEqual(byName(migrated));
});
