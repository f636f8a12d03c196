import type { ScreensOf } from '@/navigation';
import { CaregiverProfileScreen } from './screens/CaregiverProfileScreen';

export type ProfileScreens = {
  CaregiverProfile: { caregiverId: string };
};

export const profileScreens: ScreensOf<ProfileScreens> = {
  CaregiverProfile: CaregiverProfileScreen,
};
