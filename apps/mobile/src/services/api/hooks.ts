import {
  keepPreviousData,
  replaceEqualDeep,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Page, Route, RouteReply, RouteRequest } from '@tendnest/shared';
import { createContext, use } from 'react';
import { keyOf, pagesKeyOf, refreshReads } from './cache';
import { call } from './client';

/** False under a screen that another one covers. Its reads rest, and run again when it returns. */
export const OnScreenContext = createContext(true);

interface ReadSettings {
  enabled?: boolean;
  /** Kept on the phone, so that it reads after a cold start with no network. */
  offline?: boolean;
  /** Shows the last answer while a changed request loads. */
  keepPrevious?: boolean;
  /** For a read that many components mount: how long mounting alone does not repeat it. */
  staleTime?: number;
  refetchInterval?: number | false;
}

type Ask<R extends Route> = Partial<RouteRequest<R>>;
type Reader<R extends Route, Result> = (request?: Ask<R>, settings?: ReadSettings) => Result;

interface QuerySettings extends Omit<ReadSettings, 'offline' | 'keepPrevious'> {
  placeholderData?: typeof keepPreviousData;
}

function useQuerySettings({
  enabled = true,
  offline,
  keepPrevious,
  ...rest
}: ReadSettings): QuerySettings {
  return {
    ...rest,
    ...(offline && { meta: { offline }, gcTime: Infinity }),
    enabled: use(OnScreenContext) && enabled,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  };
}

/** Makes the hook that reads a route. */
export function reads<R extends Route>(
  route: R,
  always?: ReadSettings
): Reader<R, UseQueryResult<RouteReply<R>>> {
  return function useRead(request = {}, settings) {
    return useQuery<RouteReply<R>>({
      queryKey: keyOf(route, request),
      queryFn: () => call(route, request),
      ...(useQuerySettings({ ...always, ...settings }) as object),
    });
  };
}

/** The first page, holding the items of all. An item that moved between pages is kept once. */
function joined<Reply>({ pages }: InfiniteData<Reply>): Reply {
  const items = (pages as Page<{ id?: string }>[]).flatMap((page) => page.items);
  return {
    ...pages[0],
    items: [...new Map(items.map((item) => [item.id ?? item, item])).values()],
  } as Reply;
}

/** The cache matches rows by their place, so one new row at the top would re-render them all. */
function matchingRowsById(...versions: unknown[]): unknown {
  const [before, after] = versions as (Partial<Page<{ id?: string }>> | undefined)[];
  if (!before?.items || !after?.items) return replaceEqualDeep(before, after);
  const known = new Map(before.items.map((item, place) => [item.id ?? place, item]));
  const items = after.items.map((item, place) =>
    replaceEqualDeep(known.get(item.id ?? place), item)
  );
  return { ...after, items };
}

/** Makes the hook that reads a list page by page; `data.items` holds all read so far. */
export function readsPages<R extends Route>(
  route: R,
  always?: ReadSettings
): Reader<R, UseInfiniteQueryResult<RouteReply<R>>> {
  return function usePages(request = {}, settings) {
    const { query }: { query?: object } = request as object;
    return useInfiniteQuery({
      queryKey: pagesKeyOf(route, request),
      queryFn: ({ pageParam }) =>
        call(route, { ...request, query: { ...query, cursor: pageParam } }),
      initialPageParam: null as string | null,
      getNextPageParam: (last) => (last as Page<unknown>).nextCursor,
      select: joined<RouteReply<R>>,
      structuralSharing: matchingRowsById,
      ...(useQuerySettings({ ...always, ...settings }) as object),
    });
  };
}

type Order<R extends Route> = keyof RouteRequest<R> extends never ? void : RouteRequest<R>;

/**
 * Makes the hook that writes through a route. Every read is refreshed afterwards, unless
 * `refreshes` names the few that can change. A refusal refreshes too: it often means that the
 * screen was behind.
 */
export function writes<R extends Route>(
  route: R,
  { refreshes }: { refreshes?: readonly Route[] } = {}
): () => UseMutationResult<RouteReply<R>, Error, Order<R>> {
  return function useWrite() {
    return useMutation({
      mutationFn: (request: Order<R>) => call(route, request as Ask<R>),
      onSettled: () => void refreshReads(refreshes),
    });
  };
}
