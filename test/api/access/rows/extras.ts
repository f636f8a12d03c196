import { askForExtra } from '@tendnest/dev/cast';
import { at, CLIENT, EITHER, only } from '../row';

export default async function rows({ things: { past }, owners: { caregiver } }) {
  const expense = () => askForExtra(caregiver, past, { kind: 'expense', amount: '3', note: 'Bus' });
  return {
    'GET /sessions/:id/extras': only([...EITHER, 'operator'], at(past)),
    'POST /sessions/:id/extras': only(EITHER, at(past, { kind: 'time', minutes: 5 })),
    'POST /sessions/:id/settle-up': only(CLIENT, at(past, { tip: '2.00' })),
    'POST /extras/:id/approve': only(EITHER, at(await expense(), {})),
    'POST /extras/:id/decline': only(EITHER, at(await expense())),
  };
}
