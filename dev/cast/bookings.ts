import {
  bookingRoutes,
  cardRoutes,
  EARTH_RADIUS_M,
  sessionRoutes,
  type BookingToConfirm,
  type CancelScope,
  type Position,
  type SessionDetail,
} from '@tendnest/shared';
import type { Visitor } from '../http';
import type { Stack } from '../stack';
import type { Client } from './families';
import { applyTo, postJob, type JobDetails } from './jobs';
import { addCard } from './payments';

/** A posted job whose applicant has been accepted, and which now awaits payment. */
export async function acceptApplicant(
  client: Client,
  caregiver: Visitor,
  details: JobDetails
): Promise<BookingToConfirm> {
  const { id } = await applyTo(caregiver, await postJob(client, details));
  return client.call(bookingRoutes.accept, { params: { id } });
}

/** The first session of a new, confirmed booking. A client with no card gets one that works. */
export async function bookSession(
  client: Client,
  caregiver: Visitor,
  details: JobDetails
): Promise<SessionDetail> {
  if ((await client.call(cardRoutes.list)).items.length === 0) await addCard(client);
  const { id } = await acceptApplicant(client, caregiver, details);
  const paid = await client.call(bookingRoutes.authorise, { params: { id } });
  const { booking } =
    paid.status === 'unknown' ? await client.call(bookingRoutes.recheck, { params: { id } }) : paid;
  const [first] = booking.sessions;
  if (booking.status !== 'confirmed' || !first) {
    throw new Error(`The booking was not confirmed: ${JSON.stringify(booking.payment)}`);
  }
  return readSession(client, first);
}

export function readSession(member: Visitor, { id }: { id: string }): Promise<SessionDetail> {
  return member.call(sessionRoutes.read, { params: { id } });
}

export function metresNorthOf({ lat, lng }: Position, metres: number): Position {
  return { lat: lat + (metres / EARTH_RADIUS_M) * (180 / Math.PI), lng };
}

function fixNear({ household }: SessionDetail, metres: number): Position & { accuracyM: number } {
  if (!household) throw new Error('Pass the session as its client reads it, with the address');
  return { ...metresNorthOf(household.address, metres), accuracyM: 10 };
}

export function checkIn(
  caregiver: Visitor,
  session: SessionDetail,
  metres = 20
): Promise<SessionDetail> {
  const body = { position: fixNear(session, metres) };
  return caregiver.call(sessionRoutes.checkIn, { params: { id: session.id }, body });
}

export function checkOut(
  caregiver: Visitor,
  session: SessionDetail,
  metres = 20
): Promise<SessionDetail> {
  const body = { position: fixNear(session, metres) };
  return caregiver.call(sessionRoutes.checkOut, { params: { id: session.id }, body });
}

/** Moves the clock through a session: check-in at its start, check-out and capture at its end. */
export async function completeSession(
  stack: Pick<Stack, 'travelTo' | 'settle'>,
  caregiver: Visitor,
  session: SessionDetail
): Promise<void> {
  await stack.travelTo(session.start);
  await checkIn(caregiver, session);
  await stack.travelTo(session.end);
  await checkOut(caregiver, session);
  await stack.settle();
}

/** Cancels at whatever cost is quoted. */
export async function cancelSession(
  member: Visitor,
  { id }: { id: string },
  scope: CancelScope = 'session'
): Promise<SessionDetail> {
  const quote = await member.call(sessionRoutes.cancellationQuote, { params: { id } });
  const body = { scope, expectedCost: (quote[scope] ?? quote.session).cost };
  return member.call(sessionRoutes.cancel, { params: { id }, body });
}
