import { sessionRoutes } from '@tendnest/shared';
import { reads, readsPages, writes } from '../hooks';

export const useCareSessions = readsPages(sessionRoutes.list, { offline: true });
export const useCareSession = reads(sessionRoutes.read, { offline: true });
export const useCalendarDays = reads(sessionRoutes.calendar, { offline: true });
export const useCancellationQuote = reads(sessionRoutes.cancellationQuote);
export const useSendCheckIn = writes(sessionRoutes.checkIn);
export const useSendCheckOut = writes(sessionRoutes.checkOut);
export const useConfirmArrival = writes(sessionRoutes.confirmArrival);
export const useCancelSession = writes(sessionRoutes.cancel);
