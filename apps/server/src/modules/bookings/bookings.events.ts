import { DomainEvent } from '#platform';
import type { CareSession } from './sessions/session.entity';

/** When a session ends. A missed one closes again, as completed, if the care is then confirmed. */
export const sessionClosed = new DomainEvent<{ session: CareSession }>();

/** Follows the `sessionClosed` of each. It spares a listener a query for every cancelled session. */
export const sessionsClosedTogether = new DomainEvent<{
  bookingId: string;
  sessions: CareSession[];
}>();

/** Sessions of one booking will not happen when they were to. It comes before anyone is told. */
export const sessionsDisplaced = new DomainEvent<{
  sessions: Pick<CareSession, 'id' | 'clientId' | 'caregiverId' | 'startsAt'>[];
  how: 'moved' | 'cancelled';
}>();

/** A closed session no longer counts as a no-show, although it is not completed. */
export const noShowLifted = new DomainEvent<{ session: CareSession }>();
