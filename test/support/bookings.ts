import { addCard, bookSession, newClient, newFreeCaregiver } from '@tendnest/dev/cast';
import {
  bookingRoutes,
  HOUR_MS,
  MINUTE_MS,
  notificationRoutes,
  sessionRoutes,
  shifted,
} from '@tendnest/shared';

export const minutesAfter = (moment, minutes) => shifted(new Date(moment), minutes * MINUTE_MS);
export const hoursAhead = (stack, hours) => shifted(stack.clock.now(), hours * HOUR_MS);
export const about = ({ id }, body?) => ({ params: { id }, body });

export async function newPair(stack, card = 'works', clientDetails = {}) {
  const [client, caregiver] = await Promise.all([
    newClient(stack, clientDetails),
    newFreeCaregiver(stack),
  ]);
  if (card) await addCard(client, card);
  return { client, caregiver };
}

/** Two new people and a confirmed session of theirs: by default 3 h at 20.00, in three days. */
export async function booked(stack, { hours = 72, card = 'works', ...details } = {}) {
  const pair = await newPair(stack, card);
  const session = await bookSession(pair.client, pair.caregiver, {
    start: hoursAhead(stack, hours),
    ...details,
  });
  return { ...pair, session };
}

/** The provider's own record of a client's holds and charges, as `[status, cents taken or held]`. */
export async function providerBooks(stack, client) {
  await stack.settle();
  return stack.sandbox
    .paymentsOf(client.id)
    .filter(({ amount }) => amount > 0)
    .map(({ status, amount, captured, refunded }) => [
      status,
      captured ? captured - refunded : amount,
    ]);
}

export async function inboxOf(member) {
  return (await member.call(notificationRoutes.list, { query: { limit: 100 } })).items;
}

export async function noticesOf(member, kind) {
  return (await inboxOf(member)).filter((notice) => notice.kind === kind);
}

export function bookingOf(client, { bookingId }) {
  return client.call(bookingRoutes.read, about({ id: bookingId }));
}

export async function sessionsOf(member, view = 'upcoming') {
  return (await member.call(sessionRoutes.list, { query: { view, limit: 100 } })).items;
}

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
