import { blockRoutes, closureRoutes, meRoutes } from '@tendnest/shared';
import type { Visitor } from '../http';
import type { Member } from './member';

export * from './contact';
export * from './member';

const WHATEVER_IT_COSTS = '1000000.00';

export async function renameMember(member: Visitor, displayName: string): Promise<void> {
  await member.call(meRoutes.change, { body: { displayName } });
}

export function blockPerson(member: Visitor, id: string): Promise<void> {
  return member.call(blockRoutes.block, {
    params: { id },
    body: { agreedCost: WHATEVER_IT_COSTS },
  });
}

export function deleteAccount(member: Member): Promise<void> {
  return member.call(closureRoutes.deleteAccount, {
    body: { currentPassword: member.password, agreedCost: WHATEVER_IT_COSTS },
  });
}
