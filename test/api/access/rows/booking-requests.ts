import { jobBody, requestBooking } from '@tendnest/dev/cast';
import { bookingRequestRoutes, DAY_MS } from '@tendnest/shared';
import { any, at, CAREGIVER, CLIENT, EITHER, only } from '../row';

export default async function rows({ owners: { client, caregiver }, hence }) {
  const askFor = (days) => requestBooking(client, caregiver, { start: hence(days * DAY_MS) });
  const [request, countered] = [await askFor(120), await askFor(121)];
  const anotherRate = { rate: '26.00', note: '' };
  await caregiver.call(bookingRequestRoutes.counter, at(countered, anotherRate));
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
    'POST /booking-requests/:id/reserve': only(CLIENT, at(countered)),
    'POST /booking-requests/:id/accept': only(CAREGIVER, at(await askFor(122))),
    'POST /booking-requests/:id/decline': only(CAREGIVER, at(await askFor(123), { note: '' })),
    'POST /booking-requests/:id/counter': only(CAREGIVER, at(await askFor(124), anotherRate)),
  };
}
