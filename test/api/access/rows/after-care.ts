import { sendVisitReport } from '@tendnest/dev/cast';
import { any, at, CAREGIVER, EITHER, only, operators } from '../row';

export default async function rows({ owners: { client, caregiver }, things: { past } }) {
  await sendVisitReport(caregiver, past);
  return {
    'GET /sessions/:id/visit-report': only(EITHER, at(past)),
    'POST /sessions/:id/visit-report': only(CAREGIVER, at(past, { chips: ['calm'] })),
    'GET /operator/sessions/:id/visit-report': operators(at(past)),
    'GET /families/:id/record': any(EITHER, at(client)),
    'GET /me/family-questions': any(CAREGIVER),
    'PUT /sessions/:id/family-question': only(CAREGIVER, at(past, { wouldReturn: true })),
    'DELETE /sessions/:id/family-question': only(CAREGIVER, at(past)),
  };
}
