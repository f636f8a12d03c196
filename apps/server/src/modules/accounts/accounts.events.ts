import type { MemberRole } from '@tendnest/shared';
import { DomainEvent } from '#platform';

interface Member {
  userId: string;
  role: MemberRole;
}

export const roleChosen = new DomainEvent<Member>();
export const nameChanged = new DomainEvent<Member>();
export const memberSuspended = new DomainEvent<Member>();
export const memberRestored = new DomainEvent<Member>();

/** Whatever was opened with the old password must close. */
export const passwordReplaced = new DomainEvent<{ userId: string }>();

/** Blocks run between a client and a caregiver; `blockerId` is one of the two. */
export const personBlocked = new DomainEvent<{
  blockerId: string;
  clientId: string;
  caregiverId: string;
}>();
export const personUnblocked = new DomainEvent<{ blockerId: string; blockedId: string }>();

// Deletion is four events, because each step must be over before the next begins.
/** Step 1: take the member's words and names out of all that others will still see. */
export const accountAnonymising = new DomainEvent<
  Member & { former: { displayName: string; email: string | null; phone: string | null } }
>();
/** Step 2: end what they have under way. No notice of that can now quote them. */
export const accountClosing = new DomainEvent<Member>();
/** Step 3, in the same transaction: erase their personal data. Steps 3 and 4 are repeated later. */
export const accountErased = new DomainEvent<Member>();
/** Step 4, once no charge, payout, dispute or report is open: erase what was kept for those. */
export const accountPurged = new DomainEvent<Member>();
