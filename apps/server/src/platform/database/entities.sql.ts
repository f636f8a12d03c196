import sql, { join, raw, type Sql } from 'sql-template-tag';
import type { EntityMetadata } from 'typeorm';
import { arrayOf } from './arrays.sql';

/** For each property named, the value that it must have, or a list of those that it may. */
export type Wanted<Row> = { [Property in keyof Row]?: Row[Property] | Row[Property][] };

const selectLists = new WeakMap<EntityMetadata, Sql>();

function selectListOf(metadata: EntityMetadata): Sql {
  const list =
    selectLists.get(metadata) ??
    raw(metadata.columns.map((each) => `"${each.databaseName}" AS "${each.propertyName}"`).join());
  selectLists.set(metadata, list);
  return list;
}

export function entitiesWhere<Row>(metadata: EntityMetadata, wanted: Wanted<Row>): Sql {
  const { tableName, columns } = metadata;
  const conditions = Object.entries(wanted).map(([property, value]) => {
    const column = columns.find(({ propertyName }) => propertyName === property);
    if (!column) throw new Error(`${tableName} has no column for ${property}`);
    const name = raw(`"${column.databaseName}"`);
    return Array.isArray(value)
      ? sql`${name} = ANY(${arrayOf(String(column.type), value)})`
      : sql`${name} = ${value}`;
  });
  return sql`SELECT ${selectListOf(metadata)} FROM ${raw(tableName)}
    WHERE ${join(conditions, ' AND ')}`;
}
