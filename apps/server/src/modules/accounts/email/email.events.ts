import { DomainEvent } from '#platform';

/** The account's email has been confirmed, replaced or taken off it. */
export const emailSettled = new DomainEvent<{ userId: string }>();

/** The account is being deleted, and this is the last that is heard of its confirmed email. */
export const emailLeaving = new DomainEvent<{ userId: string; email: string }>();
