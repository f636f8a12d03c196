import { notifyManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { newestFirst, queryClient, rulesOf } from './cache';

const cache = queryClient.getQueryCache();

const watchCache = (listener: () => void): (() => void) =>
  cache.subscribe(notifyManager.batchCalls(listener));

function oldestOnScreen(): number | undefined {
  const shown = cache.findAll({
    type: 'active',
    predicate: (query) => Boolean(rulesOf(query)?.shows.length),
  });
  return newestFirst(shown).at(-1)?.state.dataUpdatedAt;
}

/** When the oldest of the answers on screen was read. */
export function useLastUpdated(): number | undefined {
  return useSyncExternalStore(watchCache, oldestOnScreen);
}
