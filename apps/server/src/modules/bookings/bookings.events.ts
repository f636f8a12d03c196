import { DomainEvent } from '#platform';
import type { CareSession } from './sessions/session.entity';

/** Once per session, when its `status` and `attendance` are final. */
export const sessionClosed = new DomainEvent<{ session: CareSession }>();
