import { addEmergencyContact } from '@tendnest/dev/cast';
import { any, at, CLIENT, only } from '../row';

export default async function rows({ owners: { client }, withheld }) {
  const body = { name: 'Hesper Thorne', relationship: 'Aunt', phone: '207-555-0117' };
  const contact = await addEmergencyContact(client, body);
  withheld.ofHousehold.unshift(body.name, body.phone);
  const other = { name: 'Ruth', relationship: '', phone: '207-555-0142' };
  return {
    'POST /family/emergency-contacts': any(CLIENT, { body: other }),
    'PUT /family/emergency-contacts/:id': only(CLIENT, at(contact, other)),
    'DELETE /family/emergency-contacts/:id': only(CLIENT, at(contact)),
  };
}
