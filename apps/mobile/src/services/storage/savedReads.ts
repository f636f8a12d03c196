import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import { version } from '../../../package.json';
import { isWithheld } from '../api/failure';
import { onSignOut } from './signIn';

/** Android cannot read back a row over 2 MB, and a character takes up to three bytes. */
const MOST_CHARACTERS = 650_000;

function newestThatFit({ clientState, ...saved }: PersistedClient): string {
  let room = MOST_CHARACTERS;
  const queries = [...clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > room) return false;
      room -= length;
      return true;
    });
  return JSON.stringify({ ...saved, clientState: { queries, mutations: [] } });
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'tendnest.reads',
  serialize: newestThatFit,
});
onSignOut(persister.removeClient);

/** Keeps the reads marked `offline` on the phone. A new version of the app starts without them. */
export const savedReads: PersistQueryClientProviderProps['persistOptions'] = {
  persister,
  buster: version,
  maxAge: Infinity,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ meta, state }) =>
      meta?.offline === true && state.data !== undefined && !isWithheld(state.error),
  },
  hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
};
