import { jobBody, requestBooking } from '@tendnest/dev/cast';
import { DAY_MS } from '@tendnest/shared';
import { any, at, CAREGIVER, CLIENT, EITHER, only } from '../row';

export default async function rows({ owners: { client, caregiver }, hence }) {
  const request = await requestBooking(client, caregiver, { start: hence(20 * DAY_MS) });
  const body = { ...jobBody(client, { start: hence(400 * DAY_MS) }), caregiverId: caregiver.id };
  const { start, durationMin, rate, caregiverId } = body;
  return {
    'GET /family/caregivers': any(CLIENT),
    'GET /family/caregivers/:id': any(CLIENT, at(caregiver)),
    'GET /caregivers/:id/free-days': any(CLIENT, {
      ...at(caregiver),
      query: { startMin: 600, durationMin },
    }),
    'POST /booking-requests/quote': any(CLIENT, {
      body: { start, durationMin, rate, caregiverId, timeZone: 'America/New_York' },
    }),
    'POST /booking-requests': only(CLIENT, { body }),
    'GET /booking-requests': any(EITHER),
    'GET /booking-requests/:id': only(EITHER, at(request)),
    'POST /booking-requests/:id/hold': only(CLIENT, at(request, {})),
    'POST /booking-requests/:id/hold/check': only(CLIENT, at(request)),
    'POST /booking-requests/:id/withdraw': only(CLIENT, at(request)),
    'POST /booking-requests/:id/reserve': only(CLIENT, at(request)),
    'POST /booking-requests/:id/accept': only(CAREGIVER, at(request)),
    'POST /booking-requests/:id/decline': only(CAREGIVER, at(request, { note: '' })),
    'POST /booking-requests/:id/counter': only(CAREGIVER, at(request, { rate: '26.00', note: '' })),
  };
}
