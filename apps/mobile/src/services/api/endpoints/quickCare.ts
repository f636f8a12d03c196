import { quickCareRoutes } from '@tendnest/shared';
import { reads, writes } from '../hooks';

export const useOutlook = reads(quickCareRoutes.outlook);
export const useAskForQuickCare = writes(quickCareRoutes.request);
export const useQuickCareRequest = reads(quickCareRoutes.status);
export const useRetryQuickCareHold = writes(quickCareRoutes.retryHold);
export const useCheckQuickCareHold = writes(quickCareRoutes.checkHold);

export const useQuickCareAlerts = reads(quickCareRoutes.alerts);
export const useQuickCareOffer = reads(quickCareRoutes.offer);
export const useAcceptQuickCare = writes(quickCareRoutes.accept);
