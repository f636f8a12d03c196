import { paymentRoutes } from '@tendnest/shared';
import { readsPages } from '../pages';
import { reads } from '../reads';
import { writes } from '../writes';

export const usePaymentHistory = readsPages(paymentRoutes.history, {
  shows: ['money', 'sessions', 'people'],
});
export const useDebt = reads(paymentRoutes.debt, { shows: ['money'] });
export const useReceipt = reads(paymentRoutes.receipt, { shows: ['money', 'sessions', 'people'] });
export const useRetryPayment = writes(paymentRoutes.retry, { changes: ['money', 'sessions'] });
export const useCheckPayment = writes(paymentRoutes.check, { changes: ['money', 'sessions'] });
