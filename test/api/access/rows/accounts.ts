import { randomUUID } from 'node:crypto';
import { any, at, CLIENT, EITHER, MEMBER, open, operators } from '../row';

export default function rows({ owners: { caregiver }, hence }) {
  const login = { email: 'someone@example.com', password: 'a long enough password' };
  const phone = { phone: '+12075550142', code: '000000' };
  const care = { careType: 'babysitter', start: hence(6e8), durationMin: 120, rate: '20.00' };
  const recurrence = { weekdays: [0, 1, 2, 3, 4, 5, 6], until: '2027-03-12' };
  const mailLink = { params: { token: 'unknown' } };
  return {
    'POST /auth/sign-up': open({ body: { ...login, displayName: 'Sam' } }),
    'POST /auth/sign-in': open({ body: login }),
    'POST /auth/phone/code': open({ body: phone }),
    'POST /auth/phone/sign-in': open({ body: phone }),
    'POST /auth/password-reset/code': open({ body: login }),
    'POST /auth/password-reset': open({ body: { ...login, code: '000000' } }),
    'POST /auth/password-reset/proof': open({ body: { ...login, code: '000000' } }),
    'POST /auth/email-claims': open({ body: { ...login, code: '000000' } }),
    'GET /operator/email-claims': operators(),
    'POST /operator/email-claims/:id/decision': operators(
      at(caregiver, { free: true, reason: 'A typo' })
    ),
    'POST /auth/refresh': open({ body: { refreshToken: 'unknown' } }),
    'GET /email-confirmation/:token': open(mailLink),
    'POST /email-confirmation/:token': open(mailLink),
    'POST /auth/sign-out': any(MEMBER),
    'GET /me': any(MEMBER),
    'PATCH /me': any(MEMBER, { body: { alertsBySms: true } }),
    'PUT /me/role': any(MEMBER),
    'PUT /me/password': any(MEMBER, { body: login }),
    'PUT /me/email': any(MEMBER, { body: login }),
    'POST /me/email/confirmation': any(MEMBER),
    'POST /me/email/code': any(MEMBER),
    'PUT /me/email/confirmation': any(MEMBER, { body: { code: '000000' } }),
    'DELETE /me/email/change': any(MEMBER),
    'POST /me/phone/removal': any(MEMBER, { body: { currentPassword: 'a guess' } }),
    'POST /me/phone/code': any(MEMBER, { body: phone }),
    'PUT /me/phone': any(MEMBER, { body: phone }),
    'GET /me/deletion': any(MEMBER),
    'POST /me/deletion': any(MEMBER),
    'GET /me/blocks': any(EITHER),
    'GET /me/blocks/:id': any(EITHER, at(caregiver)),
    'PUT /me/blocks/:id': any(EITHER, at({ id: randomUUID() })),
    'DELETE /me/blocks/:id': any(EITHER, at(caregiver)),
    'GET /me/cancellation-cost': any(EITHER),
    'POST /quotes': any(MEMBER, { body: { ...care, recurrence, timeZone: 'Europe/Berlin' } }),
    'GET /debt': any(CLIENT),
  };
}
