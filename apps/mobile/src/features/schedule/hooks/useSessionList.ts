import { useCareSession, useCareSessions } from '@/services/api/endpoints/sessions';

/** `view` is "upcoming", "past" or a day. */
export function useSessionList(view: string): ReturnType<typeof useCareSessions> {
  const sessions = useCareSessions({ query: { view } });
  // Reading the next session now keeps its address and notes for a doorstep with no signal.
  const nextId = view === 'upcoming' ? sessions.data?.items[0]?.id : undefined;
  useCareSession({ params: { id: nextId ?? '' } }, { enabled: nextId !== undefined });
  return sessions;
}
