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

/** An empty change is enough to have a read saved. */
const save = (query: Query): void => query.setState({});

/** Makes it a read like any other. */
export function keep(query: Query): void {
  if (unshown.delete(query.queryHash)) save(query);
}

export function dropUnshown(olderThanMs = 0): void {
  for (const query of cache.findAll({ predicate: isUnshown, fetchStatus: 'idle' })) {
    if (query.isStaleByTime(olderThanMs)) cache.remove(query);
  }
}

function adopt(query: Query): void {
  save(query);
  // It stands in for the screen's own read, which follows unless every change is announced.
  const { fresh = 'seconds' } = rulesOf(query) ?? {};
  if (FRESH_FOR[fresh] >= FRESH_FOR.minutes) return;
  void queryClient.invalidateQueries(
    { type: 'active', predicate: (other) => other === query },
    { cancelRefetch: false }
  );
}

cache.subscribe(({ type, query }) => {
  if (type === 'removed') unshown.delete(query.queryHash);
  if (type !== 'observerAdded' || !unshown.delete(query.queryHash)) return;
  // Not at once: React draws a screen twice if a read changes at all while it subscribes.
  void Promise.resolve(query).then(adopt);
});
