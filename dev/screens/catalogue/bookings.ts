import { availabilityRoutes, bookingRoutes, HOUR_MS } from '@tendnest/shared';
import {
  acceptApplicant,
  addCard,
  bookSession,
  newCaregiver,
  newClient,
  setUsualWeek,
} from '../../cast';
import type { Catalogue } from '../scene';

const catalogue: Catalogue = async ({ stack, app }) => {
  const client = await newClient(stack);
  const caregiver = await newCaregiver(stack);
  await setUsualWeek(caregiver);
  const checkout = ({ id }: { id: string }) =>
    ({ as: client, screen: 'ConfirmPay', params: { bookingId: id } }) as const;
  const pay = ({ id }: { id: string }): Promise<unknown> =>
    client.call(bookingRoutes.authorise, { params: { id } });

  const evening = await acceptApplicant(client, caregiver, { start: '2027-03-06T18:00' });
  await app('no-card', checkout(evening));
  await addCard(client);
  await app('confirm-pay', { ...checkout(evening), fetches: true });
  await app('terms', {
    ...checkout(evening),
    act: (phone) => phone.text('Choose someone else').scrollIntoViewIfNeeded(),
  });
  stack.sandbox.next('authorise', 'decline');
  await pay(evening);
  await app('declined', checkout(evening));
  await app('another-card', {
    ...checkout(evening),
    act: (phone) => phone.tap('Use another card'),
  });
  stack.sandbox.next('authorise', 'processing');
  await pay(evening);
  await app('unknown', checkout(evening));
  await stack.sandbox.finishProcessing();
  await pay(evening);
  await app('confirmed', checkout(evening));

  await caregiver.call(availabilityRoutes.addTimeOff, {
    body: { start: '2027-03-18T05:00:00Z', end: '2027-03-20T05:00:00Z', reason: 'Away' },
  });
  const weekdays = {
    careType: 'nanny' as const,
    title: 'Weekday nanny for Juniper',
    start: '2027-03-02T08:00',
    durationMin: 480,
    recurrence: { weekdays: [1, 2, 3, 4, 5] },
  };
  const nanny = await acceptApplicant(client, caregiver, weekdays);
  await app('recurring', checkout(nanny));
  await app('recurring-price', {
    ...checkout(nanny),
    act: (phone) => phone.text('no booking fee').scrollIntoViewIfNeeded(),
  });
  stack.sandbox.next('authorise', 'challenge');
  await pay(nanny);
  await app('challenge', checkout(nanny));
  await stack.advance(HOUR_MS);
  await app('expired', checkout(nanny));

  const { id: sessionId } = await bookSession(client, caregiver, weekdays);
  await app('cancel-late', {
    as: client,
    screen: 'CancelSession',
    params: { sessionId },
    fetches: true,
  });
  await app('cancel-as-caregiver', {
    as: caregiver,
    screen: 'CancelSession',
    params: { sessionId },
  });
  await app('cancel-free', {
    as: client,
    screen: 'CancelSession',
    params: { sessionId: evening.sessions[0]?.id },
  });
};

export default catalogue;
