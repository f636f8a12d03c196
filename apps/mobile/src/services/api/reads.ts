import {
  keepPreviousData,
  replaceEqualDeep,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Page, Route, RouteReply, RouteRequest } from '@tendnest/shared';
import { createContext, use } from 'react';
import { useUnconfirmedChanges } from './amendments';
import {
  declareRead,
  FRESH_FOR,
  hasFoundNothing,
  keyOf,
  queryClient,
  type ReadRules,
} from './cache';
import { sendRead } from './homeReads';

/** False under a screen that another one covers. Its reads rest until it returns. */
export const OnScreenContext = createContext(true);

export type Ask<R extends Route> = Partial<RouteRequest<R>>;

export interface Reader<R extends Route, Result> {
  (request?: Ask<R>, settings?: { enabled?: boolean }): Result;
  /** Names the read, for fetching ahead. */
  key(request?: Ask<R>): QueryKey;
  /** The answer that the phone holds, unless it has been outdated. */
  known(request?: Ask<R>): RouteReply<R> | undefined;
  /** Asks the server now, and keeps nothing. */
  ask(request?: Ask<R>): Promise<RouteReply<R>>;
}

/** The cache matches rows by their place, so one new row at the top would re-render them all. */
function matchingRowsById(...versions: unknown[]): unknown {
  const [before, after] = versions as (Partial<Page<{ id?: string }>> | undefined)[];
  const shared = replaceEqualDeep(before, after);
  if (shared === before || !before?.items || !after?.items) return shared;
  const known = new Map(before.items.map((item, place) => [item.id ?? place, item]));
  const items = after.items.map((item, place) =>
    replaceEqualDeep(known.get(item.id ?? place), item)
  );
  return { ...shared, items };
}

/** Makes the hook that reads a route. */
export function reads<R extends Route>(
  route: R,
  rules: ReadRules<RouteReply<R>>,
  ask = (request: Ask<R> = {}): Promise<RouteReply<R>> => sendRead(route, request)
): Reader<R, UseQueryResult<RouteReply<R>>> {
  const { shows, fresh = 'seconds', everyMs, keepPrevious, offline } = rules;
  declareRead(route, rules);
  // As defaults, these also hold for a read that was restored from storage and has no screen.
  queryClient.setQueryDefaults([route.path], {
    async queryFn({ queryKey }) {
      const reply = await ask(queryKey[1] as Ask<R>);
      rules.onReply?.(reply);
      return reply;
    },
    staleTime: (query) => FRESH_FOR[hasFoundNothing(query) ? 'once' : fresh],
    refetchInterval: everyMs,
    // The socket may have died unnoticed while the app was away.
    refetchOnWindowFocus: shows.length > 0 ? 'always' : true,
    structuralSharing: matchingRowsById,
    ...(offline && { gcTime: Infinity }),
  });

  function useRead(request: Ask<R> = {}, { enabled = true } = {}): UseQueryResult<RouteReply<R>> {
    const queryKey = keyOf(route, request);
    return useQuery<RouteReply<R>>({
      queryKey,
      enabled: use(OnScreenContext) && enabled,
      select: useUnconfirmedChanges(queryKey),
      placeholderData: keepPrevious && enabled ? keepPreviousData : undefined,
    });
  }

  return Object.assign(useRead, {
    ask,
    key: (request?: Ask<R>) => keyOf(route, request),
    known(request?: Ask<R>) {
      const state = queryClient.getQueryState<RouteReply<R>>(keyOf(route, request));
      return state?.isInvalidated ? undefined : state?.data;
    },
  });
}
