import { hashKey, type QueryKey } from '@tanstack/react-query';
import type { Route, RouteReply, RouteRequest } from '@tendnest/shared';
import { useMemo } from 'react';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { keyOf, queryClient } from './cache';
import { refresh } from './outdating';

/** A change to what has been read that the phone can work out without asking. */
export interface Amendment {
  concerns: (queryKey: QueryKey) => boolean;
  change(reply: unknown): unknown;
}

/** Without a request, it concerns every read of the route. */
export function amend<R extends Route>(
  route: R,
  change: (reply: RouteReply<R>) => RouteReply<R>,
  request?: Partial<RouteRequest<R>>
): Amendment {
  const only = request && hashKey(keyOf(route, request));
  return { concerns: (key) => key[0] === route.path && (!only || hashKey(key) === only), change };
}

/** The reads stay as old, and as outdated, as they were. */
export function applyAmendment({ concerns, change }: Amendment): void {
  const cache = queryClient.getQueryCache();
  for (const query of cache.findAll({ predicate: ({ queryKey }) => concerns(queryKey) })) {
    const { data, dataUpdatedAt: updatedAt, isInvalidated, fetchStatus } = query.state;
    if (data !== undefined) queryClient.setQueryData(query.queryKey, change(data), { updatedAt });
    if (isInvalidated) query.invalidate();
    // An answer that is already on its way would undo the change.
    if (fetchStatus === 'fetching') void refresh(query);
  }
}

/** These lie over the cache and never in it, so no refresh hides one and no restart keeps one. */
const useUnconfirmed = create<Amendment[]>(() => []);

/** Shows what a request should bring about, and takes that back unless it succeeds. */
export async function showAtOnce<Reply>(
  amendments: Amendment[],
  request: Promise<Reply>
): Promise<Reply> {
  useUnconfirmed.setState((others) => [...others, ...amendments], true);
  try {
    const reply = await request;
    amendments.forEach(applyAmendment);
    return reply;
  } finally {
    useUnconfirmed.setState((all) => all.filter((each) => !amendments.includes(each)), true);
  }
}

/** Gives the `select` of a read, while there is something unconfirmed to show over it. */
export function useUnconfirmedChanges<Reply>(key: QueryKey): ((reply: Reply) => Reply) | undefined {
  const pending = useUnconfirmed(useShallow((all) => all.filter(({ concerns }) => concerns(key))));
  return useMemo(() => {
    if (pending.length === 0) return undefined;
    return (reply) => pending.reduce((shown, { change }) => change(shown) as Reply, reply);
  }, [pending]);
}
