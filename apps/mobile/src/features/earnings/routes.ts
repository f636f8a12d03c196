import type { ScreensOf } from '@/navigation';
import { EarningsScreen } from './screens/EarningsScreen';

export type EarningsScreens = {
  Earnings: undefined;
};

export const earningsScreens: ScreensOf<EarningsScreens> = { Earnings: EarningsScreen };
