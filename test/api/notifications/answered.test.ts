import * as cast from '@tendnest/dev/cast';
import {
  bookingRoutes,
  calendarFeedRoutes,
  caregiverRoutes,
  DAY_MS,
  disputeOperatorRoutes,
  inboxUpdateEvent,
  meRoutes,
  MINUTE_MS,
  paymentRoutes,
} from '@tendnest/shared';
import { afterEach, expect, onTestFinished, test } from 'vitest';
import { about, noticesOf } from '../../support/bookings';
import { parties } from '../../support/parties';
import { stackForFile } from '../../support/stack';

const stack = await stackForFile();
const operator = await cast.newOperator(stack);
const { client, caregiver, inHours, book, finish } = await parties(stack);
afterEach(() => stack.sandbox.calm());

const unread = async (member, kind) => (await noticesOf(member, kind)).filter(({ read }) => !read);

async function expectAnsweredBy(answer, member, kind) {
  await stack.settle();
  const [asking, ...others] = await unread(member, kind);
  expect(asking).toMatchObject({ kind });
  const socket = await cast.openSocket(member);
  onTestFinished(() => socket.close());
  await answer();
  await stack.settle();
  expect(await unread(member, kind)).toEqual(others);
  await expect.poll(() => socket.heard(inboxUpdateEvent)).not.toEqual([]);
}

test('requests to settle up, to review and to answer a dispute are read once that is done', async () => {
  const session = await finish();
  await cast.askForExtra(caregiver, session, { kind: 'expense', amount: '8.00', note: 'Bus' });
  await expectAnsweredBy(() => cast.settleUp(client, session), client, 'extra_requested');
  await expectAnsweredBy(() => cast.reviewSession(client, session), client, 'review_requested');
  const dispute = await cast.openDispute(client, session);
  await expectAnsweredBy(() => cast.answerDispute(caregiver, session), caregiver, 'dispute_opened');
  const decision = { outcome: 'caregiver', note: 'The care was given.' };
  await operator.call(disputeOperatorRoutes.decide, about(dispute, decision));
  expect(await unread(caregiver, 'extra_approved')).toHaveLength(1);
  expect(await unread(client, 'dispute_answered')).toHaveLength(1);
});

test('so are an invitation, a proposal, a call to check in and a quick care alert', async () => {
  const job = await cast.postJob(client, { start: inHours(200) });
  await cast.invite(client, job, caregiver);
  await expectAnsweredBy(() => cast.applyTo(caregiver, job), caregiver, 'job_invitation');

  const session = await book();
  const proposal = await cast.proposeChange(client, session, { durationMin: 120 });
  const accept = () => cast.acceptProposal(caregiver, proposal);
  await expectAnsweredBy(accept, caregiver, 'change_proposed');

  await stack.travelTo(session.start);
  await stack.advance(40 * MINUTE_MS);
  await expectAnsweredBy(() => cast.checkIn(caregiver, session), caregiver, 'session_missed');

  await stack.advance(DAY_MS);
  const request = await cast.requestQuickCare(client);
  const take = () => cast.acceptQuickCare(caregiver, request);
  await expectAnsweredBy(take, caregiver, 'quick_care_alert');
});

test('so are requests for another card and another bank account', async () => {
  const owing = await parties(stack, 'captureFails');
  await cast.setUpPayouts(owing.caregiver);
  const session = await owing.finish();
  const pay = async () => {
    await cast.addCard(owing.client);
    await owing.client.call(paymentRoutes.retry, about(session));
  };
  await expectAnsweredBy(pay, owing.client, 'payment_failed');

  stack.sandbox.next('payout', 'notPermitted');
  await stack.advance(2 * DAY_MS);
  const changeBank = () => cast.setUpPayouts(owing.caregiver, 'alsoWorks');
  await expectAnsweredBy(changeBank, owing.caregiver, 'payout_failed');
});

test('so is a rejection once its item is changed or removed, while good news stays unread', async () => {
  const [edited, removed] = [
    await cast.addExperience(caregiver),
    await cast.addCertification(caregiver),
  ];
  for (const claim of [edited, removed]) await cast.rejectClaim(operator, claim);
  const remove = () => caregiver.call(caregiverRoutes.removeClaim, { params: removed });
  await expectAnsweredBy(remove, caregiver, 'claim_rejected');
  const edit = () =>
    caregiver.call(caregiverRoutes.editClaim, about(edited, { ...edited, title: 'Nanny' }));
  await expectAnsweredBy(edit, caregiver, 'claim_rejected');

  for (const title of ['Au pair', 'Camp leader']) {
    await cast.verifyClaim(operator, await cast.addExperience(caregiver, { title }));
  }
  expect(await unread(caregiver, 'claim_verified')).toHaveLength(2);
});

test('so is the advice to turn the calendar feed on again', async () => {
  const turnOn = () => client.call(calendarFeedRoutes.turnOn);
  await turnOn();
  const body = { currentPassword: client.password, password: 'another long password 7' };
  await client.call(meRoutes.changePassword, { body });
  await expectAnsweredBy(turnOn, client, 'calendar_feed_revoked');
});

test('a reminder of two requests stays unread until both are answered', async () => {
  const pair = await parties(stack);
  const session = await pair.finish();
  const ask = (note) =>
    cast.askForExtra(pair.caregiver, session, { kind: 'expense', amount: '8.00', note });
  const [bus, lunch] = [await ask('Bus'), await ask('Lunch')];
  await stack.advance(2 * DAY_MS);
  expect(await unread(pair.client, 'extra_requested')).toHaveLength(2);
  await cast.declineExtra(pair.client, bus);
  await expectAnsweredBy(
    () => cast.declineExtra(pair.client, lunch),
    pair.client,
    'extra_reminder'
  );
});

test("an invitation stays unread until another caregiver's booking is paid for", async () => {
  const pair = await parties(stack);
  const invited = await cast.newFreeCaregiver(stack);
  const job = await cast.postJob(pair.client, { start: inHours(200) });
  await cast.invite(pair.client, job, invited);
  const application = await cast.applyTo(pair.caregiver, job);
  const booking = await pair.client.call(bookingRoutes.accept, about(application));
  expect(await unread(pair.client, 'job_application')).toEqual([]);
  const pay = () => pair.client.call(bookingRoutes.authorise, about(booking));
  await expectAnsweredBy(pay, invited, 'job_invitation');
});

test('news of a weekly booking stays unread when its first session is cancelled', async () => {
  const pair = await parties(stack);
  await cast.cancelSession(pair.client, await pair.book(200, { recurrence: { weekdays: [2] } }));
  expect(await unread(pair.caregiver, 'booking_confirmed')).toHaveLength(1);
});
