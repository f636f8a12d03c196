import type { ScreensOf } from '@/navigation';

export type BrowseScreens = {
  Browse: undefined;
  Favourites: undefined;
};

export const browseScreens: ScreensOf<BrowseScreens> = {};
