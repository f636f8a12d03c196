import { writeToSupport } from '@tendnest/dev/cast';
import { any, at, EITHER, open, operators } from '../row';

export default async function rows({ owners: { client } }) {
  const request = await writeToSupport(client);
  return {
    'POST /me/support-requests': any(EITHER, { body: { text: 'Where is my receipt?' } }),
    'GET /me/support-requests': any(EITHER),
    'GET /operator/support-requests': operators(),
    'POST /operator/support-requests/:id/close': operators(at(request, { answer: 'Yes.' })),
    'GET /operator/members/:id/support-requests': operators(at(client)),
    'POST /operator/members/:id/letters': operators(at(client, { text: 'Is all well?' })),
    'GET /support': open(),
    'POST /support': open({ body: {} }),
    'GET /privacy': open(),
    'GET /terms': open(),
    'GET /delete-account': open(),
    'POST /delete-account': open({ body: {} }),
  };
}
