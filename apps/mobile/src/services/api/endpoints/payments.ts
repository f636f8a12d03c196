import { paymentRoutes } from '@tendnest/shared';
import { reads, readsPages, writes } from '../hooks';

export const usePaymentHistory = readsPages(paymentRoutes.history);
export const useDebt = reads(paymentRoutes.debt);
export const useReceipt = reads(paymentRoutes.receipt);
export const useRetryPayment = writes(paymentRoutes.retry);
export const useCheckPayment = writes(paymentRoutes.check);
