import { focusManager, QueryClient, type InfiniteData, type Query } from '@tanstack/react-query';
import type { Route } from '@tendnest/shared';
import { AppState } from 'react-native';
import { onSignOut } from '../storage/signIn';

const LONG_LIST_PAGES = 3;

/** Reading a list again costs a request per page, which is not worth it on a mere chance of news. */
function isLongList({ state }: { state: { data: unknown } }): boolean {
  return (
    ((state.data as Partial<InfiniteData<unknown>> | null)?.pages?.length ?? 0) > LONG_LIST_PAGES
  );
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, staleTime: (query) => (isLongList(query) ? Infinity : 0) },
    // A write is never held back to be sent later by surprise: it fails with "You're offline".
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

onSignOut(() => queryClient.clear());

focusManager.setEventListener((setFocused) => {
  const watch = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
  return () => watch.remove();
});

/** A read's key in the cache. Without a request, it matches every read of the route. */
export function keyOf(route: Route, request?: object): unknown[] {
  return request ? [route.path, request] : [route.path];
}

export function pagesKeyOf(route: Route, request: object): unknown[] {
  return [...keyOf(route, request), 'pages'];
}

/** Reads again what is on screen, and marks the rest to be read when it next shows. */
export async function refreshReads(routes?: readonly Route[]): Promise<void> {
  await refreshWhere(({ queryKey }) => routes?.some(({ path }) => path === queryKey[0]) ?? true);
}

/** For news from the server, which may or may not concern what is on screen. */
export async function refreshShortReads(): Promise<void> {
  await refreshWhere((query) => !isLongList(query));
}

async function refreshWhere(predicate: (query: Query) => boolean): Promise<void> {
  // Invalidating joins a first read that is under way, though its answer may predate the change.
  const underWay = queryClient.getQueryCache().findAll({
    fetchStatus: 'fetching',
    predicate: (query) => query.state.data === undefined && predicate(query),
  });
  await queryClient.invalidateQueries({ predicate });
  await queryClient.invalidateQueries({ predicate: (query) => underWay.includes(query) });
}
