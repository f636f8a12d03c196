import { MINUTE_MS, sessionRoutes, type SessionDetail } from '@tendnest/shared';
import { amend, type Amendment } from '../amendments';
import { readsPages } from '../pages';
import { reads } from '../reads';
import { writes } from '../writes';

const SCHEDULE = { shows: ['sessions', 'people'], offline: true } as const;
const STEP = {
  changes: ['sessions', 'money'] as const,
  fromReply: (session: SessionDetail): Amendment[] => [
    amend(sessionRoutes.read, () => session, { params: { id: session.id } }),
  ],
};

export const UPCOMING = { query: { view: 'upcoming' } };
/** Enough to reach the sessions that are being held, at several visits a day. */
export const NEXT_FEW = { query: { limit: 10 } };

export const useCareSessions = readsPages(sessionRoutes.list, SCHEDULE);
export const useCalendarDays = reads(sessionRoutes.calendar, { ...SCHEDULE, keepPrevious: true });
export const useCareSession = reads(sessionRoutes.read, {
  shows: ['sessions', 'people', 'family'],
  about: 'id',
  offline: true,
  // Nothing announces the moment at which check-in opens.
  everyMs: MINUTE_MS,
  privateDetails: {
    neededUntil: ({ household, end }) => household && end,
    without: (session) => ({ ...session, household: null, description: '' }),
  },
});
export const useCancellationQuote = reads(sessionRoutes.cancellationQuote, {
  shows: ['sessions'],
  fresh: 'once',
  everyMs: MINUTE_MS,
});
export const useSendCheckIn = writes(sessionRoutes.checkIn, STEP);
export const useSendCheckOut = writes(sessionRoutes.checkOut, STEP);
export const useConfirmArrival = writes(sessionRoutes.confirmArrival, STEP);
export const useCancelSession = writes(sessionRoutes.cancel, STEP);
