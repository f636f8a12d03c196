import type { ScreensOf } from '@/navigation';

export type FamilyScreens = {
  ClientSetup: undefined;
  FamilyProfile: undefined;
};

export const familyScreens: ScreensOf<FamilyScreens> = {};
