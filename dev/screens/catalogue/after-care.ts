import { DAY_MS, HOUR_MS, shifted } from '@tendnest/shared';
import * as cast from '../../cast';
import { sceneFor } from '../../demo/pictures';
import type { Catalogue } from '../scene';

const catalogue: Catalogue = async ({ stack, app, desk }) => {
  const [client, caregiver] = [await cast.newClient(stack), await cast.newFreeCaregiver(stack)];
  await cast.confirmEmail(stack, client);
  const others = await Promise.all([1, 2, 3].map(() => cast.newFreeCaregiver(stack)));
  for (const other of [...others, ...others.slice(2)]) {
    const visit = await cast.attendedSession(stack, client, other);
    await cast.answerAboutFamily(other, visit, true, ['home_on_time', 'respectful']);
  }
  await cast.enquire(client, caregiver);
  await app('enquiry', { as: caregiver, screen: 'Chat', params: { personId: client.id } });
  const job = await cast.postJob(client, { start: shifted(stack.clock.now(), 3 * DAY_MS) });
  await app('family-record', { as: caregiver, screen: 'JobOffer', params: { jobId: job.id } });

  await cast.noteCareDetails(client, {
    allergies: 'Severe nut allergy. EpiPen in the red bag by the door.',
    medicines: 'One puff of her inhaler at 7.',
    notes: 'Bed at 7:30, with the hall light on.',
  });
  await cast.addEmergencyContact(client);
  await app('emergency-contact', {
    as: client,
    screen: 'FamilyProfile',
    act: (phone) => phone.tap(/^Ruth/),
  });
  const session = await cast.bookSession(client, caregiver, {
    start: shifted(stack.clock.now(), HOUR_MS),
  });
  const params = { sessionId: session.id };
  await app('care-sheet', { as: caregiver, screen: 'SessionDetail', params });

  await cast.completeSession(stack, caregiver, session);
  await app('question', {
    as: caregiver,
    screen: 'SessionDetail',
    params,
    act: (phone) => phone.tap('Yes'),
  });
  await app('felt-unsafe', {
    as: caregiver,
    screen: 'JobsFeed',
    act: (phone) => phone.tap('I felt unsafe'),
  });
  await app('report-form', { as: caregiver, screen: 'WriteVisitReport', params, fetches: true });
  await cast.sendVisitReport(caregiver, session, {
    chips: ['ate_well', 'medicines_missed', 'cheerful'],
    note: 'We flew the kite until dusk. She would not take her inhaler.',
    photos: [await sceneFor(0), await sceneFor(1)],
  });
  const review = { as: client, screen: 'WriteReview', params: { ...params, stars: 3 } };
  await app('review-with-report', review);
  await app('review-warning', {
    ...review,
    async act(phone) {
      await phone.fill(/Your review/, 'Juniper liked her. Ask me on 207-555-0161.');
      await phone.see('Best leave out');
      await phone.text('A word to our team').scrollIntoViewIfNeeded();
    },
  });

  const operator = await cast.newOperator(stack);
  const unsafe = await cast.report(caregiver, 'session', session.id, {
    reason: 'unsafe',
    details: 'A lodger whom nobody had mentioned kept coming in.',
  });
  await desk('session-report', { as: operator, path: `/reports?id=${unsafe.id}` });
};

export default catalogue;
