import { bookingRequestRoutes, regularRoutes } from '@tendnest/shared';
import { reads } from '../reads';
import { writes } from '../writes';

const routes = bookingRequestRoutes;
const HOLD = { changes: ['jobs', 'money'] } as const;
const BOOKING = { changes: ['jobs', 'sessions', 'money'] } as const;

export const useRegulars = reads(regularRoutes.list, {
  shows: ['sessions', 'favourites', 'people'],
});
export const useRegular = reads(regularRoutes.read, { shows: ['sessions', 'people'] });
export const useFreeDays = reads(regularRoutes.freeDays, {
  shows: ['sessions'],
  keepPrevious: true,
});
export const useRequestQuote = reads(routes.quote, { shows: ['jobs', 'sessions'] });

export const useOpenRequests = reads(routes.open, { shows: ['jobs', 'people'] });
export const useBookingRequest = reads(routes.read, {
  shows: ['jobs', 'sessions', 'money', 'people', 'availability'],
});
export const useRequestBooking = writes(routes.make, HOLD);
export const useRetryRequestHold = writes(routes.retryHold, HOLD);
export const useCheckRequestHold = writes(routes.checkHold, HOLD);
export const useWithdrawRequest = writes(routes.withdraw, HOLD);
export const useReserveAtNamedRate = writes(routes.reserve, BOOKING);

export const useAcceptRequest = writes(routes.accept, BOOKING);
export const useDeclineRequest = writes(routes.decline, { changes: ['jobs'] });
export const useCounterRequest = writes(routes.counter, { changes: ['jobs'] });
