import { sessionRoutes } from '@tendnest/shared';
import {
  applyTo,
  askForExtra,
  bookSession,
  checkIn,
  completeSession,
  newAd,
  newCaregiver,
  newClient,
  newOperator,
  postJob,
  proposeChange,
  setUsualWeek,
} from '../../cast';
import { nth } from '../../dice';
import type { Catalogue } from '../scene';

const catalogue: Catalogue = async ({ stack, app }) => {
  const client = await newClient(stack);
  const home = { as: client, screen: 'Home' } as const;
  await app('empty', { ...home, fetches: true });

  const caregiver = await newCaregiver(stack, { displayName: 'Maya Okafor' });
  await setUsualWeek(caregiver);
  await app('best-matches', home);
  const session = await bookSession(client, caregiver, { start: '2027-03-02T18:00' });
  await app('booked', home);
  const recurrence = { weekdays: [1, 2, 3, 4, 5] };
  const job = await postJob(client, {
    start: '2027-03-08T15:00',
    careType: 'nanny',
    title: 'After-school nanny',
    recurrence,
  });
  await applyTo(caregiver, job);
  await newAd(await newOperator(stack));
  await app('filled', home);
  await completeSession(stack, caregiver, session);
  await app('review-prompt', {
    ...home,
    act: (phone) =>
      phone.control('Skip this review').evaluate((top) => top.scrollIntoView({ block: 'center' })),
  });

  await askForExtra(caregiver, session, { kind: 'expense', amount: '12.00', note: 'Zoo' });
  await app('expense-waits', home);

  const family = await newClient(stack);
  const live = await bookSession(family, caregiver, { start: '2027-03-03T08:00', recurrence });
  const { items } = await family.call(sessionRoutes.list, { query: { bookingId: live.bookingId } });
  stack.sandbox.turnCardsInto(family.id, 'insufficientFunds');
  await stack.travelTo(live.start);
  await checkIn(caregiver, live);
  await proposeChange(caregiver, nth(items, 4), { scope: 'rest', rate: '24.00' });
  await app('needs-attention', { ...home, as: family });
  await proposeChange(family, nth(items, 2), { durationMin: 120 });
  await app('change-waits', { as: caregiver, screen: 'JobsFeed' });
};
export default catalogue;
