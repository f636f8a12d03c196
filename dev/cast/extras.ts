import {
  extraRoutes,
  MINUTE_MS,
  shifted,
  type ExtrasOfSession,
  type RouteReply,
  type RouteRequest,
  type SessionAccount,
  type SessionDetail,
} from '@tendnest/shared';
import type { Visitor } from '../http';
import type { Stack } from '../stack';
import { checkIn, checkOut } from './bookings';

type Answer = Promise<RouteReply<typeof extraRoutes.ask>>;

export function readExtras(member: Visitor, { id }: { id: string }): Promise<ExtrasOfSession> {
  return member.call(extraRoutes.ofSession, { params: { id } });
}

export function askForExtra(
  member: Visitor,
  { id }: { id: string },
  body: RouteRequest<typeof extraRoutes.ask>['body']
): Answer {
  return member.call(extraRoutes.ask, { params: { id }, body });
}

export function approveExtra(
  member: Visitor,
  { id }: { id: string },
  expectedCost?: string
): Answer {
  return member.call(extraRoutes.approve, { params: { id }, body: { expectedCost } });
}

export function declineExtra(member: Visitor, { id }: { id: string }): Answer {
  return member.call(extraRoutes.decline, { params: { id } });
}

/** Pays for all that is waiting, and for whatever is added. */
export async function settleUp(
  client: Visitor,
  { id }: { id: string },
  added: RouteRequest<typeof extraRoutes.settleUp>['body'] = {}
): Promise<SessionAccount> {
  const { items } = await readExtras(client, { id });
  const approve = items.filter(({ status }) => status === 'pending').map((extra) => extra.id);
  const body = { approve, ...added };
  return (await client.call(extraRoutes.settleUp, { params: { id }, body })).account;
}

/** Moves the clock through a session whose check-out comes late. */
export async function stayLate(
  stack: Stack,
  caregiver: Visitor,
  session: SessionDetail,
  minutes: number
): Promise<void> {
  await stack.travelTo(session.start);
  await checkIn(caregiver, session);
  await stack.travelTo(shifted(new Date(session.end), minutes * MINUTE_MS));
  await checkOut(caregiver, session);
  await stack.settle();
}
