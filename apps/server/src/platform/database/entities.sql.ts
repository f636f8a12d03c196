import sql, { join, raw, type Sql } from 'sql-template-tag';
import type { EntityMetadata } from 'typeorm';
import { arrayOf } from './arrays.sql';

/** For each property named, the value that it must have, or a list of those that it may. */
export type Wanted<Row> = { [Property in keyof Row]?: Row[Property] | Row[Property][] | Sql };

const selectLists = new WeakMap<EntityMetadata, Sql>();

export function selectListOf(metadata: EntityMetadata): Sql {
  const list =
    selectLists.get(metadata) ??
    raw(metadata.columns.map((each) => `"${each.databaseName}" AS "${each.propertyName}"`).join());
  selectLists.set(metadata, list);
  return list;
}

export function columnOf(
  { tableName, columns }: EntityMetadata,
  property: string
): { name: Sql; type: string } {
  const column = columns.find(({ propertyName }) => propertyName === property);
  if (!column) throw new Error(`${tableName} has no column for ${property}`);
  return { name: raw(`"${column.databaseName}"`), type: String(column.type) };
}

export function entitiesWhere<Row>(metadata: EntityMetadata, wanted: Wanted<Row>): Sql {
  const conditions = Object.entries(wanted).map(([property, value]) => {
    const { name, type } = columnOf(metadata, property);
    return Array.isArray(value)
      ? sql`${name} = ANY(${arrayOf(type, value)})`
      : sql`${name} = ${value}`;
  });
  return sql`SELECT ${selectListOf(metadata)} FROM ${raw(metadata.tableName)}
    WHERE ${join(conditions, ' AND ')}`;
}
