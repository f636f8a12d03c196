/** Reads every row of every table, and lists each "table: text" that it finds, in any letter case. */
export async function tablesHolding(stack, texts) {
  const query = (text) => stack.database.manager.query(text);
  const found = [];
  for (const { tablename } of await query(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public'`
  )) {
    const rows = await query(`SELECT row_to_json(stored)::text AS json FROM "${tablename}" stored`);
    const content = rows.map(({ json }) => json.toLowerCase()).join('\n');
    const held = texts.filter((text) => content.includes(text.toLowerCase()));
    found.push(...held.map((text) => `${tablename}: ${text}`));
  }
  return found;
}
