import { favouriteRoutes, feedRoute, MINUTE_MS, searchRoutes } from '@tendnest/shared';
import { reads, readsPages, writes } from '../hooks';

export const useCaregiverSearch = readsPages(searchRoutes.caregivers);
export const useMatch = reads(searchRoutes.match);
export const useNearMisses = reads(searchRoutes.nearMisses);
export const useFavourites = readsPages(favouriteRoutes.list);
export const useFavouriteIds = reads(favouriteRoutes.ids, { staleTime: Infinity });
export const useSetFavourite = writes(favouriteRoutes.set, {
  refreshes: [favouriteRoutes.ids, favouriteRoutes.list],
});
// The socket tells only the nearest caregivers of a new job at once.
export const useJobsFeed = readsPages(feedRoute, { refetchInterval: 2 * MINUTE_MS });
