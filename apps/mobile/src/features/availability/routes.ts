import type { ScreensOf } from '@/navigation';
import { AvailabilityScreen } from './screens/AvailabilityScreen';

export type AvailabilityScreens = {
  Availability: undefined;
};

export const availabilityScreens: ScreensOf<AvailabilityScreens> = {
  Availability: AvailabilityScreen,
};
