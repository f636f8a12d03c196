import { DomainEvent } from '#platform';
import type { CareSession } from './sessions/session.entity';

/** When a session ends. A missed one closes again, as completed, if the care is then confirmed. */
export const sessionClosed = new DomainEvent<{ session: CareSession }>();
