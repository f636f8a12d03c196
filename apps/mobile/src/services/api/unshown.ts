import type { Query } from '@tanstack/react-query';
import { FRESH_FOR, queryClient, rulesOf } from './cache';

// A read that was fetched ahead is only a guess until a screen shows it. So it is not saved, and
// where another read would be outdated, it is dropped.

const cache = queryClient.getQueryCache();
const unshown = new Set<string>();

export const isUnshown = ({ queryHash }: Pick<Query, 'queryHash'>): boolean =>
  unshown.has(queryHash);

export function markUnshown({ queryHash }: Query): void {
  unshown.add(queryHash);
}

/** Makes it a read like any other. */
export function keep(query: Query): void {
  // The empty change has it saved.
  if (unshown.delete(query.queryHash)) query.setState({});
}

export function dropUnshown(olderThanMs = 0): void {
  for (const query of cache.findAll({ predicate: isUnshown, fetchStatus: 'idle' })) {
    if (query.isStaleByTime(olderThanMs)) cache.remove(query);
  }
}

cache.subscribe(({ type, query }) => {
  if (type === 'removed') unshown.delete(query.queryHash);
  if (type !== 'observerAdded' || !isUnshown(query)) return;
  keep(query);
  // It stands in for the screen's own read, which follows unless every change is announced.
  const { fresh = 'seconds' } = rulesOf(query) ?? {};
  if (query.isActive() && FRESH_FOR[fresh] < FRESH_FOR.minutes) query.invalidate();
});
