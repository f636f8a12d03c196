import { any, at, CAREGIVER, CLIENT, only } from '../row';

export default function rows({ owners: { client }, things, hence }) {
  const { job, quickCare } = things;
  const place = { lat: 43.66, lng: -70.25 };
  const care = { careType: 'babysitter', start: hence(6e8), durationMin: 120, rate: '20.00' };
  const posting = {
    ...care,
    description: 'Help',
    address: client.address,
    dependantIds: [client.dependants[0].id],
  };
  return {
    'POST /quick-care/outlook': any(CLIENT, {
      body: { ...care, start: hence(1e7), position: place },
    }),
    'POST /quick-care': only(CLIENT, { body: { ...posting, start: hence(1e7) } }),
    'GET /quick-care/:id': only(CLIENT, at(quickCare)),
    'POST /quick-care/:id/hold': only(CLIENT, at(quickCare)),
    'POST /quick-care/:id/hold/check': only(CLIENT, at(quickCare)),
    'GET /quick-care-alerts': any(CAREGIVER),
    'GET /quick-care/:id/offer': any(CAREGIVER, at(quickCare)),
    'POST /quick-care/:id/accept': any(CAREGIVER, at(job)),
  };
}
