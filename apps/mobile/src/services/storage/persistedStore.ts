import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StateCreator, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { onSignOut } from './signIn';

const restorers: (() => unknown)[] = [];

/** A zustand store that survives a restart, is read before the first screen, and ends at sign-out. */
export function persistedStore<State>(
  name: string,
  initial: StateCreator<State, [['zustand/persist', unknown]]>
): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(initial, { name: `tendnest.${name}`, storage: createJSONStorage(() => AsyncStorage) })
  );
  restorers.push(store.persist.rehydrate);
  onSignOut(() => store.setState(store.getInitialState(), true));
  return store;
}

export async function restoreStores(): Promise<void> {
  await Promise.all(restorers.map((restore) => restore()));
}
