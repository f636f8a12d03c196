import {
  caregiverRoutes,
  type OwnCaregiverProfileReply,
  type RouteRequest,
} from '@tendnest/shared';
import { keyOf, queryClient, refreshReads } from '../cache';
import { call } from '../client';
import { reads, writes } from '../hooks';

export type ProfileChange = RouteRequest<typeof caregiverRoutes.change>['body'];

export const useCaregiverProfile = reads(caregiverRoutes.profile);
export const useMyProfile = reads(caregiverRoutes.mine, { offline: true });
export const useSubmitClaim = writes(caregiverRoutes.submitClaim);
export const useEditClaim = writes(caregiverRoutes.editClaim);
export const useRemoveClaim = writes(caregiverRoutes.removeClaim);

const MY_PROFILE = keyOf(caregiverRoutes.mine, {});
let lastSave: Promise<unknown> = Promise.resolve();

/** Saves take turns, so that one worked out from the profile, as a new order of photos is, misses no other. */
export function saveMyProfile(
  change: ProfileChange | ((profile: OwnCaregiverProfileReply) => ProfileChange)
): Promise<void> {
  const save = lastSave.then(async () => {
    const body = typeof change === 'function' ? change(await call(caregiverRoutes.mine)) : change;
    queryClient.setQueryData(MY_PROFILE, await call(caregiverRoutes.change, { body }));
    void refreshReads();
  });
  lastSave = Promise.allSettled([save]);
  return save;
}
