import { CLIENT_ADDRESS } from '@tendnest/dev/cast';
import { any, at, CAREGIVER, only, open, operators } from '../row';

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
  const referenceLink = { params: { token: 'tnf_unknown' }, body: { confirms: 'yes' } };
  return {
    'GET /me/caregiver': any(CAREGIVER),
    'PATCH /me/caregiver': any(CAREGIVER, { body: { home: CLIENT_ADDRESS } }),
    'POST /me/caregiver/claims': any(CAREGIVER, { body: experience }),
    'PUT /me/caregiver/claims/:id': only(CAREGIVER, at(claim, experience)),
    'DELETE /me/caregiver/claims/:id': only(CAREGIVER, at(claim)),
    'POST /me/caregiver/claims/:id/reference-link': only(CAREGIVER, at(claim)),
    'GET /reference/:token': open({ params: referenceLink.params }),
    'POST /reference/:token': open(referenceLink),
    'GET /operator/verifications': operators(),
    'GET /operator/badges': operators(),
    'POST /operator/verifications/:id/amend': operators(at(claim, { version: 9, tags: ['twins'] })),
    'POST /operator/verifications/:id/request-scan': operators(
      at(claim, { version: 9, ...reason })
    ),
    'POST /operator/verifications/:id/take-back': operators(at(claim, { version: 9, ...reason })),
    'POST /operator/verifications/:id/verify': operators(
      at(claim, { version: 9, checkedBy: 'referee' })
    ),
    'POST /operator/verifications/:id/reject': operators(at(claim, { version: 9, ...reason })),
  };
}
