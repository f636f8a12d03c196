import { CLIENT_ADDRESS } from '@tendnest/dev/cast';
import { any, at, CAREGIVER, only, operators } from '../row';

export default function rows({ things }) {
  const { claim } = things;
  const reason = { reason: 'A reason that is long enough.' };
  const experience = {
    kind: 'experience',
    title: 'Nanny',
    careType: 'nanny',
    startMonth: '2020-01',
    endMonth: null,
    referee: { name: 'Ann', contact: 'ann@example.com' },
  };
  return {
    'GET /me/caregiver': any(CAREGIVER),
    'PATCH /me/caregiver': any(CAREGIVER, { body: { home: CLIENT_ADDRESS } }),
    'POST /me/caregiver/claims': any(CAREGIVER, { body: experience }),
    'PUT /me/caregiver/claims/:id': only(CAREGIVER, at(claim, experience)),
    'DELETE /me/caregiver/claims/:id': only(CAREGIVER, at(claim)),
    'GET /operator/verifications': operators(),
    'POST /operator/verifications/:id/verify': operators(
      at(claim, { version: 9, checkedBy: 'referee' })
    ),
    'POST /operator/verifications/:id/reject': operators(at(claim, { version: 9, ...reason })),
  };
}
