import { caregiverRoutes, type RouteRequest } from '@tendnest/shared';
import { keyOf, queryClient, refreshReads } from '../cache';
import { call } from '../client';
import { reads, writes } from '../hooks';

export type ProfileChange = RouteRequest<typeof caregiverRoutes.change>['body'];

export const useCaregiverProfile = reads(caregiverRoutes.profile);
export const useMyProfile = reads(caregiverRoutes.mine, { offline: true });
export const useSubmitClaim = writes(caregiverRoutes.submitClaim);
export const useEditClaim = writes(caregiverRoutes.editClaim);
export const useRemoveClaim = writes(caregiverRoutes.removeClaim);

export async function saveMyProfile(body: ProfileChange): Promise<void> {
  const saved = await call(caregiverRoutes.change, { body });
  // Only into a cache that still holds the profile: signing out has emptied it.
  queryClient.setQueryData(keyOf(caregiverRoutes.mine, {}), (held: unknown) => held && saved);
  void refreshReads();
}

let lastArrangement: Promise<unknown> = Promise.resolve();

/** Arrangements take turns and start from the server's list, so that none drops another's photo. */
export function saveMyPhotos(arrange: (ids: string[]) => string[]): Promise<void> {
  const saving = lastArrangement.then(async () => {
    const { photos } = await call(caregiverRoutes.mine);
    await saveMyProfile({ photoIds: arrange(photos.map(({ id }) => id)) });
  });
  lastArrangement = Promise.allSettled([saving]);
  return saving;
}
