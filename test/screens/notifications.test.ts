import * as cast from '@tendnest/dev/cast';
import {
  jobRoutes,
  memberOperatorRoutes,
  notificationRoutes,
  reportRoutes,
  sessionRoutes,
} from '@tendnest/shared';
import { launchApp, see, stack, tap } from '../support/app';
import { LANDINGS } from '../support/notification-landings';
import { parties } from '../support/parties';

let client;
let caregiver;

beforeAll(async () => {
  const pair = await parties(stack);
  ({ client, caregiver } = pair);
  const operator = await cast.newOperator(stack);
  const because = { reason: 'We looked at it twice.' };
  for (const member of [client, caregiver]) {
    await cast.answerSupport(operator, await cast.writeToSupport(member));
    await cast.suspendMember(operator, member);
    await operator.call(memberOperatorRoutes.reinstate, { params: member, body: because });
  }
  await cast.verifyCaregiver(operator, caregiver);
  const session = await pair.finish();
  const review = await cast.reviewSession(client, session, { text: 'Juniper adored her.' });
  await operator.call(sessionRoutes.refund, {
    params: session,
    body: { amount: '5.00', reason: 'Goodwill' },
  });
  await stack.settle();
  await cast.openDispute(client, session);
  await cast.answerDispute(caregiver, session);
  const closed = await cast.postJob(client, { start: pair.inHours(50) });
  await cast.applyTo(caregiver, closed);
  await client.call(jobRoutes.close, { params: closed });
  const job = await cast.postJob(client, { start: pair.inHours(70) });
  await cast.invite(client, job, caregiver);
  await cast.applyTo(caregiver, job, 'I know the way by now.');

  const remove = async (...complaint) => {
    const filed = await cast.report(...complaint);
    await cast.removeReported(operator, filed);
    return filed;
  };
  await cast.sendMessage(client, caregiver, 'See you at six.');
  await remove(caregiver, 'message', (await cast.sendMessage(client, caregiver, 'Rude.')).id);
  await cast.replyToReview(caregiver, review, 'Rude too.');
  await remove(client, 'reply', review.id);
  await remove(caregiver, 'job', closed.id);
  const ofReview = await remove(caregiver, 'review', review.id);
  await operator.call(reportRoutes.restore, { params: ofReview, body: because });
  const ofProfile = await cast.report(client, 'profile', caregiver.id);
  await operator.call(reportRoutes.dismiss, { params: ofProfile, body: because });

  await cast.requestQuickCare(client);
  await cast.requestBooking(client, caregiver, { start: pair.inHours(0.5), durationMin: 30 });
  await stack.travelTo(pair.inHours(1));
});

/** Opens the newest notification of each subject that the member has, and comes back. */
async function openEach(member, landings) {
  const { items } = await member.call(notificationRoutes.list, { query: { limit: 100 } });
  const types = items.map(({ subject }) => subject?.type);
  expect(new Set(types)).toEqual(new Set(Object.keys(landings)));
  // Only the newest of each stays, so that all fit on the inbox's first screen.
  const older = items.filter((_, place) => types.indexOf(types[place]) < place).map(({ id }) => id);
  await stack.database.manager.query(
    'DELETE FROM notifications WHERE user_id = $1 AND id = ANY($2)',
    [member.id, older]
  );
  await launchApp(member, { screen: 'Notifications' });
  for (const [type, words] of Object.entries(landings)) {
    const { title, body } = items.find(({ subject }) => subject?.type === type);
    await tap(new RegExp(`${title}. ${body}`.replace(/\W/g, '.')));
    await see(words);
    await tap('Back');
  }
}

test('a decision on a report names what it is about', async () => {
  const wordsTo = async (member) => {
    const { items } = await member.call(notificationRoutes.list, { query: { limit: 100 } });
    return items.flatMap(({ title, body }) => [title, body]);
  };
  expect(await wordsTo(client)).toEqual(
    expect.arrayContaining([
      'We removed your review of Maya',
      'Your review of Maya is back',
      'We removed your message to Maya',
      'We removed your job for Wed, Mar 3',
      "We removed Maya's reply.",
      "We looked at Maya's profile and closed the report.",
    ])
  );
  expect(await wordsTo(caregiver)).toEqual(
    expect.arrayContaining(['We removed your reply to Dana', "We removed Dana's job."])
  );
});

test("each of a caregiver's notifications opens its subject", () =>
  openEach(caregiver, LANDINGS.caregiver));

test("each of a client's notifications opens its subject", () => openEach(client, LANDINGS.client));
