import { favouriteRoutes, searchRoutes, type CaregiverCardReply } from '@tendnest/shared';
import { heldReplies } from '@/services';

/** The freshest card of a caregiver that a list has loaded, so that their profile can open at once. */
export function cachedCard(caregiverId: string): CaregiverCardReply | undefined {
  return heldReplies(searchRoutes.caregivers, favouriteRoutes.list)
    .flatMap(({ items }) => items)
    .find(({ id }) => id === caregiverId);
}
