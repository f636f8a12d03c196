import * as cast from '@tendnest/dev/cast';
import { jobRoutes, notificationRoutes, sessionRoutes } from '@tendnest/shared';
import { launchApp, see, stack, tap } from '../support/app';
import { parties } from '../support/parties';

let client;
let caregiver;

beforeAll(async () => {
  const pair = await parties(stack);
  ({ client, caregiver } = pair);
  const operator = await cast.newOperator(stack);
  await cast.verifyCaregiver(operator, caregiver);
  const session = await pair.finish();
  await cast.reviewSession(client, session, { text: 'Juniper adored her.' });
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
  await cast.requestQuickCare(client);
  await stack.travelTo(pair.inHours(1));
});

/** Opens the newest notification of each subject that the member has, and comes back. */
async function openEach(member, landings) {
  const { items } = await member.call(notificationRoutes.list);
  const types = items.flatMap(({ subject }) => subject?.type ?? []);
  expect(new Set(types)).toEqual(new Set(Object.keys(landings)));
  await launchApp(member, { screen: 'Notifications' });
  for (const [type, words] of Object.entries(landings)) {
    const { title, body } = items.find(({ subject }) => subject?.type === type);
    await tap(new RegExp(`${title}. ${body}`.replace(/\W/g, '.')));
    await see(words);
    await tap('Back');
  }
}

test("each of a caregiver's notifications opens its subject", () =>
  openEach(caregiver, {
    quick_care: 'No longer needed',
    job: 'Your note',
    applications: 'My applications',
    dispute: 'Change your answer',
    earnings: 'Get paid to your bank',
    my_reviews: 'Juniper adored her.',
    session: 'Attendance',
    my_profile: 'What families see',
  }));

test("each of a client's notifications opens its subject", () =>
  openEach(client, {
    quick_care: 'Ask again',
    job: 'I know the way by now.',
    dispute: 'Your report',
    receipt: 'Held on card',
    review_request: 'Edit your review',
    session: 'Attendance',
  }));
