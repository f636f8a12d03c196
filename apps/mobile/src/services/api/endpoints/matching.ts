import {
  caregiverRoutes,
  favouriteRoutes,
  feedRoute,
  MINUTE_MS,
  overviewRoute,
  searchRoutes,
  type Page,
} from '@tendnest/shared';
import { amend } from '../amendments';
import { hasFoundNothing, keyOf, queryClient } from '../cache';
import { readsPages } from '../pages';
import { reads } from '../reads';
import { writes } from '../writes';

const CARDS = ['family', 'people', 'reviews'] as const;

const isEmpty = ({ items }: Page<unknown>): boolean => items.length === 0;

/** The hints count what other searches find now, so an older answer could contradict them. */
function outdateSearches({ includingShown }: { includingShown: boolean }): void {
  const queryKey = [searchRoutes.caregivers.path];
  void queryClient.resetQueries({ queryKey, type: 'inactive', predicate: hasFoundNothing });
  void queryClient.invalidateQueries({ queryKey, type: includingShown ? 'all' : 'inactive' });
}

export const useCaregiverSearch = readsPages(searchRoutes.caregivers, {
  shows: [...CARDS, 'sessions'],
  foundNothing: isEmpty,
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
export const useNearMisses = reads(searchRoutes.nearMisses, {
  shows: [...CARDS, 'sessions'],
  foundNothing: () => true,
  // Where no one filter keeps anybody out, somebody may have arrived just after the search.
  onReply: ({ items, unfiltered }) => {
    if (unfiltered > 0) outdateSearches({ includingShown: items.length === 0 });
  },
});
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
  foundNothing: isEmpty,
});
