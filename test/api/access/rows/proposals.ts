import { proposeChange } from '@tendnest/dev/cast';
import { DAY_MS } from '@tendnest/shared';
import { any, at, CLIENT, EITHER, only } from '../row';

export default async function rows({ owners, things, hence }) {
  const change = { scope: 'session', durationMin: 120 };
  const proposal = await proposeChange(owners.client, things.coming, change);
  const range = { from: hence(20 * DAY_MS), to: hence(21 * DAY_MS) };
  return {
    'POST /sessions/:id/proposals/quote': only(EITHER, at(things.coming, change)),
    'POST /sessions/:id/proposals': only(EITHER, at(things.coming, change)),
    'GET /proposals/:id': only(EITHER, at(proposal)),
    'POST /proposals/:id/accept': only(EITHER, at(proposal)),
    'POST /proposals/:id/recheck': only(EITHER, at(proposal)),
    'POST /proposals/:id/decline': only(EITHER, at(proposal)),
    'GET /me/bookings-elsewhere': any(CLIENT),
    'GET /me/range-cancellation': any(EITHER, { query: range }),
    'POST /me/range-cancellation': any(EITHER, { body: range }),
  };
}
