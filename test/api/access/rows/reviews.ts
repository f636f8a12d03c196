import { any, at, CAREGIVER, CLIENT, EITHER, only, operators } from '../row';

export default function rows({ owners: { caregiver }, things }) {
  const { past } = things;
  const reason = { reason: 'A reason that is long enough.' };
  return {
    'GET /caregivers/:id/reputation': any(EITHER, at(caregiver)),
    'GET /caregivers/:id/reviews': any(EITHER, at(caregiver)),
    'GET /sessions/:id/review': only(CLIENT, at(past)),
    'POST /sessions/:id/review': only(CLIENT, at(past, { stars: 1 })),
    'PUT /sessions/:id/review': only(CLIENT, at(past, { stars: 1 })),
    'DELETE /sessions/:id/review-prompt': only(CLIENT, at(past)),
    'GET /me/reviews': any(CLIENT),
    'GET /me/review-prompt': any(CLIENT),
    'POST /me/review-check': any(CLIENT, { body: { text: 'Lovely' } }),
    'POST /reviews/:id/reply-check': only(CAREGIVER, at(things.review, { text: 'Thank you' })),
    'POST /reviews/:id/reply': only(CAREGIVER, at(things.review, { text: 'Thank you' })),
    'GET /operator/members/:id/incidents': operators(at(caregiver)),
    'POST /operator/incidents/:id/excuse': operators(at(things.missed, reason)),
  };
}
