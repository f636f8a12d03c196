import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import { routeUrl } from '@tendnest/shared';
import { version } from '../../../package.json';
import { rulesOf } from '../api/cache';
import { keepTagged, tagOf } from '../api/taggedReplies';
import { isUnshown } from '../api/unshown';
import { upgradeRead, type SavedRead } from './upgradeRead';
import { onSignOut } from './signIn';

/** Android cannot read back a row over 2 MB, and a character takes up to three bytes. */
const MOST_CHARACTERS = 650_000;

/** The app's version, and the layout of what it saves. */
const FORMAT = `${version}/2`;

function urlOf(read: SavedRead): string {
  const route = rulesOf(read)?.route;
  return route ? routeUrl(route, read.queryKey[1] as object) : '';
}

function newestThatFit({ clientState, ...saved }: PersistedClient): string {
  let room = MOST_CHARACTERS;
  const queries = [...clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map((query): SavedRead => ({ ...query, etag: tagOf(urlOf(query), query.state.data) }))
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > room) return false;
      room -= length;
      return true;
    });
  return JSON.stringify({ ...saved, clientState: { queries, mutations: [] } });
}

function opened(text: string): PersistedClient {
  const { clientState, buster, timestamp }: PersistedClient = JSON.parse(text);
  const usable: SavedRead[] =
    buster === FORMAT ? clientState.queries : clientState.queries.flatMap(upgradeRead);
  for (const { etag, ...read } of [...usable].reverse()) {
    if (etag) keepTagged(urlOf(read), { etag, reply: read.state.data });
  }
  // Anything may have changed while the app was closed.
  const queries = usable.map((read) => ({
    ...read,
    state: { ...read.state, isInvalidated: true },
  }));
  return { buster: FORMAT, timestamp, clientState: { queries, mutations: [] } };
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'tendnest.reads',
  serialize: newestThatFit,
  deserialize: opened,
});
onSignOut(persister.removeClient);

export function isKept(query: Pick<Query, 'queryKey' | 'queryHash' | 'state'>): boolean {
  return rulesOf(query)?.offline === true && query.state.data !== undefined && !isUnshown(query);
}

/** Keeps the reads marked `offline` on the phone. */
export const savedReads: PersistQueryClientProviderProps['persistOptions'] = {
  persister,
  buster: FORMAT,
  maxAge: Infinity,
  dehydrateOptions: { shouldDehydrateQuery: isKept },
};
