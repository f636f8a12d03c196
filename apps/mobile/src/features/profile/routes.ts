import type { ScreensOf } from '@/navigation';
import { CaregiverProfileScreen } from './screens/CaregiverProfileScreen';

export type ProfileScreens = {
  CaregiverProfile: { caregiverId: string; fromSearch?: boolean };
};

export const profileScreens: ScreensOf<ProfileScreens> = {
  CaregiverProfile: CaregiverProfileScreen,
};
