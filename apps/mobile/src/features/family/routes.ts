import type { ScreensOf } from '@/navigation';
import { ClientSetupScreen } from './screens/ClientSetupScreen';
import { FamilyProfileScreen } from './screens/FamilyProfileScreen';

export type FamilyScreens = {
  ClientSetup: undefined;
  FamilyProfile: undefined;
};

export const familyScreens: ScreensOf<FamilyScreens> = {
  ClientSetup: ClientSetupScreen,
  FamilyProfile: FamilyProfileScreen,
};
