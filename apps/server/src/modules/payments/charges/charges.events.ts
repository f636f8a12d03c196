import { DomainEvent } from '#platform';

/** Every hold that confirming a booking asks for is in place. */
export const bookingAuthorised = new DomainEvent<{ bookingId: string }>();

/** A job's price is held before any caregiver has taken it. */
export const jobAuthorised = new DomainEvent<{ jobId: string }>();

/** No hold could be placed in time, so the care should not go ahead. */
export const chargeUnsecured = new DomainEvent<{ reference: string }>();

export const chargeChanged = new DomainEvent<{ reference: string }>();

/** The provider shows that an undecided charge came to this, in time that a restore has lost. */
export const lostOutcomeFound = new DomainEvent<{ reference: string; amount: number }>();

/** A bank has answered for one of the holds that a change of price or date waits for. */
export const changeHoldAnswered = new DomainEvent<{ changeId: string }>();

/** An operator has kept a capture that was not due, so this much is now paid for a session's care. */
export const captureKept = new DomainEvent<{ reference: string; paid: number }>();
