import type { ScreensOf } from '@/navigation';

export type SignedOutScreens = {
  Welcome: undefined;
};

export const signedOutScreens: ScreensOf<SignedOutScreens> = {};

export type RoleScreens = {
  ChooseRole: undefined;
};

export const roleScreens: ScreensOf<RoleScreens> = {};
