import type { InfiniteData } from '@tanstack/react-query';
import {
  favouriteRoutes,
  searchRoutes,
  type CaregiverCardReply,
  type Page,
} from '@tendnest/shared';
import { keyOf, queryClient } from '@/services';

/** The freshest card of a caregiver that a list has loaded, so that their profile can open at once. */
export function cachedCard(caregiverId: string): CaregiverCardReply | undefined {
  return [searchRoutes.caregivers, favouriteRoutes.list]
    .flatMap((route) => queryClient.getQueryCache().findAll({ queryKey: keyOf(route) }))
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(({ state }) => (state.data as InfiniteData<Page<CaregiverCardReply>>)?.pages ?? [])
    .flatMap(({ items }) => items)
    .find(({ id }) => id === caregiverId);
}
