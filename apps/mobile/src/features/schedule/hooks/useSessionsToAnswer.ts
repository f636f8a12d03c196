import type { ListedSession } from '@tendnest/shared';
import { UPCOMING, useCareSessions } from '@/services/api/endpoints/sessions';

/** The sessions with a change or an extra that waits for this member's answer. */
export function useSessionsToAnswer(): ListedSession[] {
  return useCareSessions(UPCOMING).data?.toAnswer ?? [];
}
