import { use, useEffect, useState } from 'react';
import { create, createStore, type StoreApi } from 'zustand';
import { OnScreenContext } from '../onScreen';

type OnScreen = StoreApi<boolean>;

/** The component that a write was sent from. */
export interface Sender {
  onScreen: OnScreen;
  isPresent: StoreApi<boolean>;
  /** Has its screen say that it waits to hear of a write. Gives the way to end that. */
  beginWait(): () => void;
}

const useWaits = create<{ onScreen: OnScreen }[]>(() => []);

export function useSender(): Sender {
  const onScreen = use(OnScreenContext);
  const [isPresent] = useState(() => createStore<boolean>(() => true));
  useEffect(() => {
    isPresent.setState(true);
    return () => isPresent.setState(false);
  }, [isPresent]);

  function beginWait(): () => void {
    const wait = { onScreen };
    useWaits.setState((waits) => [...waits, wait], true);
    return () => useWaits.setState((waits) => waits.filter((each) => each !== wait), true);
  }

  return { onScreen, isPresent, beginWait };
}

/** Whether a write from this screen got no reply, and waits for the server to be reached. */
export function useIsWaitingToHear(matters = true): boolean {
  const screen = use(OnScreenContext);
  return useWaits((waits) => matters && waits.some(({ onScreen }) => onScreen === screen));
}

/** The same of the screen in front, from outside a component. */
export function isWaitingToHear(): boolean {
  return useWaits.getState().some(({ onScreen }) => onScreen.getState());
}

export function countWaitsToHear(): number {
  return useWaits.getState().length;
}

/** Runs as each wait begins and ends. */
export function onWaitToHear(listener: (hasBegun: boolean) => void): void {
  useWaits.subscribe((waits, before) => {
    if (waits.length !== before.length) listener(waits.length > before.length);
  });
}

const edits = new WeakMap<OnScreen, number>();

/** For a form that is changed while it is being sent. */
export function noteEdit(screen: OnScreen): void {
  edits.set(screen, (edits.get(screen) ?? 0) + 1);
}

/** Gives a test of whether a form on the sender's screen has been changed from now on. */
export function watchEdits({ onScreen }: Sender): () => boolean {
  const before = edits.get(onScreen);
  return () => edits.get(onScreen) !== before;
}
