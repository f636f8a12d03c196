import { DomainEvent } from '#platform';

/** The caregiver's row is locked while this is announced. */
export const usualWeekChanged = new DomainEvent<{ caregiverId: string }>();
