import {
  acceptApplicant,
  addCard,
  answerChallenge,
  cancelSession,
  completeSession,
  newOperator,
} from '@tendnest/dev/cast';
import { bookingRoutes, cardRoutes, HOUR_MS, paymentRoutes, SECOND_MS } from '@tendnest/shared';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { about, minutesAfter } from '../../support/bookings';
import { kindsOf, parties } from '../../support/parties';
import { stackForFile } from '../../support/stack';

const stack = await stackForFile();
const { sandbox } = stack;
const operator = await newOperator(stack);
afterEach(() => {
  vi.useRealTimers();
  sandbox.calm();
});

describe('a bank that insists on approval', () => {
  test('gets a page for the real amount at Confirm & Pay, whose hold is captured at check-out', async () => {
    const { client, caregiver, inHours, atProvider, receipt } = await parties(stack, 'challenges');
    const booking = await acceptApplicant(client, caregiver, { start: inHours(1) });
    const { challengeUrl } = await client.call(bookingRoutes.authorise, about(booking));
    expect(await (await fetch(challengeUrl)).text()).toContain('$60.00');
    await answerChallenge(challengeUrl, 'approve');
    await stack.settle();
    const session = { ...booking.sessions[0], household: { address: client.address } };
    await completeSession(stack, caregiver, session);
    expect(atProvider()).toMatchObject([{ status: 'failed' }, { captured: 6000 }]);
    expect(kindsOf(await receipt(session))).toEqual(['challenged', 'held', 'captured']);
    expect((await client.call(cardRoutes.list)).items).toMatchObject([{ failure: null }]);
  });

  test("a later hold's page is still open hours on, and a refusal there tries no other card", async () => {
    const { client, book, receipt, statuses } = await parties(stack);
    const session = await book(200);
    const [{ id: cardId }] = (await client.call(cardRoutes.list)).items;
    sandbox.turnCardsInto(client.id, 'challenges');
    await addCard(client);
    await client.call(bookingRoutes.changeCard, about({ id: session.bookingId }, { cardId }));
    await stack.travelTo(minutesAfter(session.start, -42 * 60 - 1));
    await answerChallenge((await receipt(session)).outcome.challengeUrl, 'refuse');
    await stack.settle();
    expect(statuses()).toEqual(['cancelled', 'failed', 'failed']);
    await cancelSession(client, session);
  });

  test("a debt's page that ran out is called off, and retrying opens a new one", async () => {
    const { client, caregiver, book, receipt, statuses } = await parties(stack);
    const session = await book();
    sandbox.lapseHolds(client.id);
    sandbox.turnCardsInto(client.id, 'challenges');
    await completeSession(stack, caregiver, session);
    expect(await receipt(session)).toMatchObject({
      owedAmount: '60.00',
      outcome: { status: 'challenge' },
    });
    await stack.advance(6 * HOUR_MS);
    expect((await receipt(session)).outcome).toMatchObject({
      status: 'failed',
      challengeUrl: null,
    });

    const { outcome } = await client.call(paymentRoutes.retry, about(session, {}));
    await answerChallenge(outcome.challengeUrl, 'approve');
    expect((await client.call(paymentRoutes.check, about(session))).status).toBe('captured');
    expect(statuses()).toEqual(['expired', 'failed', 'cancelled', 'failed', 'succeeded']);
  });
});

test('a refused void is raised, and not called a release', async () => {
  const { client, book, receipt, concerns } = await parties(stack);
  const session = await book(30);
  sandbox.next('void', 'decline');
  await cancelSession(client, session);
  await stack.settle();
  expect(kindsOf(await receipt(session))).toEqual(['held', 'release_failed']);
  expect(await concerns(operator)).toMatchObject([{ kind: 'failed_release', amount: '60.00' }]);
});

test('a won chargeback that reopens at a later stage freezes the earnings again', async () => {
  const { finish, atProvider, earnings, concerns } = await parties(stack);
  await finish();
  const [{ id }] = atProvider();
  const after = async (event) => {
    await event;
    await stack.settle();
    return earnings();
  };
  await after(sandbox.openChargeback(id));
  expect(await after(sandbox.closeChargeback(id, 'won'))).toMatchObject({ pending: '54.00' });
  expect(await after(sandbox.openChargeback(id, 'pre_arbitration'))).toMatchObject({
    frozen: '54.00',
  });
  expect(await concerns(operator)).toMatchObject([{ kind: 'chargeback' }]);
  expect(await after(sandbox.closeChargeback(id, 'lost'))).toMatchObject({
    pending: '0.00',
    frozen: '0.00',
  });
});

test('the card page offers no wallet', async () => {
  const { client } = await parties(stack, null);
  const page = await (await fetch((await client.call(cardRoutes.startSetup)).url)).text();
  expect(page).toContain('Save card');
  expect(page).not.toContain('wallet');
});

test('adding a card while the provider hangs is answered before the app gives up', async () => {
  const { client } = await parties(stack, null);
  const stalled = new Promise((resolve) => {
    sandbox.mishaps.chance = () => (resolve(), 'stall');
  });
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldAdvanceTime: true });
  const answer = client.call(cardRoutes.startSetup).catch((refusal) => refusal);
  await stalled;
  vi.advanceTimersByTime(10 * SECOND_MS);
  vi.useRealTimers();
  expect(await answer).toMatchObject({ status: 503, code: 'payments_unreachable' });
});
