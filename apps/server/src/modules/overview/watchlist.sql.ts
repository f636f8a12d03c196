import { DAY_MS, HOLD_AHEAD_MS, shifted, type Watchlist } from '@tendnest/shared';
import sql, { empty, raw, type Sql } from 'sql-template-tag';

// Each gives `id` and `at`, the time by which it is sorted, and has a partial index to match.
const LISTS: Record<Watchlist, (now: Date) => Sql> = {
  live: () => sql`SELECT id, ends_at AS at FROM sessions WHERE status = 'in_progress'`,
  missed: (now) => sql`
    SELECT id, ends_at AS at FROM sessions
    WHERE (status = 'missed' OR (status = 'cancelled' AND attendance = 'no_show'))
      AND ends_at > ${shifted(now, -DAY_MS)}`,
  unsecured: (now) => sql`
    SELECT reference AS id, starts_at AS at FROM charges c
    WHERE NOT secured AND due_amount IS NULL AND position = 0
      AND starts_at <= ${shifted(now, HOLD_AHEAD_MS)}
      AND (SELECT status = 'scheduled' FROM sessions WHERE id = c.reference)`,
  requests: () => sql`
    SELECT id, expires_at AS at FROM jobs
    WHERE status = 'requested' OR (status = 'open' AND urgent)`,
  jobs: () => sql`
    SELECT id, starts_at AS at FROM jobs WHERE status = 'open' AND NOT urgent AND NOT applied_to`,
};

const isLatestFirst = (list: Watchlist): boolean => list === 'missed';

export function orderOf(list: Watchlist): Sql {
  return isLatestFirst(list)
    ? sql`ORDER BY listed.at DESC, listed.id DESC`
    : sql`ORDER BY listed.at, listed.id`;
}

/** A table called `listed`, of a list's first rows or those after a key. */
export function topOf(list: Watchlist, now: Date, limit: number, after?: [Date, string]): Sql {
  const beyond = raw(isLatestFirst(list) ? '<' : '>');
  return sql`(
    SELECT * FROM (${LISTS[list](now)}) listed
    ${after ? sql`WHERE (at, id) ${beyond} (${after[0]}, ${after[1]})` : empty}
    ${orderOf(list)} LIMIT ${raw(String(limit))}) listed`;
}
