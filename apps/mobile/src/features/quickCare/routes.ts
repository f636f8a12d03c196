import type { ScreensOf } from '@/navigation';

export type QuickCareScreens = {
  QuickCare: undefined;
  QuickCareWaiting: { jobId: string };
  QuickCareOffer: { jobId: string };
};

export const quickCareScreens: ScreensOf<QuickCareScreens> = {};
