import { calendarDayOf, DAY_MS, type MemberRole } from '@tendnest/shared';
import { useEffect } from 'react';
import { firstDayShown } from '@/features/schedule';
import { keepSaved, useAccountRead, useMe } from '@/services';
import type { Reads } from '@/services/api/ahead';
import { useMyAvailability } from '@/services/api/endpoints/availability';
import { useMyProfile } from '@/services/api/endpoints/caregivers';
import { useHistory, useThreads, useUnreadMessages } from '@/services/api/endpoints/chat';
import { useFamily } from '@/services/api/endpoints/family';
import { CURRENT_JOBS, LAST_JOB, useMyJobs } from '@/services/api/endpoints/jobs';
import {
  NEXT_FEW,
  UPCOMING,
  useCalendarDays,
  useCareSession,
  useCareSessions,
} from '@/services/api/endpoints/sessions';

const MOST_SESSIONS = 10;
const COMING_MS = 7 * DAY_MS;
const RECENT_CHATS = 10;

function profileReads(role: MemberRole): Reads {
  return role === 'client'
    ? [useAccountRead.key(), useFamily.key(), useMyJobs.key(CURRENT_JOBS), useMyJobs.key(LAST_JOB)]
    : [useAccountRead.key(), useMyProfile.key(), useMyAvailability.key()];
}

function scheduleReads(role: MemberRole): Reads {
  const coming = (useCareSessions.known(UPCOMING)?.items ?? []).filter(
    ({ start }, place) => place === 0 || Date.parse(start) < Date.now() + COMING_MS
  );
  return [
    useCareSessions.key(UPCOMING),
    role === 'client' && useCareSessions.key(NEXT_FEW),
    useCalendarDays.key({ query: { from: firstDayShown(calendarDayOf(new Date())) } }),
    ...coming.slice(0, MOST_SESSIONS).map(({ id }) => useCareSession.key({ params: { id } })),
  ];
}

function chatReads(): Reads {
  const recent = useThreads.known()?.items.slice(0, RECENT_CHATS) ?? [];
  return [
    useThreads.key(),
    useUnreadMessages.key(),
    ...recent.map(({ person }) => useHistory.key({ params: { personId: person.id } })),
  ];
}

/** Keeps on the phone what must be readable without a connection, opened or not. */
export function useOfflineSet(): void {
  const { role } = useMe();
  useEffect(
    () => keepSaved(() => [...profileReads(role), ...scheduleReads(role), ...chatReads()]),
    [role]
  );
}
