import { attendedSession, bookSession } from '@tendnest/dev/cast';
import { earningsRoutes, moneyOperatorRoutes, paymentRoutes } from '@tendnest/shared';
import { hoursAhead, newPair } from './bookings';

/** A family with a card and a caregiver who is always free, with short ways to read their money. */
export async function parties(stack, card = 'works', clientDetails = {}) {
  const { client, caregiver } = await newPair(stack, card, clientDetails);
  const inHours = (hours) => hoursAhead(stack, hours);
  const book = (hours = 1, details = {}) =>
    bookSession(client, caregiver, { start: inHours(hours), ...details });
  return {
    client,
    caregiver,
    inHours,
    book,
    finish: (details) => attendedSession(stack, client, caregiver, details),
    receipt: ({ id }) => client.call(paymentRoutes.receipt, { params: { id } }),
    earnings: () => caregiver.call(earningsRoutes.summary),
    atProvider: () => stack.sandbox.paymentsOf(client.id),
    statuses: () => stack.sandbox.paymentsOf(client.id).map(({ status }) => status),
    payouts: () =>
      stack.sandbox.payoutsOf(caregiver.id).map(({ amount, status }) => [amount, status]),
    concerns: (operator) => concernsAbout(operator, client, caregiver),
  };
}

export async function concernsAbout(operator, ...members) {
  const { items } = await operator.call(moneyOperatorRoutes.concerns, { query: { limit: 100 } });
  return items.filter(({ memberId }) => members.some(({ id }) => id === memberId));
}

export const kindsOf = ({ timeline }) => timeline.map(({ kind }) => kind);
