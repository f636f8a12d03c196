import { any, at, CAREGIVER, only } from '../row';

export default function rows({ things, hence }) {
  return {
    'GET /me/availability': any(CAREGIVER),
    'PUT /me/availability/week': any(CAREGIVER, {
      body: { slots: [{ weekday: 1, startMin: 0, endMin: 1440 }] },
    }),
    'POST /me/availability/time-off': any(CAREGIVER, {
      body: { start: hence(2e9), end: hence(3e9) },
    }),
    'DELETE /me/availability/time-off/:id': only(CAREGIVER, at(things.timeOff)),
  };
}
