import { DomainEvent } from '#platform';
import type { Caregiver } from './caregiver.entity';

/** Follows every change to a caregiver's row or name, and carries the row as it now is. */
export const caregiverChanged = new DomainEvent<{ caregiver: Caregiver }>();

/** The first photo is another one, or gone. The row is locked and already changed. */
export const coverChanged = new DomainEvent<{ caregiverId: string }>();
