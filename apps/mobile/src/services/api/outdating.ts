import type { Query } from '@tanstack/react-query';
import { queryClient, rulesOf } from './cache';
import type { Change } from './topics';
import { dropUnshown, isUnshown } from './unshown';

/** One change on the server often sends several events; they share one refresh. */
const GATHER_MS = 100;

const gathered: Change[] = [];
let gathering: ReturnType<typeof setTimeout> | undefined;
const listeners = new Set<(query: Query) => void>();

/** For whatever keeps reads that are not on screen up to date. */
export function onOutdated(listener: (query: Query) => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Reads it again if it is on screen, and otherwise when it next shows. */
export async function refresh(query: Query): Promise<void> {
  const only = { predicate: (other: Query) => other === query };
  // An answer on its way may predate the change. A first one is still better than a blank screen.
  if (query.state.data === undefined) await Promise.allSettled([query.promise]);
  else await queryClient.cancelQueries(only);
  if (isUnshown(query)) return queryClient.removeQueries(only);
  const reading = queryClient.invalidateQueries(only, { cancelRefetch: false });
  for (const listener of listeners) listener(query);
  await reading;
}

async function refreshAll(queries: Query[]): Promise<void> {
  // A paused read has not been sent yet, so its answer will be new.
  await Promise.all(queries.filter(({ state }) => state.fetchStatus !== 'paused').map(refresh));
}

function concerns(query: Query, { topics, id }: Change): boolean {
  const { shows = [], about } = rulesOf(query) ?? {};
  const [, request] = query.queryKey as [string, { params?: Record<string, string> }?];
  const isAboutAnother = id && about && request?.params?.[about] !== id;
  return !isAboutAnother && shows.some((topic) => topics.includes(topic));
}

export function outdate(...known: Change[]): void {
  clearTimeout(gathering);
  gathering = undefined;
  const changes = [...gathered.splice(0), ...known];
  const predicate = (query: Query): boolean => changes.some((change) => concerns(query, change));
  void refreshAll(queryClient.getQueryCache().findAll({ predicate }));
}

/** For news from the server. */
export function outdateSoon(change: Change): void {
  gathered.push(change);
  gathering ??= setTimeout(() => outdate(), GATHER_MS);
}

export function refreshScreen(): Promise<void> {
  dropUnshown();
  return refreshAll(queryClient.getQueryCache().findAll({ type: 'active' }));
}
