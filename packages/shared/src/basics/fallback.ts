/** Claims nothing about a status that is newer than this app. */
export const UNKNOWN_STATUS = { label: 'Update app to see', tone: 'neutral' } as const;

/**
 * A table by the values of an enumeration, which answers any other value with `fallback`: an
 * installed app meets newer servers for months. `in` and `Object.keys` see only the known ones.
 */
export function withFallback<const Table extends object, const Fallback>(
  table: Table,
  fallback: Fallback
): { [Value in keyof Table]: Table[Value] | Fallback } {
  return new Proxy(table, {
    get: (known, value) =>
      typeof value === 'symbol' || value in known ? known[value as keyof Table] : fallback,
  });
}
