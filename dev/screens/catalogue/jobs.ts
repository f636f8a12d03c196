import { jobRoutes } from '@tendnest/shared';
import type { Phone } from '../../browser';
import {
  acceptApplicant,
  applyTo,
  bookSession,
  invite,
  newCaregiver,
  newClient,
  newOperator,
  postJob,
  setUsualWeek,
  verifyCaregiver,
} from '../../cast';
import type { Catalogue } from '../scene';

async function chooseStart(phone: Phone): Promise<void> {
  await phone.tap('First session starts');
  await phone.pick('2027-03-08T15:00');
  await phone.tap('Done');
  await phone.see('60 sessions');
}

const catalogue: Catalogue = async ({ stack, app }) => {
  const client = await newClient(stack);
  const maya = await newCaregiver(stack, { displayName: 'Maya Okafor' });
  const ines = await newCaregiver(stack, { displayName: 'Inês Carvalho' });
  const tom = await newCaregiver(stack, { displayName: 'Tom Brennan' });
  await Promise.all([
    setUsualWeek(maya),
    setUsualWeek(ines),
    verifyCaregiver(await newOperator(stack), maya),
  ]);

  const inviting = {
    as: client,
    screen: 'CaregiverProfile',
    params: { caregiverId: maya.id },
    act: (phone: Phone) => phone.tap(/^Invite/),
  } as const;
  const posting = { as: client, screen: 'PostJob' } as const;
  await app('post', { ...posting, params: { inviteCaregiverId: maya.id }, fetches: true });
  await app('post-errors', { ...posting, act: (phone) => phone.tap('Post job') });
  await app('mine-empty', { as: client, screen: 'MyJobs', fetches: true });
  await app('applications-empty', { as: maya, screen: 'MyApplications', fetches: true });

  const job = await postJob(client, {
    start: '2027-03-08T15:00',
    careType: 'nanny',
    title: 'After-school nanny',
    description: 'Collect our four-year-old from nursery, then the park, play and an early supper.',
    rate: '23.50',
    recurrence: { weekdays: [1, 2, 3, 4, 5] },
  });
  await app('invite', inviting);
  const again = { ...posting, params: { likeJobId: job.id } };
  await app('post-when', { ...again, act: chooseStart });
  await app('post-preview', {
    ...again,
    act: async (phone) => {
      await chooseStart(phone);
      await phone.text('There is no booking fee').scrollIntoViewIfNeeded();
    },
  });

  const detail = (jobId: string) =>
    ({ as: client, screen: 'JobDetail', params: { jobId } }) as const;
  const offer = { screen: 'JobOffer', params: { jobId: job.id } } as const;
  await app('detail-empty', { ...detail(job.id), fetches: true });
  await app('offer', { ...offer, as: maya, fetches: true });
  await app('offer-apply', { ...offer, as: maya, act: (phone) => phone.tap('Apply') });
  await app('offer-no-week', { ...offer, as: tom });

  await applyTo(
    maya,
    job,
    'I live ten minutes away and did the nursery run for twins for three years.'
  );
  await invite(client, job, ines, 'We loved your video. Would this suit you?');
  await app('offer-invited', { ...offer, as: ines });
  await app('offer-applied', { ...offer, as: maya });
  await app('detail', detail(job.id));
  await app('profile-applied', {
    ...inviting,
    act: (phone) => phone.text('wants your job').scrollIntoViewIfNeeded(),
  });
  await app('profile-invited', {
    ...inviting,
    params: { caregiverId: ines.id },
    act: (phone) => phone.text('no answer yet').scrollIntoViewIfNeeded(),
  });
  await app('detail-cost', { ...detail(job.id), act: (phone) => phone.tap('Details and cost') });

  const session = await bookSession(client, maya, { start: '2027-03-06T18:30' });
  await app('detail-booked', detail(session.jobId));
  await app('offer-booked', { as: maya, screen: 'JobOffer', params: { jobId: session.jobId } });
  const unpaid = await acceptApplicant(client, maya, {
    start: '2027-03-13T20:00',
    durationMin: 660,
    title: 'Overnight sitter',
  });
  await app('detail-unpaid', detail(unpaid.jobId));
  await app('mine', { as: client, screen: 'MyJobs' });
  await app('applications', { as: maya, screen: 'MyApplications' });
  await client.call(jobRoutes.close, { params: { id: job.id } });
  await app('detail-closed', detail(job.id));
};
export default catalogue;
