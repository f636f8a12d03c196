import { newLocalId } from '@tendnest/shared';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';
import { isUnanswered } from '../api/failure';

const isAway = (): boolean => AppState.currentState === 'background';

function nextReturn(): Promise<void> {
  return new Promise((resolve) => {
    const watch = AppState.addEventListener('change', () => {
      if (isAway()) return;
      watch.remove();
      resolve();
    });
  });
}

/**
 * A locked phone cuts an app's connections. This keeps the screen on during a long request, and
 * sends it again on the return if it was cut off meanwhile.
 */
export async function despiteLocking<Reply>(send: () => Promise<Reply>): Promise<Reply> {
  const tag = newLocalId();
  let wasAway = isAway();
  const watch = AppState.addEventListener('change', () => (wasAway ||= isAway()));
  // Android refuses both calls while the app has no window.
  const awake = Promise.allSettled([activateKeepAwakeAsync(tag)]);
  try {
    return await send();
  } catch (error) {
    if (!wasAway || !isUnanswered(error)) throw error;
  } finally {
    watch.remove();
    void Promise.allSettled([awake.then(() => deactivateKeepAwake(tag))]);
  }
  if (isAway()) await nextReturn();
  return despiteLocking(send);
}
