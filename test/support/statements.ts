import { statementRoutes } from '@tendnest/shared';
import { parse } from 'csv-parse/sync';

/** A member's statement for a year, as a browser with no sign-in gets it. */
export async function statementOf(member, year) {
  const links = await member.call(statementRoutes.link, { body: { year } });
  const [page, csv] = await Promise.all(
    [links.pageUrl, links.csvUrl].map(async (url) => (await fetch(url)).text())
  );
  return { ...links, page, rows: parse(csv, { columns: true, bom: true }) };
}
