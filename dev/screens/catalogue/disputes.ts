import { disputeOperatorRoutes, HOUR_MS } from '@tendnest/shared';
import {
  answerDispute,
  bookSession,
  checkIn,
  checkOut,
  newCaregiver,
  newClient,
  newOperator,
  openDispute,
  setUsualWeek,
} from '../../cast';
import type { Catalogue } from '../scene';

const catalogue: Catalogue = async ({ stack, app, desk }) => {
  const client = await newClient(stack);
  const caregiver = await newCaregiver(stack);
  const operator = await newOperator(stack);
  await setUsualWeek(caregiver);
  await desk('no-disputes', { as: operator, path: '/disputes', fetches: true });
  await desk('no-bookings', { as: operator, path: '/bookings', fetches: true });

  const session = await bookSession(client, caregiver, {
    start: '2027-03-01T18:00',
    recurrence: { weekdays: [1], until: '2027-03-29' },
  });
  const screen = { screen: 'Dispute', params: { sessionId: session.id } } as const;
  await app('nothing-charged', { ...screen, as: client });
  await stack.travelTo(session.start);
  await checkIn(caregiver, session);
  await stack.advance(2 * HOUR_MS);
  await checkOut(caregiver, session, 1500);
  await app('report', { ...screen, as: client, fetches: true });

  const { id } = await openDispute(client, session);
  await app('unanswered', { ...screen, as: caregiver });
  await app('answer', { ...screen, as: caregiver, act: (phone) => phone.tap('Give your side') });
  await answerDispute(caregiver, session);
  await desk('dispute', { as: operator, path: `/disputes?id=${id}` });
  await desk('split', {
    as: operator,
    path: `/disputes?id=${id}`,
    act: (page) => page.tap('Split'),
  });

  await operator.call(disputeOperatorRoutes.decide, {
    params: { id },
    body: { outcome: 'split', returned: '20.00', note: 'Two of the three hours were worked.' },
  });
  await app('decided', { ...screen, as: client });
  const booking = { as: operator, path: `/bookings?id=${session.bookingId}` };
  await desk('booking', booking);
  await desk('refund', {
    ...booking,
    act: (page) => page.tap('Mon, Mar 1').then(() => page.tap('Refund')),
  });
};

export default catalogue;
