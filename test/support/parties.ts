import {
  addCard,
  bookSession,
  completeSession,
  newCaregiver,
  newClient,
  setUsualWeek,
} from '@tendnest/dev/cast';
import { earningsRoutes, moneyOperatorRoutes, paymentRoutes } from '@tendnest/shared';
import { hoursAhead } from './bookings';

/** A family with a card and a caregiver who is always free, with short ways to read their money. */
export async function parties(stack, card = 'works', clientDetails = {}) {
  const [client, caregiver] = await Promise.all([
    newClient(stack, clientDetails),
    newCaregiver(stack),
  ]);
  await Promise.all([setUsualWeek(caregiver), addCard(stack, client, card)]);
  const inHours = (hours) => hoursAhead(stack, hours);
  const book = (hours = 1, details = {}) =>
    bookSession(stack, client, caregiver, { start: inHours(hours), ...details });
  return {
    client,
    caregiver,
    inHours,
    book,
    async finish(details = {}) {
      const session = await book(1, details);
      await completeSession(stack, caregiver, session);
      return session;
    },
    receipt: ({ id }) => client.call(paymentRoutes.receipt, { params: { id } }),
    earnings: () => caregiver.call(earningsRoutes.summary),
    atProvider: () => stack.sandbox.paymentsOf(client.id),
    statuses: () => stack.sandbox.paymentsOf(client.id).map(({ status }) => status),
    payouts: () =>
      stack.sandbox.payoutsOf(caregiver.id).map(({ amount, status }) => [amount, status]),
    async concerns(operator) {
      const { items } = await operator.call(moneyOperatorRoutes.concerns, {
        query: { limit: 100 },
      });
      return items.filter(({ memberId }) => [client.id, caregiver.id].includes(memberId));
    },
  };
}

export const kindsOf = ({ timeline }) => timeline.map(({ kind }) => kind);
