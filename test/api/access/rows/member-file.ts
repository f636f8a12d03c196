import { keepNote } from '@tendnest/dev/cast';
import { at, operators } from '../row';

export default async function rows({ owners: { client }, operator }) {
  const note = await keepNote(operator, client, 'Prefers mail.');
  return {
    'GET /operator/members/:id/profile': operators(at(client)),
    'GET /operator/members/:id/notes': operators(at(client)),
    'POST /operator/members/:id/notes': operators(at(client, { text: 'Rang about a receipt.' })),
    'DELETE /operator/member-notes/:id': operators(at(note)),
  };
}
