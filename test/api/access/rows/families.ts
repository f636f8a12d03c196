import { CLIENT_ADDRESS } from '@tendnest/dev/cast';
import { any, at, CLIENT, MEMBER, only } from '../row';

export default function rows({ owners: { client } }) {
  const dependant = { name: 'Ada', kind: 'child', ageYears: 2, notes: '' };
  const place = { lat: 43.66, lng: -70.25 };
  return {
    'GET /places': any(MEMBER, { query: { q: 'Portland', ...place } }),
    'POST /places/locate': any(MEMBER, { body: place }),
    'GET /family': any(CLIENT),
    'PUT /family': any(CLIENT, {
      body: {
        careTypes: ['pet'],
        address: CLIENT_ADDRESS,
        languages: [],
        wantsNonSmoker: false,
        wantsCar: false,
        budgetPerHour: null,
      },
    }),
    'POST /family/dependants': any(CLIENT, { body: dependant }),
    'PUT /family/dependants/:id': only(CLIENT, at(client.dependants[0], dependant)),
    'DELETE /family/dependants/:id': only(CLIENT, at(client.dependants[0])),
  };
}
