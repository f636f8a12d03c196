import type { ScreensOf } from '@/navigation';

export type CaregiverScreens = {
  CaregiverSetup: undefined;
  MyProfile: undefined;
};

export const caregiverScreens: ScreensOf<CaregiverScreens> = {};
