import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { navigationRef } from '@/navigation';
import { useHasConnection, useMe } from '@/services';
import { useMarkSeen, useUnreadNotifications } from '@/services/api/endpoints/notifications';
import { destinationOf } from '../subjects';

function onViewChange(listener: () => void): () => void {
  const watch = AppState.addEventListener('change', listener);
  const stop = navigationRef.addListener('state', listener);
  return () => {
    watch.remove();
    stop();
  };
}

function isInFront(destination: [string, object?] | null): boolean {
  if (!destination || AppState.currentState === 'background' || !navigationRef.isReady())
    return false;
  const [screen, params = {}] = destination;
  const shown = navigationRef.getCurrentRoute();
  const shownParams = new Map(Object.entries(shown?.params ?? {}));
  return (
    shown?.name === screen &&
    Object.entries(params).every(([name, value]) => shownParams.get(name) === value)
  );
}

/** Tells the server whose subject is really in front of the member, so that no mail follows. */
export function SeenMarker(): null {
  const { role } = useMe();
  const isOnline = useHasConnection();
  const unseen = useUnreadNotifications().data?.unseen ?? [];
  const inFront = useSyncExternalStore(onViewChange, () =>
    unseen.flatMap(({ id, subject }) => (isInFront(destinationOf(subject, role)) ? id : [])).join()
  );

  useEffect(() => {
    if (!inFront || !isOnline) return;
    // A mark that does not get through costs no more than a needless mail.
    void Promise.allSettled([useMarkSeen.send({ body: { ids: inFront.split(',') } })]);
  }, [inFront, isOnline]);
  return null;
}
