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

/** Blocks run between a client and a caregiver; `blockerId` is one of the two. */
export const personBlocked = new DomainEvent<{
  blockerId: string;
  clientId: string;
  caregiverId: string;
}>();

/** Deletion, step 1: end what the member has under way. All their data is still there. */
export const accountClosing = new DomainEvent<
  Member & { former: { displayName: string; email: string | null; phone: string | null } }
>();
/** Step 2, in the same transaction: erase their personal data. Steps 2 and 3 are repeated later. */
export const accountErased = new DomainEvent<Member>();
/** Step 3, once no charge, payout, dispute or report is open: erase what was kept for those. */
export const accountPurged = new DomainEvent<Member>();
