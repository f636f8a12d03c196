import { HOUR_MS, shifted, type ListedSession } from '@tendnest/shared';
import { useNow } from '@/services';
import { UPCOMING, useCareSessions } from '@/services/api/endpoints/sessions';

const AT_HAND_MS = 12 * HOUR_MS;

/** The session that is under way, or else the next one if it is only hours off. */
export function useSessionAtHand(): ListedSession | undefined {
  const now = useNow();
  const next = useCareSessions(UPCOMING).data?.items[0];
  return next && new Date(next.start) < shifted(now, AT_HAND_MS) ? next : undefined;
}
