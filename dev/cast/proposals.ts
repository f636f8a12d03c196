import {
  dateRangeRoutes,
  proposalRoutes,
  type DateRangeRequest,
  type RouteReply,
  type SessionChangeRequest,
  type SessionProposal,
} from '@tendnest/shared';
import type { Visitor } from '../http';

export type ChangeDetails = Partial<Omit<SessionChangeRequest, 'start'>> & {
  /** An instant, or a time on the clocks at the address, as "2027-03-12T08:00". */
  start?: Date | string;
};

/** For this session alone, unless a `scope` is given. */
export function proposeChange(
  member: Visitor,
  { id }: { id: string },
  { start, ...details }: ChangeDetails
): Promise<{ id: string }> {
  return member.call(proposalRoutes.propose, {
    params: { id },
    body: {
      scope: 'session',
      start: typeof start === 'object' ? start.toISOString() : start,
      ...details,
    },
  });
}

export function acceptProposal(member: Visitor, { id }: { id: string }): Promise<SessionProposal> {
  return member.call(proposalRoutes.accept, { params: { id } });
}

/** One side proposes and the other accepts. Throws unless the change took effect. */
export async function agreeChange(
  proposer: Visitor,
  other: Visitor,
  session: { id: string },
  details: ChangeDetails
): Promise<void> {
  const { status, payment } = await acceptProposal(
    other,
    await proposeChange(proposer, session, details)
  );
  if (status !== 'accepted') throw new Error(`The change is ${status}: ${JSON.stringify(payment)}`);
}

/** Cancels at whatever cost is quoted. */
export async function cancelDates(
  member: Visitor,
  range: DateRangeRequest
): Promise<RouteReply<typeof dateRangeRoutes.cancel>> {
  const { cost } = await member.call(dateRangeRoutes.quote, { query: range });
  return member.call(dateRangeRoutes.cancel, { body: { ...range, expectedCost: cost } });
}
