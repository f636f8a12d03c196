import {
  emergencyContactRoutes,
  familyRoutes,
  type DependantDetails,
  type EmergencyContactDetails,
} from '@tendnest/shared';
import { nth } from '../dice';
import type { Visitor } from '../http';
import type { Client } from './families';

export function addEmergencyContact(
  client: Visitor,
  details: Partial<Omit<EmergencyContactDetails, 'id'>> = {}
): Promise<EmergencyContactDetails> {
  const body = { name: 'Ruth Whitlock', relationship: 'Grandmother', phone: '(207) 555-0142' };
  return client.call(emergencyContactRoutes.add, { body: { ...body, ...details } });
}

/** Changes the family's first dependant. */
export async function noteCareDetails(
  client: Client,
  details: Partial<DependantDetails>
): Promise<void> {
  const { id, ...before } = nth(client.dependants, 0);
  client.dependants[0] = await client.call(familyRoutes.editDependant, {
    params: { id },
    body: { ...before, ...details },
  });
}
