import {
  acceptQuickCare,
  addCard,
  addPhone,
  answerChallenge,
  applyTo,
  blockPerson,
  cancelSession,
  CLIENT_ADDRESS,
  completeSession,
  deleteAccount,
  newClient,
  newFreeCaregiver,
  newOperator,
  readSession,
  renameMember,
  requestQuickCare,
  suspendMember,
  verifyCaregiver,
} from '@tendnest/dev/cast';
import {
  applicationRoutes,
  availabilityRoutes,
  feedRoute,
  jobRoutes,
  MINUTE_MS,
  quickCareRoutes,
  shifted,
} from '@tendnest/shared';
import { expect, test } from 'vitest';
import { about, noticesOf } from '../../support/bookings';
import { stackForFile } from '../../support/stack';

const stack = await stackForFile();
const operator = await newOperator(stack);

const inMinutes = (minutes) => shifted(stack.clock.now(), minutes * MINUTE_MS).toISOString();
const statusOf = (client, request) => client.call(quickCareRoutes.status, about(request));
const offerTo = (caregiver, request) => caregiver.call(quickCareRoutes.offer, about(request));
const idsIn = async (member, route) => (await member.call(route)).items.map(({ id }) => id);

async function holdsOf(client) {
  await stack.settle();
  return stack.sandbox.paymentsOf(client.id).map(({ status }) => status);
}

let villages = 0;

/** A client with a card, out of reach of every other test's caregivers. */
async function village(card = 'works') {
  villages += 1;
  const address = { ...CLIENT_ADDRESS, lat: 33 + villages / 2, lng: -81 };
  const client = await newClient(stack, { profile: { address } });
  if (card) await addCard(client, card);
  const neighbour = (details) => newFreeCaregiver(stack, { home: address, ...details });
  return { client, neighbour };
}

function takeTimeOff(caregiver, fromMinutes, toMinutes) {
  const body = { start: inMinutes(fromMinutes), end: inMinutes(toMinutes), reason: 'Dentist' };
  return caregiver.call(availabilityRoutes.addTimeOff, { body });
}

test('care wanted now starts at the arrival, keeps its length and is paid from the one hold', async () => {
  const { client, neighbour } = await village();
  const caregiver = await neighbour();
  const phone = await addPhone(stack, caregiver);
  const request = await requestQuickCare(client);
  expect(request).toMatchObject({ status: 'open', alertedCount: 1, expiresAt: inMinutes(30) });
  expect(await holdsOf(client)).toEqual(['requires_capture']);
  expect(JSON.stringify(stack.inbox.messagesTo(phone))).toContain(
    'As soon as possible, for 2 h. You take home $45.00'
  );
  expect(await idsIn(caregiver, quickCareRoutes.alerts)).toEqual([request.id]);
  expect(JSON.stringify(await offerTo(caregiver, request))).not.toMatch(
    /Alder|Juniper|peanuts|"lat"/
  );

  await expect(
    caregiver.call(quickCareRoutes.accept, { ...about(request), body: {} })
  ).rejects.toThrow('Say when you can arrive');
  await expect(acceptQuickCare(caregiver, request, 61)).rejects.toThrow('within 60 minutes');
  const won = await acceptQuickCare(caregiver, request, 45);
  expect(await acceptQuickCare(caregiver, request, 45)).toEqual(won);
  const session = await readSession(caregiver, { id: won.sessionId });
  expect(session).toMatchObject({ start: inMinutes(45), end: inMinutes(165) });
  expect(JSON.stringify(session)).toContain('Alder');
  expect(await statusOf(client, request)).toMatchObject({
    sessionId: won.sessionId,
    hire: { caregiver: { id: caregiver.id } },
  });
  expect(await idsIn(caregiver, quickCareRoutes.alerts)).toEqual([]);

  await completeSession(stack, caregiver, session);
  expect(stack.sandbox.paymentsOf(client.id)).toMatchObject([
    { status: 'succeeded', captured: 5000 },
  ]);
});

test('the family hears of the acceptance by SMS, and alerts that have not left stay unsent', async () => {
  const { client, neighbour } = await village();
  const [quick, slow] = [await neighbour(), await neighbour()];
  const phones = [await addPhone(stack, client), await addPhone(stack, slow)];
  stack.inbox.down = true;
  await acceptQuickCare(quick, await requestQuickCare(client));
  await stack.settle();
  stack.inbox.down = false;
  await stack.advance(MINUTE_MS);
  expect(phones.map((phone) => stack.inbox.messagesTo(phone).slice(1))).toMatchObject([
    [{ text: expect.stringContaining('Maya Okafor is booked') }],
    [],
  ]);
});

test('suspending the family releases the hold, and a change of name ends a verified chance', async () => {
  const { client, neighbour } = await village();
  const caregiver = await neighbour();
  await verifyCaregiver(operator, caregiver);
  const request = await requestQuickCare(client, { verifiedOnly: true });
  await renameMember(caregiver, 'Somebody Else');
  await expect(acceptQuickCare(caregiver, request)).rejects.toMatchObject({ status: 404 });
  await suspendMember(operator, client);
  expect(await holdsOf(client)).toEqual(['cancelled']);
});

test('fifty caregivers accepting at once give one booking and one hold', async () => {
  const { client, neighbour } = await village();
  const caregivers = await Promise.all(Array.from({ length: 50 }, () => neighbour()));
  const request = await requestQuickCare(client);
  expect(request.alertedCount).toBe(50);

  const answers = await Promise.allSettled(
    caregivers.map((each) => acceptQuickCare(each, request))
  );
  expect(answers.filter(({ value }) => value)).toHaveLength(1);
  expect(answers.filter(({ reason }) => reason?.code === 'already_taken')).toHaveLength(49);
  const query = (table) =>
    stack.database.manager.query(`SELECT id FROM ${table} WHERE client_id = $1`, [client.id]);
  expect(await query('bookings')).toHaveLength(1);
  expect(await query('sessions')).toHaveLength(1);
  expect(await holdsOf(client)).toEqual(['requires_capture']);
  const loser = caregivers[answers.findIndex(({ reason }) => reason)];
  expect(await offerTo(loser, request)).toMatchObject({ chance: 'taken', sessionId: null });
});

test('one caregiver accepting two requests for the same time gets one, and the other stays open', async () => {
  const { client, neighbour } = await village();
  const caregiver = await neighbour();
  const requests = [await requestQuickCare(client), await requestQuickCare(client)];
  await Promise.allSettled(requests.map((request) => acceptQuickCare(caregiver, request)));
  const after = await Promise.all(requests.map((request) => statusOf(client, request)));
  expect(after.map(({ status }) => status).sort()).toEqual(['filled', 'open']);
});

test('only those who are free, in reach and not blocked are counted, alerted or booked', async () => {
  const { client, neighbour } = await village();
  const [free, freeLater, ...others] = await Promise.all([
    neighbour({ hourlyRate: '18.00' }),
    neighbour({ hourlyRate: '24.00' }),
    neighbour({ hourlyRate: '24.00' }),
    neighbour({ hourlyRate: '40.00' }),
    neighbour({ careTypes: ['pet'] }),
    neighbour({ home: { ...client.address, lng: -81.1 }, radiusKm: 5 }),
  ]);
  const [away, blocked] = others;
  await Promise.all([
    takeTimeOff(freeLater, 0, 40),
    takeTimeOff(away, 100, 110),
    blockPerson(client, blocked.id),
  ]);
  const body = { careType: 'babysitter', position: client.address, durationMin: 120 };
  expect(await client.call(quickCareRoutes.outlook, { body })).toEqual({
    free: 2,
    freeVerified: 0,
    medianRate: '24.00',
  });

  const request = await requestQuickCare(client);
  expect(await noticesOf(free, 'quick_care_alert')).toHaveLength(1);
  for (const caregiver of others) {
    expect(await noticesOf(caregiver, 'quick_care_alert')).toEqual([]);
    await expect(acceptQuickCare(caregiver, request)).rejects.toMatchObject({
      code: caregiver === blocked ? 'not_found' : 'not_free',
    });
  }
  expect(await offerTo(freeLater, request)).toMatchObject({ chance: 'open', arrivals: [45, 60] });
  await expect(acceptQuickCare(freeLater, request, 30)).rejects.toMatchObject({ code: 'not_free' });
  await acceptQuickCare(freeLater, request, 40);
});

test('"verified caregivers only" starts on, and alert, feed and acceptance obey it', async () => {
  const { client, neighbour } = await village();
  const [verified, unverified] = await Promise.all([neighbour(), neighbour()]);
  await verifyCaregiver(operator, verified);
  const request = await requestQuickCare(client, { verifiedOnly: undefined });
  expect(request).toMatchObject({ verifiedOnly: true, alertedCount: 1 });

  expect(await idsIn(unverified, feedRoute)).toEqual([]);
  expect(await idsIn(unverified, quickCareRoutes.alerts)).toEqual([]);
  for (const attempt of [
    offerTo,
    acceptQuickCare,
    applyTo,
    (who, job) => who.call(applicationRoutes.offer, about(job)),
  ]) {
    await expect(attempt(unverified, request)).rejects.toMatchObject({ status: 404 });
  }
  expect(await idsIn(verified, feedRoute)).toEqual([request.id]);
  await acceptQuickCare(verified, request);
});

test('a start within 24 hours is kept, and one that has passed means now', async () => {
  const { client, neighbour } = await village();
  const caregiver = await neighbour();
  const startOf = async (request) =>
    (
      await readSession(caregiver, {
        id: (await acceptQuickCare(caregiver, request, 15)).sessionId,
      })
    ).start;
  await expect(requestQuickCare(client, { start: inMinutes(1441) })).rejects.toThrow(
    'within 24 hours'
  );
  expect(await startOf(await requestQuickCare(client, { start: inMinutes(1440) }))).toBe(
    inMinutes(1440)
  );

  const soon = await requestQuickCare(client, { start: inMinutes(10) });
  await stack.advance(20 * MINUTE_MS);
  expect(await startOf(soon)).toBe(inMinutes(15));
});

test('nobody is alerted until the hold is in place, and the 30 minutes start then', async () => {
  const { client, neighbour } = await village(null);
  const caregiver = await neighbour();
  await expect(requestQuickCare(client)).rejects.toMatchObject({ code: 'no_card' });
  expect(await idsIn(client, jobRoutes.mine)).toEqual([]);

  await addCard(client, 'declines');
  const request = await requestQuickCare(client);
  expect(request).toMatchObject({ status: 'awaiting_hold', payment: { status: 'failed' } });
  await addCard(client, 'challenges');
  const { payment } = await client.call(quickCareRoutes.retryHold, { ...about(request), body: {} });
  expect(await noticesOf(caregiver, 'quick_care_alert')).toEqual([]);
  expect(await idsIn(caregiver, feedRoute)).toEqual([]);
  await expect(acceptQuickCare(caregiver, request)).rejects.toMatchObject({ code: 'job_not_open' });

  await stack.advance(5 * MINUTE_MS);
  await answerChallenge(payment.challengeUrl, 'approve');
  expect(await client.call(quickCareRoutes.checkHold, about(request))).toMatchObject({
    status: 'open',
    alertedCount: 1,
    expiresAt: inMinutes(30),
  });
});

test('a double tap makes one request and one hold, and cancelling releases it', async () => {
  const { client, neighbour } = await village();
  const caregiver = await neighbour();
  const tap = () => requestQuickCare(client, { requestKey: 'the-same-tap' });
  const [request, repeat] = await Promise.all([tap(), tap()]);
  expect(repeat.id).toBe(request.id);
  await client.call(jobRoutes.close, about(request));
  expect(await holdsOf(client)).toEqual(['cancelled']);
  expect(await offerTo(caregiver, request)).toMatchObject({ chance: 'over' });
  await expect(acceptQuickCare(caregiver, request)).rejects.toMatchObject({ code: 'job_not_open' });
});

test('a request ends with its hold released when the caregiver cancels or the client leaves', async () => {
  const { client, neighbour } = await village();
  const caregiver = await neighbour();
  const request = await requestQuickCare(client);
  const { sessionId } = await acceptQuickCare(caregiver, request);
  await cancelSession(caregiver, { id: sessionId }, 'session');
  expect(await statusOf(client, request)).toMatchObject({ status: 'closed', hire: null });

  await requestQuickCare(client);
  await deleteAccount(client);
  expect(await holdsOf(client)).toEqual(['cancelled', 'cancelled']);
  expect(await idsIn(caregiver, quickCareRoutes.alerts)).toEqual([]);
});

test('after 30 minutes it expires, voids the hold and notifies once, even across a restart', async () => {
  const { client, neighbour } = await village();
  const caregiver = await neighbour();
  const request = await requestQuickCare(client);
  await stack.advance(30 * MINUTE_MS - 1);
  expect(await statusOf(client, request)).toMatchObject({ status: 'open' });

  await stack.restart(() => stack.clock.set(new Date(request.expiresAt)));
  await expect(acceptQuickCare(caregiver, request)).rejects.toMatchObject({ code: 'job_not_open' });
  await stack.advance(60 * MINUTE_MS);
  expect(await statusOf(client, request)).toMatchObject({ status: 'expired' });
  expect(await holdsOf(client)).toEqual(['cancelled']);
  expect(await noticesOf(client, 'quick_care_expired')).toHaveLength(1);
});
