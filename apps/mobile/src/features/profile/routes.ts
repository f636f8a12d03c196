import type { ScreensOf } from '@/navigation';

export type ProfileScreens = {
  CaregiverProfile: { caregiverId: string };
};

export const profileScreens: ScreensOf<ProfileScreens> = {};
