import { favouriteRoutes, feedRoute, MINUTE_MS, searchRoutes } from '@tendnest/shared';
import { amend } from '../amendments';
import { readsPages } from '../pages';
import { reads } from '../reads';
import { writes } from '../writes';

const CARDS = ['family', 'people', 'reviews'] as const;

export const useCaregiverSearch = readsPages(searchRoutes.caregivers, {
  shows: [...CARDS, 'sessions'],
});
export const useMatch = reads(searchRoutes.match, { shows: CARDS, fresh: 'once' });
export const useNearMisses = reads(searchRoutes.nearMisses, { shows: [...CARDS, 'sessions'] });
export const useFavourites = readsPages(favouriteRoutes.list, { shows: [...CARDS, 'favourites'] });
export const useFavouriteIds = reads(favouriteRoutes.ids, {
  shows: ['favourites', 'people'],
});
export const useSetFavourite = writes(favouriteRoutes.set, {
  changes: ['favourites'],
  atOnce: ({ params: { id }, body: { favourite } }) => [
    amend(favouriteRoutes.ids, ({ ids, paused }) => ({
      ids: [...ids.filter((other) => other !== id), ...(favourite ? [id] : [])],
      paused: paused.filter((person) => person.id !== id),
    })),
  ],
});
export const useJobsFeed = readsPages(feedRoute, {
  shows: ['feed', 'jobs', 'profile', 'availability', 'sessions', 'people'],
  // The socket tells only the nearest caregivers of a new job at once.
  everyMs: 2 * MINUTE_MS,
});
