import { randomUUID } from 'node:crypto';
import { any, at, EITHER, MEMBER, only } from '../row';

export default function rows({ owners: { client, caregiver }, things }) {
  const withClient = { params: { personId: client.id } };
  return {
    'GET /notifications': any(MEMBER),
    'GET /notifications/unread': any(MEMBER),
    'POST /notifications/read': any(MEMBER),
    'POST /notifications/:id/read': only(MEMBER, at(things.notification)),
    'GET /chats': any(EITHER),
    'GET /chats/unread': any(EITHER),
    'GET /chats/:personId': any(EITHER, withClient),
    'GET /chats/:personId/messages': any(EITHER, withClient),
    'message:send': only(EITHER, {
      body: { localId: randomUUID(), recipientId: caregiver.id, text: 'Hi' },
    }),
    'message:read': any(EITHER, { body: { senderId: caregiver.id, upTo: 1 } }),
  };
}
