import type { ScreensOf } from '@/navigation';

export type EarningsScreens = {
  Earnings: undefined;
};

export const earningsScreens: ScreensOf<EarningsScreens> = {};
