import type { ScreensOf } from '@/navigation';
import { BrowseScreen } from './screens/BrowseScreen';
import { FavouritesScreen } from './screens/FavouritesScreen';

export type BrowseScreens = {
  Browse: undefined;
  Favourites: undefined;
};

export const browseScreens: ScreensOf<BrowseScreens> = {
  Browse: BrowseScreen,
  Favourites: FavouritesScreen,
};
