import type { ScreensOf } from '@/navigation';

export type AvailabilityScreens = {
  Availability: undefined;
};

export const availabilityScreens: ScreensOf<AvailabilityScreens> = {};
