import { any, at, CAREGIVER, CLIENT, EITHER } from '../row';

export default function rows({ owners: { caregiver }, hence }) {
  const care = { careType: 'babysitter', start: hence(6e8), durationMin: 120, rate: '20.00' };
  return {
    'GET /caregivers': any(CLIENT, { query: { start: care.start, durationMin: 60 } }),
    'GET /caregivers/near-misses': any(CLIENT),
    'GET /caregivers/:id': any(EITHER, at(caregiver)),
    'GET /caregivers/:id/match': any(CLIENT, at(caregiver)),
    'GET /caregivers/:id/overview': any(EITHER, at(caregiver)),
    'GET /going-rates': any(CAREGIVER),
    'GET /caregivers/:id/week': any(EITHER, at(caregiver)),
    'GET /favourites': any(CLIENT),
    'GET /favourites/ids': any(CLIENT),
    'PUT /favourites/:id': any(CLIENT, at(caregiver, { favourite: true })),
  };
}
