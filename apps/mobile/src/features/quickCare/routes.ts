import type { ScreensOf } from '@/navigation';
import { QuickCareOfferScreen } from './screens/QuickCareOfferScreen';
import { QuickCareScreen } from './screens/QuickCareScreen';
import { QuickCareWaitingScreen } from './screens/QuickCareWaitingScreen';

export type QuickCareScreens = {
  QuickCare: { likeJobId?: string } | undefined;
  QuickCareWaiting: { jobId: string };
  QuickCareOffer: { jobId: string };
};

export const quickCareScreens: ScreensOf<QuickCareScreens> = {
  QuickCare: QuickCareScreen,
  QuickCareWaiting: QuickCareWaitingScreen,
  QuickCareOffer: QuickCareOfferScreen,
};
