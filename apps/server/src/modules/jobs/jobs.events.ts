import { DomainEvent } from '#platform';
import type { Job } from './job.entity';

/** A job was posted, or has moved to another status. */
export const jobStatusChanged = new DomainEvent<{ job: Job; from?: Job['status'] }>();

export const jobEdited = new DomainEvent<{ job: Job }>();

/** An application, invitation or acceptance put two people in touch, perhaps not for the first time. */
export const contactOpened = new DomainEvent<{ clientId: string; caregiverId: string }>();
