import { jobBody } from '@tendnest/dev/cast';
import { any, at, CAREGIVER, CLIENT, only } from '../row';

export default function rows({ owners: { client, caregiver }, things, hence }) {
  const { job, application } = things;
  const care = { careType: 'babysitter', start: hence(6e8), durationMin: 120, rate: '20.00' };
  const recurrence = { weekdays: [0, 1, 2, 3, 4, 5, 6], until: '2027-03-12' };
  const posting = {
    ...care,
    description: 'Help',
    address: client.address,
    dependantIds: [client.dependants[0].id],
  };
  return {
    'GET /caregivers/:id/jobs': any(CLIENT, at(caregiver)),
    'POST /jobs': only(CLIENT, {
      body: { ...posting, recurrence, kind: 'recurring', title: 'Sitter' },
    }),
    'GET /jobs': any(CLIENT),
    'GET /jobs/:id': only(CLIENT, at(job)),
    'PUT /jobs/:id': only(CLIENT, at(job, jobBody(client, { start: job.start, title: 'Sitter' }))),
    'GET /jobs/:id/applications': only(CLIENT, at(job)),
    'POST /jobs/:id/invitations': only(CLIENT, at(job, { caregiverId: caregiver.id, note: '' })),
    'POST /jobs/:id/close': only(CLIENT, at(job)),
    'GET /feed': any(CAREGIVER),
    'GET /jobs/:id/offer': any(CAREGIVER, at(things.filledJob)),
    'POST /jobs/:id/applications': any(CAREGIVER, at(things.filledJob, { note: '' })),
    'GET /applications': any(CAREGIVER),
    'POST /applications/:id/accept': only(CLIENT, at(application)),
    'POST /applications/:id/decline': only(CLIENT, at(application)),
    'POST /applications/:id/withdraw': only(CAREGIVER, at(application)),
  };
}
