import type { ScreensOf } from '@/navigation';
import { ClientHomeScreen } from './screens/ClientHomeScreen';

export type HomeScreens = {
  Home: undefined;
};

export const homeScreens: ScreensOf<HomeScreens> = { Home: ClientHomeScreen };
