import { caregiverRoutes, referenceRoutes, type RouteRequest } from '@tendnest/shared';
import { amend } from '../amendments';
import { reads } from '../reads';
import { writes } from '../writes';

export type ProfileChange = RouteRequest<typeof caregiverRoutes.change>['body'];

export const useCaregiverProfile = reads(caregiverRoutes.profile, {
  shows: ['people', 'profile', 'reviews'],
  fresh: 'once',
});
export const useMyProfile = reads(caregiverRoutes.mine, {
  shows: ['profile', 'availability', 'reviews'],
  offline: true,
});
export const useChangeProfile = writes(caregiverRoutes.change, {
  changes: ['profile'],
  atOnce: ({ body: { paused } }) =>
    paused === undefined ? [] : [amend(caregiverRoutes.mine, (mine) => ({ ...mine, paused }))],
  fromReply: (saved) => [amend(caregiverRoutes.mine, () => saved)],
});
export const useSubmitClaim = writes(caregiverRoutes.submitClaim, { changes: ['profile'] });
export const useEditClaim = writes(caregiverRoutes.editClaim, { changes: ['profile'] });
export const useRemoveClaim = writes(caregiverRoutes.removeClaim, { changes: ['profile'] });
export const useAskReference = writes(referenceRoutes.ask, { changes: ['profile'] });

export async function saveMyProfile(body: ProfileChange): Promise<void> {
  await useChangeProfile.send({ body });
}

let lastArrangement: Promise<unknown> = Promise.resolve();

/** Arrangements take turns and start from the server's list, so that none drops another's photo. */
export function saveMyPhotos(arrange: (ids: string[]) => string[]): Promise<void> {
  const saving = lastArrangement.then(async () => {
    const { photos } = await useMyProfile.ask();
    await saveMyProfile({ photoIds: arrange(photos.map(({ id }) => id)) });
  });
  lastArrangement = Promise.allSettled([saving]);
  return saving;
}
