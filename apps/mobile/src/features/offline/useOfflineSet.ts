import { calendarDayOf, DAY_MS, type MemberRole } from '@tendnest/shared';
import { useEffect } from 'react';
import { firstDayShown } from '@/features/schedule';
import { keepSaved, useAccountRead, useMe } from '@/services';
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

// Each part asks for one thing at a time, which leaves connections free for whatever is tapped.

async function fetchProfile(role: MemberRole): Promise<void> {
  await useAccountRead.fetchAhead();
  if (role === 'client') {
    await useFamily.fetchAhead();
    await useMyJobs.fetchAhead(CURRENT_JOBS);
    await useMyJobs.fetchAhead(LAST_JOB);
  } else {
    await useMyProfile.fetchAhead();
    await useMyAvailability.fetchAhead();
  }
}

async function fetchSchedule(role: MemberRole): Promise<void> {
  const { items } = await useCareSessions.fetchAhead(UPCOMING);
  if (role === 'client') await useCareSessions.fetchAhead(NEXT_FEW);
  await useCalendarDays.fetchAhead({ query: { from: firstDayShown(calendarDayOf(new Date())) } });
  const coming = items.filter(
    ({ start }, place) => place === 0 || Date.parse(start) < Date.now() + COMING_MS
  );
  for (const { id } of coming.slice(0, MOST_SESSIONS)) {
    await useCareSession.fetchAhead({ params: { id } });
  }
}

async function fetchChats(): Promise<void> {
  const { items } = await useThreads.fetchAhead();
  await useUnreadMessages.fetchAhead();
  for (const { person } of items.slice(0, RECENT_CHATS)) {
    await useHistory.fetchAhead({ params: { personId: person.id } });
  }
}

/** Keeps on the phone what must be readable without a connection, opened or not. */
export function useOfflineSet(): void {
  const { role } = useMe();
  useEffect(
    // A part that fails is tried again at the next tick.
    () =>
      keepSaved(() => Promise.allSettled([fetchProfile(role), fetchSchedule(role), fetchChats()])),
    [role]
  );
}
