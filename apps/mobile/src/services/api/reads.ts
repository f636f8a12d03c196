import {
  hashKey,
  keepPreviousData,
  noop,
  QueryObserver,
  replaceEqualDeep,
  useIsRestoring,
  useQuery,
  type QueryKey,
  type QueryObserverOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Page, Route, RouteReply, RouteRequest } from '@tendnest/shared';
import { use, useEffect } from 'react';
import { OnScreenContext } from '../onScreen';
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

/**
 * Gives the `enabled` of a read that rests while its screen is covered. The hook's own observer
 * hears of a change only through a render, so a second one catches up and repeats the read.
 */
function useWhileOnScreen(queryKey: QueryKey, enabled: boolean, everyMs?: number): () => boolean {
  const onScreen = use(OnScreenContext);
  const isWatched = !useIsRestoring() && enabled;
  const hash = hashKey(queryKey);
  useEffect(() => {
    if (!isWatched) return undefined;
    const options = (): QueryObserverOptions => ({
      queryKey: JSON.parse(hash),
      enabled: onScreen.getState(),
      refetchInterval: everyMs,
    });
    const observer = new QueryObserver(queryClient, options());
    const stops = [
      observer.subscribe(noop),
      onScreen.subscribe(() => observer.setOptions(options())),
    ];
    return () => stops.forEach((stop) => stop());
  }, [onScreen, isWatched, hash, everyMs]);
  return () => enabled && onScreen.getState();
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
    // The socket may have died unnoticed while the app was away.
    refetchOnWindowFocus: shows.length > 0 ? 'always' : true,
    structuralSharing: matchingRowsById,
    ...(offline && { gcTime: Infinity }),
  });

  function useRead(request: Ask<R> = {}, { enabled = true } = {}): UseQueryResult<RouteReply<R>> {
    const queryKey = keyOf(route, request);
    return useQuery<RouteReply<R>>({
      queryKey,
      enabled: useWhileOnScreen(queryKey, enabled, everyMs),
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
