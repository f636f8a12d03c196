import {
  answerDispute,
  blockPerson,
  cancelSession,
  checkIn,
  checkOut,
  completeSession,
  deleteAccount,
  newClient,
  newOperator,
  openDispute,
  readSession,
} from '@tendnest/dev/cast';
import {
  DAY_MS,
  disputeOperatorRoutes,
  disputeRoutes,
  HOUR_MS,
  operatorRoutes,
  sessionRoutes,
} from '@tendnest/shared';
import { expect, test } from 'vitest';
import { stackForFile } from '../../support/stack';
import { about, booked, minutesAfter, noticesOf, providerBooks } from '../../support/bookings';

const stack = await stackForFile();
const operator = await newOperator(stack);

const decide = (dispute, outcome, returned?) =>
  operator.call(
    disputeOperatorRoutes.decide,
    about(dispute, { outcome, returned, note: 'We weighed both accounts.' })
  );
const fileOf = (dispute) => operator.call(disputeOperatorRoutes.read, about(dispute));
const queued = async (state) =>
  (await operator.call(disputeOperatorRoutes.queue, { query: { state } })).items.map(
    ({ id }) => id
  );

async function disputedInProgress() {
  const scene = await booked(stack, { hours: 1 });
  await stack.travelTo(scene.session.start);
  await checkIn(scene.caregiver, scene.session);
  return { ...scene, dispute: await openDispute(scene.client, scene.session) };
}

async function completed() {
  const scene = await booked(stack, { hours: 1 });
  await completeSession(stack, scene.caregiver, scene.session);
  return scene;
}

test.each([
  ['caregiver', undefined, ['succeeded', 6000]],
  ['client', undefined, ['cancelled', 6000]],
  ['split', '25.00', ['partially_captured', 3500]],
])(
  'dispute before capture: capture waits for the operator, who decides "%s"',
  async (outcome, returned, books) => {
    const { client, caregiver, session, dispute } = await disputedInProgress();
    await checkOut(caregiver, session);
    await expect(client.call(sessionRoutes.capture, about(session))).rejects.toMatchObject({
      code: 'disputed',
    });
    expect(await providerBooks(stack, client)).toEqual([['requires_capture', 6000]]);
    await decide(dispute, outcome, returned);
    expect(await providerBooks(stack, client)).toEqual([books]);
  }
);

test("dispute before capture: near the hold's lapse it is captured and the earnings freeze", async () => {
  const { client, session, dispute } = await disputedInProgress();
  await stack.travelTo(minutesAfter(session.end, 121));
  expect(await readSession(client, session)).toMatchObject({
    status: 'completed',
    paymentStatus: 'authorised',
  });
  await stack.advance(5 * DAY_MS);
  expect((await fileOf(dispute)).session.money).toMatchObject({ status: 'captured', frozen: true });
});

test('a decision during the session is not undone by its check-out', async () => {
  const { client, caregiver, session, dispute } = await disputedInProgress();
  await decide(dispute, 'split', '10.00');
  await checkOut(caregiver, session);
  expect(await providerBooks(stack, client)).toEqual([['partially_captured', 5000]]);
});

test('dispute after capture: the earnings freeze until the operator decides', async () => {
  const { client, caregiver, session } = await completed();
  await blockPerson(client, caregiver.id);
  const [dispute, repeat] = await Promise.all([
    openDispute(client, session),
    openDispute(client, session),
  ]);
  expect(repeat.id).toBe(dispute.id);
  expect(await noticesOf(caregiver, 'dispute_opened')).toHaveLength(1);
  await answerDispute(caregiver, session, 'I left when they came home.');
  expect(await queued('open')).toContain(dispute.id);
  expect(await fileOf(dispute)).toMatchObject({
    clientAccount: dispute.clientAccount,
    caregiverAccount: 'I left when they came home.',
    atStake: '60.00',
    session: { checkIn: { distanceM: 20 }, checkOut: { at: session.end }, money: { frozen: true } },
  });

  await expect(decide(dispute, 'split', '60.00')).rejects.toMatchObject({
    fields: { returned: expect.stringContaining('$60.00') },
  });
  const decisions = await Promise.allSettled([
    decide(dispute, 'split', '25.00'),
    decide(dispute, 'split', '25.00'),
  ]);
  expect(decisions.map(({ reason }) => reason?.code ?? 'decided').sort()).toEqual([
    'already_decided',
    'decided',
  ]);
  expect(await providerBooks(stack, client)).toEqual([['succeeded', 3500]]);
  expect((await fileOf(dispute)).session.money).toMatchObject({
    frozen: false,
    caregiverAmount: '31.50',
  });
  expect(await queued('decided')).toContain(dispute.id);
  expect(await noticesOf(caregiver, 'dispute_decided')).toMatchObject([
    { body: expect.stringContaining('$31.50') },
  ]);
  expect((await operator.call(operatorRoutes.auditLog)).items[0]).toMatchObject({
    subjectId: dispute.id,
  });
  await expect(answerDispute(caregiver, session)).rejects.toMatchObject({
    code: 'already_decided',
  });
  await expect(openDispute(client, session, { account: 'Again' })).rejects.toMatchObject({
    code: 'already_disputed',
  });
});

test('a dispute can be opened until the payout falls due', async () => {
  const { client, caregiver, session } = await completed();
  await stack.advance(47 * HOUR_MS);
  const disputeStatus = (member) => member.call(disputeRoutes.read, about(session));
  expect(await disputeStatus(client)).toEqual({
    dispute: null,
    canOpen: true,
    openUntil: minutesAfter(session.end, 48 * 60).toISOString(),
    extrasOnly: false,
  });
  expect((await disputeStatus(caregiver)).canOpen).toBe(false);
  await expect(disputeStatus(await newClient(stack))).rejects.toMatchObject({ status: 404 });
  await stack.advance(HOUR_MS);
  await expect(openDispute(client, session)).rejects.toMatchObject({ code: 'too_late_to_dispute' });
});

test("only a charge can be disputed, and a late cancellation's is one", async () => {
  const { client, session } = await booked(stack, { hours: 2 });
  await expect(openDispute(client, session)).rejects.toMatchObject({ code: 'nothing_to_dispute' });
  await cancelSession(client, session);
  await stack.settle();
  await decide(await openDispute(client, session), 'client');
  expect(await providerBooks(stack, client)).toEqual([['partially_captured', 0]]);
});

test("a deleted member's account of a dispute stays only until it is decided", async () => {
  const { client, session } = await completed();
  const dispute = await openDispute(client, session);
  await deleteAccount(client);
  await stack.advance(3 * DAY_MS);
  expect((await fileOf(dispute)).clientAccount).toBe(dispute.clientAccount);
  await decide(dispute, 'client');
  await stack.advance(3 * DAY_MS);
  expect((await fileOf(dispute)).clientAccount).toBe('');
});
