import { calendarDayOf, HOUR_MS, sessionRoutes, shifted } from '@tendnest/shared';
import {
  addCard,
  bookSession,
  cancelSession,
  completeSession,
  newCaregiver,
  newClient,
  newOperator,
  setUpPayouts,
  setUsualWeek,
  type JobDetails,
} from '../../cast';
import type { Catalogue } from '../scene';

const catalogue: Catalogue = async ({ stack, app, desk }) => {
  const [as, caregiver, operator] = await Promise.all([
    newClient(stack),
    newCaregiver(stack),
    newOperator(stack),
  ]);
  const inHours = (hours: number): Date => shifted(stack.clock.now(), hours * HOUR_MS);
  const book = (hours: number, details?: Partial<JobDetails>): ReturnType<typeof bookSession> =>
    bookSession(as, caregiver, { ...details, start: inHours(hours) });
  await app('cards-empty', { as, screen: 'Cards' });
  await app('history-empty', { as, screen: 'PaymentHistory' });
  await desk('attention-empty', { as: operator, path: '/attention' });
  await desk('ledger-empty', { as: operator, path: '/ledger' });

  await setUsualWeek(caregiver);
  await setUpPayouts(caregiver, 'closed');
  await completeSession(stack, caregiver, await book(1, { rate: '21.45', durationMin: 90 }));
  const refunded = await book(20);
  await completeSession(stack, caregiver, refunded);
  const body = { amount: '25.00', reason: 'Left early' };
  await operator.call(sessionRoutes.refund, { params: { id: refunded.id }, body });
  await cancelSession(as, await book(70, { careType: 'nanny' }));
  const until = calendarDayOf(inHours(69), refunded.timeZone);
  const { bookingId } = await book(45, { recurrence: { weekdays: [0, 1, 2, 3, 4, 5, 6], until } });
  const [held, later] = (await as.call(sessionRoutes.list, { query: { bookingId } })).items;
  await app('receipt', {
    as,
    screen: 'Receipt',
    params: { sessionId: refunded.id },
    fetches: true,
  });
  await app('receipt-held', { as, screen: 'Receipt', params: { sessionId: held?.id } });

  stack.sandbox.turnCardsInto(as.id, 'challenges');
  await stack.advance(22 * HOUR_MS);
  await app('receipt-challenge', { as, screen: 'Receipt', params: { sessionId: later?.id } });

  await addCard(as, 'captureFails');
  const unpaid = await book(1);
  await completeSession(stack, caregiver, unpaid);
  await addCard(as, 'alsoWorks');
  const debt = { as, screen: 'Receipt', params: { sessionId: unpaid.id } };
  await app('cards', { as, screen: 'Cards', fetches: true });
  await app('cards-remove', {
    as,
    screen: 'Cards',
    act: (phone) => phone.tap('Remove Mastercard ending 4444'),
  });
  await app('history', { as, screen: 'PaymentHistory', fetches: true });
  await app('debt', debt);
  await app('debt-choose-card', { ...debt, act: (phone) => phone.tap('Use another card') });
  await desk('attention', {
    as: operator,
    path: '/attention',
    act: (page) => page.text('Dana Whitlock').click(),
  });
  await desk('ledger', { as: operator, path: '/ledger', fetches: true });

  stack.sandbox.next('authorise', 'processing');
  await app('debt-unknown', {
    ...debt,
    once: true,
    act: (phone) => phone.tap('Retry').then(() => phone.see('Check again')),
  });
};
export default catalogue;
