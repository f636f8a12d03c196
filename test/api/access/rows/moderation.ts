import { randomUUID } from 'node:crypto';
import { at, EITHER, only, operators } from '../row';

export default function rows({ owners: { caregiver }, things }) {
  const { report } = things;
  const reason = { reason: 'A reason that is long enough.' };
  return {
    'POST /reports': only(EITHER, {
      body: { kind: 'message', subjectId: things.message.id, reason: 'spam' },
    }),
    'GET /operator/members': operators(),
    'GET /operator/members/:id': operators(at(caregiver)),
    'POST /operator/members/:id/suspend': operators(at({ id: randomUUID() }, reason)),
    'POST /operator/members/:id/reinstate': operators(at(caregiver, reason)),
    'POST /operator/members/:id/confirm-email': operators(at(caregiver, reason)),
    'GET /operator/reports': operators(),
    'GET /operator/reports/:id': operators(at(report)),
    'POST /operator/reports/:id/dismiss': operators(at(report, reason)),
    'POST /operator/reports/:id/remove': operators(at(report, { ...reason, rule: 'spam' })),
    'POST /operator/reports/:id/restore': operators(at(report, reason)),
  };
}
