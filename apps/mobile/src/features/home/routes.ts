import type { ScreensOf } from '@/navigation';

export type HomeScreens = {
  Home: undefined;
};

export const homeScreens: ScreensOf<HomeScreens> = {};
