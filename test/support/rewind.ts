/**
 * Copies every table. The function that it returns puts the copies back under the running server,
 * as a point-in-time recovery would, and leaves the provider as it is.
 */
export async function rewindPoint(stack) {
  const { manager } = stack.database;
  await stack.settle();
  const tables = await manager.query(`
    SELECT quote_ident(table_name) AS name, string_agg(quote_ident(column_name), ', ') AS columns
    FROM information_schema.columns JOIN information_schema.tables USING (table_schema, table_name)
    WHERE table_schema = 'public' AND table_type = 'BASE TABLE' AND is_generated = 'NEVER'
    GROUP BY table_name`);
  const forEachTable = (statement) => tables.map(statement).join(';');
  await manager.query(`
    DROP SCHEMA IF EXISTS earlier CASCADE;
    CREATE SCHEMA earlier;
    ${forEachTable(({ name }) => `CREATE TABLE earlier.${name} AS TABLE ${name}`)}`);

  return async () => {
    await stack.settle();
    const restore = ({ name, columns }) => `
      DELETE FROM ${name};
      INSERT INTO ${name} (${columns}) OVERRIDING SYSTEM VALUE SELECT ${columns} FROM earlier.${name}`;
    await manager.transaction((tx) =>
      tx.query(`SET LOCAL session_replication_role = replica; ${forEachTable(restore)}`)
    );
  };
}
