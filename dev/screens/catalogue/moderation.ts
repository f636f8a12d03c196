import { caregiverRoutes, HOUR_MS, shifted } from '@tendnest/shared';
import {
  attendedSession,
  bookSession,
  newCaregiver,
  newClient,
  newOperator,
  removeReported,
  report,
  reviewSession,
  setUsualWeek,
} from '../../cast';
import type { Catalogue } from '../scene';

const catalogue: Catalogue = async ({ stack, app, desk }) => {
  const [client, caregiver, operator] = await Promise.all([
    newClient(stack),
    newCaregiver(stack),
    newOperator(stack),
  ]);
  await setUsualWeek(caregiver);
  await desk('reports-empty', { as: operator, path: '/reports', fetches: true });

  const missed = await bookSession(client, caregiver, {
    start: shifted(stack.clock.now(), HOUR_MS),
  });
  await stack.travelTo(missed.end);
  const text = 'Never again. She lives at 9 Elm Street if you want to tell her yourself.';
  const review = await reviewSession(client, await attendedSession(stack, client, caregiver), {
    stars: 1,
    text,
  });
  const ofReview = await report(caregiver, 'review', review.id, {
    reason: 'private',
    details: 'This gives my home address.',
  });

  await app('menu', {
    as: client,
    screen: 'CaregiverProfile',
    params: { caregiverId: caregiver.id },
    act: (phone) => phone.tap('Report or block'),
  });
  const form = {
    as: client,
    screen: 'Report',
    params: { kind: 'profile', subjectId: caregiver.id, personId: caregiver.id },
  };
  await app('report', { ...form, act: (phone) => phone.tap('Puts someone at risk') });
  await app('report-sent', {
    ...form,
    async act(phone) {
      await phone.tap('Puts someone at risk');
      await phone.tap('Send report');
      await phone.see('Report sent');
    },
  });

  const opened = { as: operator, path: `/reports?id=${ofReview.id}` };
  await desk('reported-review', opened);
  await desk('remove', { ...opened, act: (window) => window.tap('Remove') });
  for (const photo of (await caregiver.call(caregiverRoutes.mine)).photos) {
    const { id } = await report(client, 'photo', photo.id, { reason: 'dishonest' });
    await desk('reported-photo', { as: operator, path: `/reports?id=${id}` });
  }
  await removeReported(operator, ofReview, 'private');
  await desk('reports-closed', { as: operator, path: `${opened.path}&view=closed` });
  const member = { as: operator, path: `/members?id=${caregiver.id}` };
  await desk('member', { ...member, fetches: true });
  await desk('suspend', { ...member, act: (window) => window.tap('Suspend') });
};

export default catalogue;
