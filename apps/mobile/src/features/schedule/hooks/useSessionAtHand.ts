import { HOUR_MS, shifted, type ListedSession } from '@tendnest/shared';
import { useSessionList } from './useSessionList';

const AT_HAND_MS = 12 * HOUR_MS;

/** The session that is under way, or else the next one if it is only hours off. */
export function useSessionAtHand(): ListedSession | undefined {
  const next = useSessionList('upcoming').data?.items[0];
  return next && new Date(next.start) < shifted(new Date(), AT_HAND_MS) ? next : undefined;
}
