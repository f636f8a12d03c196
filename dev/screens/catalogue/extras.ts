import {
  calendarFeedRoutes,
  DAY_MS,
  HOUR_MS,
  shifted,
  statementRoutes,
  type SessionDetail,
} from '@tendnest/shared';
import type { Phone } from '../../browser';
import * as cast from '../../cast';
import type { AppScene, Catalogue } from '../scene';

const showing = ({ id }: SessionDetail, words: string): AppScene => ({
  screen: 'SessionDetail',
  params: { sessionId: id },
  act: (phone: Phone) =>
    phone.text(words).evaluate((text) => text.scrollIntoView({ block: 'center' })),
});

const catalogue: Catalogue = async ({ stack, app, desk }) => {
  const [client, caregiver] = [await cast.newClient(stack), await cast.newFreeCaregiver(stack)];
  const book = (): Promise<SessionDetail> =>
    cast.bookSession(client, caregiver, {
      start: shifted(stack.clock.now(), HOUR_MS),
      rate: '22.00',
      durationMin: 480,
    });
  await cast.setUpPayouts(caregiver);
  await app('no-statements', { as: client, screen: 'Statements' });

  const missed = await book();
  await stack.travelTo(missed.end);
  await app('no-check-in', { as: caregiver, ...showing(missed, 'If you were there') });
  const claim = await cast.askForExtra(caregiver, missed, { kind: 'care' });
  await app('confirm-care', { as: client, ...showing(missed, 'only if you confirm') });
  await cast.approveExtra(client, claim);
  await stack.advance(28 * DAY_MS);

  const live = await book();
  await stack.travelTo(live.start);
  await cast.checkIn(caregiver, live);
  await app('running-late', { as: client, ...showing(live, 'Running late?') });
  const offer = await cast.askForExtra(client, live, { kind: 'time', minutes: 30 });
  await app('asked-to-stay', { as: caregiver, ...showing(live, 'Stay 30 min more') });
  await cast.askForExtra(caregiver, live, { kind: 'expense', amount: '6.00', note: 'Bus fares' });
  await cast.approveExtra(caregiver, offer);
  await app('expense-during-care', { as: client, ...showing(live, 'Bus fares') });
  await stack.advance(4 * DAY_MS);

  const session = await book();
  const detail = { screen: 'SessionDetail', params: { sessionId: session.id } };
  await cast.stayLate(stack, caregiver, session, 40);
  await app('before-rating', { as: client, ...showing(session, 'Add the 40 min') });
  await app('ask-for-time', {
    ...detail,
    as: caregiver,
    act: (phone) => phone.tap('Ask for 40 min more'),
  });
  await app('expense', { ...detail, as: caregiver, act: (phone) => phone.tap('Add an expense') });
  const { id: photoId } = await cast.upload(caregiver, 'expense_photo', cast.samplePhoto());
  await cast.askForExtra(caregiver, session, {
    kind: 'expense',
    amount: '18.50',
    note: 'Zoo tickets',
    photoId,
  });
  await cast.reviewSession(client, session);
  await app('settle-up', { as: client, ...showing(session, 'Add time') });

  await cast.settleUp(client, session, { minutes: 40, tip: '10.00' });
  await app('settled', { as: client, ...showing(session, 'Zoo tickets') });
  await app('receipt', { ...detail, as: client, screen: 'Receipt' });
  await app('earnings', { as: caregiver, screen: 'Earnings' });
  await app('statements', { as: caregiver, screen: 'Statements', fetches: true });
  const { pageUrl } = await caregiver.call(statementRoutes.link, { body: { year: 2027 } });
  await app('statement-page', {
    act: (phone) => phone.settle().then(() => phone.page.goto(pageUrl)),
  });
  await app('calendar-off', { as: client, screen: 'CalendarFeed' });
  await client.call(calendarFeedRoutes.turnOn);
  await app('calendar-on', { as: client, screen: 'CalendarFeed', fetches: true });
  const operator = await cast.newOperator(stack);
  await desk('session', {
    as: operator,
    path: `/bookings?id=${session.bookingId}`,
    act: (page) => page.text('Zoo tickets').scrollIntoViewIfNeeded(),
  });

  await stack.travelTo('2028-01-04T14:00Z');
  await cast.completeSession(stack, caregiver, await book());
  await app('earnings-in-january', { as: caregiver, screen: 'Earnings' });
  await app('earlier-statement', {
    as: client,
    screen: 'Statements',
    act: (phone) => phone.tap('2027'),
  });

  const tipped = await book();
  await cast.completeSession(stack, caregiver, tipped);
  stack.sandbox.turnCardsInto(client.id, 'challenges');
  await cast.settleUp(client, tipped, { tip: '5.00' });
  await app('tip-awaits-approval', { as: client, screen: 'PaymentHistory' });
  await stack.advance(DAY_MS);
  await app('tip-unpaid', { as: caregiver, ...showing(tipped, 'Partly unpaid') });
  await cast.settleUp(client, tipped, { minutes: 30 });
  await app('tip-and-time-unpaid', {
    as: client,
    screen: 'Receipt',
    params: { sessionId: tipped.id },
  });
  await app('tip-card-waits', {
    as: client,
    screen: 'Receipt',
    params: { sessionId: tipped.id },
    act: (phone) => phone.tap('Use another card'),
  });
  await app('tip-owed-elsewhere', { ...detail, as: client, screen: 'Receipt' });
  await stack.advance(2 * DAY_MS);
  await app('tip-disputed', { as: client, screen: 'Dispute', params: { sessionId: tipped.id } });
  await app('tip-behind-the-care', {
    as: caregiver,
    screen: 'Earnings',
    act: (phone) => phone.text('was sent to your bank').scrollIntoViewIfNeeded(),
  });
  const { id } = await cast.openDispute(client, tipped);
  await desk('tip-at-stake', {
    as: operator,
    path: `/disputes?id=${id}`,
    act: (page) => page.see('of extras is at stake'),
  });
};
export default catalogue;
