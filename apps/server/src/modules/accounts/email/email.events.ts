import { DomainEvent } from '#platform';

/** The account's email has been confirmed, replaced or taken off it. */
export const emailSettled = new DomainEvent<{ userId: string }>();
