import { any, at, MEMBER, only, open } from '../row';

export default function alertRows({ things }) {
  const unsubscribeLink = { params: { token: 'unknown', kind: 'requests' } };
  return {
    'GET /notifications/:id': only(MEMBER, at(things.notification)),
    'POST /notifications/seen': any(MEMBER, { body: { ids: [things.notification.id] } }),
    'GET /me/alerts': any(MEMBER),
    'PUT /me/alerts': any(MEMBER, { body: { channel: 'sms', kind: 'reminders', wanted: false } }),
    'GET /open/:id': open(at(things.notification)),
    'GET /unsubscribe/:token/:kind': open(unsubscribeLink),
    'POST /unsubscribe/:token/:kind': open(unsubscribeLink),
  };
}
