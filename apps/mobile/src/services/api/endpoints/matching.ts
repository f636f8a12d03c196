import {
  caregiverRoutes,
  favouriteRoutes,
  feedRoute,
  MINUTE_MS,
  overviewRoute,
  searchRoutes,
} from '@tendnest/shared';
import { amend } from '../amendments';
import { keyOf, queryClient } from '../cache';
import { readsPages } from '../pages';
import { reads } from '../reads';
import { writes } from '../writes';

const CARDS = ['family', 'people', 'reviews'] as const;

export const useCaregiverSearch = readsPages(searchRoutes.caregivers, {
  shows: [...CARDS, 'sessions'],
});
export const useOverview = reads(overviewRoute, {
  shows: [...CARDS, 'profile', 'availability', 'sessions'],
  fresh: 'once',
  // The forms that open from a profile start from it, and need not wait.
  onReply: ({ profile }) =>
    queryClient.setQueryData(
      keyOf(caregiverRoutes.profile, { params: { id: profile.id } }),
      profile
    ),
});
export const useGoingRates = reads(searchRoutes.goingRates, {
  shows: ['profile'],
  fresh: 'minutes',
});
export const useNearMisses = reads(searchRoutes.nearMisses, { shows: [...CARDS, 'sessions'] });
export const useFavourites = readsPages(favouriteRoutes.list, { shows: [...CARDS, 'favourites'] });
export const useFavouriteIds = reads(favouriteRoutes.ids, {
  shows: ['favourites', 'people'],
  fresh: 'minutes',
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
