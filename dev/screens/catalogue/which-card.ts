import { bookingRoutes, HOUR_MS, paymentRoutes, sessionRoutes, shifted } from '@tendnest/shared';
import {
  acceptApplicant,
  addCard,
  answerChallenge,
  newCaregiver,
  newClient,
  setUsualWeek,
} from '../../cast';
import type { Catalogue } from '../scene';

const catalogue: Catalogue = async ({ stack, app }) => {
  const [as, caregiver] = await Promise.all([newClient(stack), newCaregiver(stack)]);
  await setUsualWeek(caregiver);
  const inHours = (hours: number): Date => shifted(stack.clock.now(), hours * HOUR_MS);
  const checkout = ({ id }: { id: string }) =>
    ({ as, screen: 'ConfirmPay', params: { bookingId: id } }) as const;

  const { id: cardId } = await addCard(as, 'insufficientFunds');
  await addCard(as, 'challenges');
  const farOff = await acceptApplicant(as, caregiver, { start: inHours(14 * 24 + 6) });
  await app('two-weeks-off', {
    ...checkout(farOff),
    act: async (phone) => {
      await phone.tap(/Visa ending 9995/);
      await phone.text('we try your default card').scrollIntoViewIfNeeded();
    },
  });
  await as.call(bookingRoutes.authorise, { params: { id: farOff.id }, body: { cardId } });
  await app('failing-card', { as, screen: 'Cards' });
  const declined = { sessionId: farOff.sessions[0]?.id };
  await app('declined-from-history', { as, screen: 'Receipt', params: declined });

  const daily = await acceptApplicant(as, caregiver, {
    start: inHours(20),
    recurrence: { weekdays: [0, 1, 2, 3, 4, 5, 6] },
  });
  const params = { id: daily.id };
  const approveNext = async (): Promise<void> => {
    const { challengeUrl } = await as.call(bookingRoutes.authorise, { params });
    await answerChallenge(challengeUrl ?? '', 'approve');
    await stack.settle();
  };
  await approveNext();
  await app('one-of-two-approved', checkout(daily));
  await approveNext();

  const { items } = await as.call(sessionRoutes.list, { query: { bookingId: daily.id } });
  const fourth = { sessionId: items[3]?.id };
  const session = { as, screen: 'SessionDetail', params: fourth } as const;
  await app('session-card', {
    ...session,
    act: (phone) => phone.text('follows your default').scrollIntoViewIfNeeded(),
  });
  await app('change-card', { ...session, act: (phone) => phone.tap('Change card') });

  stack.sandbox.turnCardsInto(as.id, 'declines');
  await stack.advance(45 * HOUR_MS);
  await app('booking-at-stake', { as, screen: 'Receipt', params: fourth });

  stack.sandbox.turnCardsInto(as.id, 'challenges');
  await as.call(paymentRoutes.retry, { params: { id: fourth.sessionId ?? '' }, body: {} });
  await app('session-needs-approval', session);
};

export default catalogue;
