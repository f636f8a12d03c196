import { quickCareRoutes, SECOND_MS } from '@tendnest/shared';
import { reads } from '../reads';
import { writes } from '../writes';

export const useOutlook = reads(quickCareRoutes.outlook, {
  shows: ['family', 'people'],
  fresh: 'once',
  keepPrevious: true,
});
export const useAskForQuickCare = writes(quickCareRoutes.request, { changes: ['jobs', 'money'] });
export const useQuickCareRequest = reads(quickCareRoutes.status, {
  shows: ['jobs', 'sessions', 'money'],
  fresh: 'once',
  // The socket brings the news at once; this covers a network that lets no socket through.
  everyMs: 20 * SECOND_MS,
});
export const useRetryQuickCareHold = writes(quickCareRoutes.retryHold, {
  changes: ['jobs', 'money'],
});
export const useCheckQuickCareHold = writes(quickCareRoutes.checkHold, {
  changes: ['jobs', 'money'],
});

export const useQuickCareAlerts = reads(quickCareRoutes.alerts, {
  shows: ['jobs', 'sessions', 'people', 'profile', 'availability'],
});
export const useQuickCareOffer = reads(quickCareRoutes.offer, {
  shows: ['jobs', 'sessions', 'people'],
  fresh: 'once',
});
export const useAcceptQuickCare = writes(quickCareRoutes.accept, {
  changes: ['jobs', 'sessions', 'money'],
});
