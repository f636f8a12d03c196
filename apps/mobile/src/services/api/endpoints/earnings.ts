import { earningsRoutes } from '@tendnest/shared';
import { readsPages } from '../pages';
import { reads } from '../reads';
import { writes } from '../writes';

export const useEarnings = reads(earningsRoutes.summary, { shows: ['money', 'sessions'] });
export const useSessionEarnings = readsPages(earningsRoutes.sessions, {
  shows: ['money', 'sessions', 'people'],
});
export const usePayouts = readsPages(earningsRoutes.payouts, { shows: ['money'] });
export const usePayoutLink = writes(earningsRoutes.setupLink, { changes: ['money'] });
