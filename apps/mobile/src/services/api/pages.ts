import { hashKey, type UseQueryResult } from '@tanstack/react-query';
import type { Page, Route, RouteReply } from '@tendnest/shared';
import { useCallback } from 'react';
import { amend, applyAmendment } from './amendments';
import { keyOf, queryClient, type ReadRules } from './cache';
import { sendRead } from './homeReads';
import { reads, type Ask, type Reader } from './reads';

// A list is cached as one long page. React Query's infinite lists refresh every page that was ever
// loaded, one request after another; this refreshes as far as is in view, a hundred rows at a time.

const PAGE_ROWS = 20;
const MOST_ROWS_A_REQUEST = 100;
/** A refresh keeps this many loaded rows even where nobody is looking at them. */
const ROWS_KEPT = 3 * PAGE_ROWS;

type Rows = Page<{ id?: string }>;

export interface PagedResult<Reply> extends Pick<
  UseQueryResult<Reply>,
  'data' | 'error' | 'isFetching'
> {
  refetch: () => unknown;
  readMore: () => Promise<void>;
  /** Tells how many rows there are from the first to the last one in view. */
  setRowsReached: (rows: number) => void;
}

const rowsReached = new Map<string, number>();

/** An item that moved between pages is kept once. */
function joined(list: Rows, { items, nextCursor }: Rows): Rows {
  const byId = new Map([...list.items, ...items].map((item) => [item.id ?? item, item]));
  return { ...list, items: [...byId.values()], nextCursor };
}

/** Makes the hook that reads a list page by page; `data.items` holds all read so far. */
export function readsPages<R extends Route>(
  route: R,
  rules: ReadRules<RouteReply<R>>
): Reader<R, PagedResult<RouteReply<R>>> {
  const held = (request: Ask<R>): Rows | undefined =>
    queryClient.getQueryData(keyOf(route, request));

  async function askPage(request: Ask<R>, paging: object): Promise<Rows> {
    const { query }: { query?: object } = request as object;
    return (await sendRead(route, { ...request, query: { ...query, ...paging } })) as Rows;
  }

  async function readFromTop(request: Ask<R> = {}): Promise<Rows> {
    const loaded = held(request)?.items.length ?? 0;
    if (loaded <= PAGE_ROWS) return askPage(request, {});
    const hash = hashKey(keyOf(route, request));
    const wanted = (): number =>
      Math.max(Math.min(loaded, ROWS_KEPT), (rowsReached.get(hash) ?? 0) + PAGE_ROWS);
    let asked = Math.min(wanted(), MOST_ROWS_A_REQUEST);
    let list = await askPage(request, { limit: asked });
    while (list.nextCursor && asked < wanted()) {
      const limit = Math.min(wanted() - asked, MOST_ROWS_A_REQUEST);
      list = joined(list, await askPage(request, { limit, cursor: list.nextCursor }));
      asked += limit;
    }
    return list;
  }

  async function readMore(request: Ask<R>): Promise<void> {
    const cursor = held(request)?.nextCursor;
    if (!cursor) return;
    const page = await askPage(request, { cursor });
    // A refresh in the meantime may have ended the list somewhere else.
    const follows = held(request)?.nextCursor === cursor;
    if (follows)
      applyAmendment(amend(route, (list) => joined(list as Rows, page) as RouteReply<R>, request));
    if (!follows || page.items.length === 0) await readMore(request);
  }

  const useList = reads(route, rules, (request) => readFromTop(request) as Promise<RouteReply<R>>);

  function usePages(
    request: Ask<R> = {},
    settings?: { enabled?: boolean }
  ): PagedResult<RouteReply<R>> {
    const list = useList(request, settings);
    const hash = hashKey(keyOf(route, request));
    return {
      data: list.data,
      error: list.error,
      // Only a component that looks at this is drawn again when it changes.
      get isFetching() {
        return list.isFetching;
      },
      refetch: list.refetch,
      readMore: () => readMore(request),
      setRowsReached: useCallback(
        (rows) => void (rows > 0 ? rowsReached.set(hash, rows) : rowsReached.delete(hash)),
        [hash]
      ),
    };
  }

  return Object.assign(usePages, { ask: useList.ask, key: useList.key, known: useList.known });
}
