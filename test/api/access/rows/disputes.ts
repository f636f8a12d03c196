import { at, CAREGIVER, CLIENT, EITHER, only, operators } from '../row';

export default function rows({ things }) {
  const { past } = things;
  const reason = { reason: 'A reason that is long enough.' };
  return {
    'GET /sessions/:id/dispute': only(EITHER, at(past)),
    'POST /sessions/:id/dispute': only(
      CLIENT,
      at(past, { reason: 'other', account: reason.reason })
    ),
    'PUT /sessions/:id/dispute/answer': only(CAREGIVER, at(past, { account: reason.reason })),
    'GET /operator/disputes': operators(),
    'GET /operator/disputes/:id': operators(at(things.dispute)),
    'POST /operator/disputes/:id/decision': operators(
      at(things.dispute, { outcome: 'split', returned: '999.00', note: reason.reason })
    ),
  };
}
