import { earningsRoutes } from '@tendnest/shared';
import { reads, readsPages, writes } from '../hooks';

export const useEarnings = reads(earningsRoutes.summary);
export const useSessionEarnings = readsPages(earningsRoutes.sessions);
export const usePayouts = readsPages(earningsRoutes.payouts);
export const usePayoutLink = writes(earningsRoutes.setupLink);
