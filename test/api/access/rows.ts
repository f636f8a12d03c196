import { randomUUID } from 'node:crypto';
import { CLIENT_ADDRESS } from '@tendnest/dev/cast';

const CLIENT = ['client'];
const CAREGIVER = ['caregiver'];
const EITHER = ['client', 'caregiver'];
const MEMBER = ['newcomer', ...EITHER];

/** Needs no token. */
const open = (request) => ({ request });
/** Anyone in these roles may call it: it concerns themselves, or what all of them may see. */
const any = (roles, request) => ({ roles, request });
/** It names something of the owners', which other members must be told does not exist. */
const only = (roles, request) => ({ roles, request, ownersOnly: true });
const desk = (request) => any(['operator'], request);

const at = ({ id }, body) => ({ params: { id }, body });

/** Who may call each route and socket request, with a well-formed request for it. */
export function accessRows({ owners: { client, caregiver }, things, hence }) {
  const { past, coming, unpaid, job, application, claim, quickCare, report, ad } = things;
  const login = { email: 'someone@example.com', password: 'a long enough password' };
  const phone = { phone: '+12075550142', code: '000000' };
  const reason = { reason: 'A reason that is long enough.' };
  const dependant = { name: 'Ada', kind: 'child', ageYears: 2, notes: '' };
  const place = { lat: 43.66, lng: -70.25 };
  const position = { ...place, accuracyM: 5 };
  const care = { careType: 'babysitter', start: hence(6e8), durationMin: 120, rate: '20.00' };
  const recurrence = { weekdays: [0, 1, 2, 3, 4, 5, 6], until: '2027-03-12' };
  const posting = {
    ...care,
    description: 'Help',
    address: client.address,
    dependantIds: [client.dependants[0].id],
  };
  const experience = {
    kind: 'experience',
    title: 'Nanny',
    careType: 'nanny',
    startMonth: '2020-01',
    endMonth: null,
    referee: { name: 'Ann', contact: 'ann@example.com' },
  };
  const advert = { title: 'Swim', link: 'https://swim.example', imageId: ad.imageId };
  const days = { query: { from: '2027-03-01', to: '2027-03-31' } };
  const payoutLink = { params: { token: things.payoutLink.url.split('/').at(-1) } };
  const mailLink = { params: { token: 'unknown' } };
  const withClient = { params: { personId: client.id } };

  return {
    'GET /health': open(),
    'GET /ready': open(),
    'GET /openapi.json': open(),
    'GET /deployment': open(),
    'POST /auth/sign-up': open({ body: { ...login, displayName: 'Sam' } }),
    'POST /auth/sign-in': open({ body: login }),
    'POST /auth/phone/code': open({ body: phone }),
    'POST /auth/phone/sign-in': open({ body: phone }),
    'POST /auth/password-reset/code': open({ body: login }),
    'POST /auth/password-reset': open({ body: { ...login, code: '000000' } }),
    'POST /auth/refresh': open({ body: { refreshToken: 'unknown' } }),
    'GET /email-confirmation/:token': open(mailLink),
    'POST /email-confirmation/:token': open(mailLink),
    'GET /media/:id/:variant': open({ params: { id: things.evidence.id, variant: 'full' } }),
    'GET /payment-return': open(),
    'GET /payout-setup/:token': open(payoutLink),
    'POST /payout-setup/:token': open(payoutLink),
    'POST /webhooks/payments': open(),
    'POST /operator/sign-in': open({ body: login }),

    'POST /auth/sign-out': any(MEMBER),
    'GET /me': any(MEMBER),
    'PATCH /me': any(MEMBER, { body: { alertsBySms: true } }),
    'PUT /me/role': any(MEMBER),
    'PUT /me/password': any(MEMBER, { body: login }),
    'PUT /me/email': any(MEMBER, { body: login }),
    'POST /me/email/confirmation': any(MEMBER),
    'POST /me/phone/code': any(MEMBER, { body: phone }),
    'PUT /me/phone': any(MEMBER, { body: phone }),
    'GET /me/deletion': any(MEMBER),
    'POST /me/deletion': any(MEMBER),
    'GET /me/blocks': any(EITHER),
    'GET /me/blocks/:id': any(EITHER, at(caregiver)),
    'PUT /me/blocks/:id': any(EITHER, at({ id: randomUUID() })),
    'DELETE /me/blocks/:id': any(EITHER, at(caregiver)),
    'GET /me/cancellation-cost': any(EITHER),
    'POST /media': any(EITHER, { query: { purpose: 'chat_image' } }),
    'GET /places': any(MEMBER, { query: { q: 'Portland', ...place } }),
    'POST /places/locate': any(MEMBER, { body: place }),
    'GET /notifications': any(MEMBER),
    'GET /notifications/unread': any(MEMBER),
    'POST /notifications/read': any(MEMBER),
    'POST /notifications/:id/read': only(MEMBER, at(things.notification)),
    'GET /ads': any(MEMBER),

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

    'GET /caregivers': any(CLIENT, { query: { start: care.start, durationMin: 60 } }),
    'GET /caregivers/near-misses': any(CLIENT),
    'GET /caregivers/:id': any(EITHER, at(caregiver)),
    'GET /caregivers/:id/match': any(CLIENT, at(caregiver)),
    'GET /caregivers/:id/week': any(EITHER, at(caregiver)),
    'GET /caregivers/:id/reputation': any(EITHER, at(caregiver)),
    'GET /caregivers/:id/reviews': any(EITHER, at(caregiver)),
    'GET /caregivers/:id/jobs': any(CLIENT, at(caregiver)),
    'GET /favourites': any(CLIENT),
    'GET /favourites/ids': any(CLIENT),
    'PUT /favourites/:id': any(CLIENT, at(caregiver, { favourite: true })),
    'GET /me/caregiver': any(CAREGIVER),
    'PATCH /me/caregiver': any(CAREGIVER, { body: { home: CLIENT_ADDRESS } }),
    'POST /me/caregiver/claims': any(CAREGIVER, { body: experience }),
    'PUT /me/caregiver/claims/:id': only(CAREGIVER, at(claim, experience)),
    'DELETE /me/caregiver/claims/:id': only(CAREGIVER, at(claim)),
    'GET /me/availability': any(CAREGIVER),
    'PUT /me/availability/week': any(CAREGIVER, {
      body: { slots: [{ weekday: 1, startMin: 0, endMin: 1440 }] },
    }),
    'POST /me/availability/time-off': any(CAREGIVER, {
      body: { start: hence(2e9), end: hence(3e9) },
    }),
    'DELETE /me/availability/time-off/:id': only(CAREGIVER, at(things.timeOff)),

    'POST /quotes': any(MEMBER, { body: { ...care, recurrence, timeZone: 'Europe/Berlin' } }),
    'POST /jobs': only(CLIENT, {
      body: { ...posting, recurrence, kind: 'recurring', title: 'Sitter' },
    }),
    'GET /jobs': any(CLIENT),
    'GET /jobs/:id': only(CLIENT, at(job)),
    'GET /jobs/:id/applications': only(CLIENT, at(job)),
    'POST /jobs/:id/invitations': only(CLIENT, at(job, { caregiverId: caregiver.id, note: '' })),
    'POST /jobs/:id/close': only(CLIENT, at(job)),
    'GET /feed': any(CAREGIVER),
    'GET /jobs/:id/offer': any(CAREGIVER, at(things.filledJob)),
    'POST /jobs/:id/applications': any(CAREGIVER, at(things.filledJob, { note: '' })),
    'GET /applications': any(CAREGIVER),
    'POST /applications/:id/accept': only(CLIENT, at(application)),
    'POST /applications/:id/decline': only(CLIENT, at(application)),
    'POST /applications/:id/withdraw': only(CAREGIVER, at(application)),

    'POST /quick-care/outlook': any(CLIENT, {
      body: { ...care, start: hence(1e7), position: place },
    }),
    'POST /quick-care': only(CLIENT, { body: { ...posting, start: hence(1e7) } }),
    'GET /quick-care/:id': only(CLIENT, at(quickCare)),
    'POST /quick-care/:id/hold': only(CLIENT, at(quickCare)),
    'POST /quick-care/:id/hold/check': only(CLIENT, at(quickCare)),
    'GET /quick-care-alerts': any(CAREGIVER),
    'GET /quick-care/:id/offer': any(CAREGIVER, at(quickCare)),
    'POST /quick-care/:id/accept': any(CAREGIVER, at(job)),

    'GET /bookings/:id': only(CLIENT, at(unpaid)),
    'POST /bookings/:id/authorise': only(CLIENT, at(unpaid)),
    'POST /bookings/:id/recheck': only(CLIENT, at(unpaid)),
    'DELETE /bookings/:id': only(CLIENT, at(unpaid)),
    'GET /sessions': any(EITHER, { query: { bookingId: coming.bookingId } }),
    'GET /me/calendar': any(EITHER, { query: { from: hence(0) } }),
    'GET /sessions/:id': only(EITHER, at(past)),
    'POST /sessions/:id/check-in': only(CAREGIVER, at(coming, { position })),
    'POST /sessions/:id/check-out': only(CAREGIVER, at(coming, { position })),
    'POST /sessions/:id/confirm-arrival': only(CLIENT, at(coming)),
    'GET /sessions/:id/cancellation': only(EITHER, at(coming)),
    'POST /sessions/:id/cancel': only(EITHER, at(coming, { scope: 'session', expectedCost: '0' })),
    'POST /sessions/:id/capture': only(['client', 'operator'], at(past)),
    'POST /sessions/:id/refund': desk(at(past, { ...reason, amount: '0.10' })),
    'GET /sessions/:id/dispute': only(EITHER, at(past)),
    'POST /sessions/:id/dispute': only(
      CLIENT,
      at(past, { reason: 'other', account: reason.reason })
    ),
    'PUT /sessions/:id/dispute/answer': only(CAREGIVER, at(past, { account: reason.reason })),

    'GET /cards': any(CLIENT),
    'POST /card-setups': any(CLIENT),
    'POST /card-setups/:id/check': only(CLIENT, at(things.cardSetup)),
    'PUT /cards/:id/default': only(CLIENT, at(things.card)),
    'DELETE /cards/:id': only(CLIENT, at(things.card)),
    'GET /debt': any(CLIENT),
    'GET /payments': any(CLIENT),
    'GET /payments/:id': only(CLIENT, at(past)),
    'POST /payments/:id/retry': only(CLIENT, at(past)),
    'POST /payments/:id/check': only(CLIENT, at(past)),
    'GET /earnings': any(CAREGIVER),
    'GET /earnings/sessions': any(CAREGIVER),
    'GET /payouts': any(CAREGIVER),
    'POST /payout-setup-links': any(CAREGIVER),

    'GET /sessions/:id/review': only(CLIENT, at(past)),
    'POST /sessions/:id/review': only(CLIENT, at(past, { stars: 1 })),
    'PUT /sessions/:id/review': only(CLIENT, at(past, { stars: 1 })),
    'DELETE /sessions/:id/review-prompt': only(CLIENT, at(past)),
    'GET /me/reviews': any(CLIENT),
    'GET /me/review-prompt': any(CLIENT),
    'POST /reviews/:id/reply': only(CAREGIVER, at(things.review, { text: 'Thank you' })),
    'POST /reports': only(EITHER, {
      body: { kind: 'message', subjectId: things.message.id, reason: 'spam' },
    }),

    'GET /chats': any(EITHER),
    'GET /chats/unread': any(EITHER),
    'GET /chats/:personId': any(EITHER, withClient),
    'GET /chats/:personId/messages': any(EITHER, withClient),
    'message:send': only(EITHER, {
      body: { localId: randomUUID(), recipientId: caregiver.id, text: 'Hi' },
    }),
    'message:read': any(EITHER, { body: { senderId: caregiver.id, upTo: 1 } }),

    'POST /operator/sign-out': desk(),
    'GET /operator/me': desk(),
    'GET /operator/audit-log': desk(),
    'POST /operator/media': desk(),
    'GET /operator/ads': desk(),
    'POST /operator/ads': desk({ body: advert }),
    'PUT /operator/ads/:id': desk(at(ad, advert)),
    'DELETE /operator/ads/:id': desk(at(ad)),
    'GET /operator/verifications': desk(),
    'POST /operator/verifications/:id/verify': desk(
      at(claim, { version: 9, checkedBy: 'referee' })
    ),
    'POST /operator/verifications/:id/reject': desk(at(claim, { version: 9, ...reason })),
    'GET /operator/money/concerns': desk(),
    'POST /operator/money/concerns/:id/retry': desk(at(past)),
    'POST /operator/money/concerns/:id/write-off': desk(at(past, reason)),
    'POST /operator/money/concerns/:id/settle': desk(at(past, reason)),
    'GET /operator/money/ledger': desk(days),
    'GET /operator/money/ledger.csv': desk(days),
    'GET /operator/bookings': desk(),
    'GET /operator/bookings/:id': desk(at({ id: past.bookingId })),
    'GET /operator/disputes': desk(),
    'GET /operator/disputes/:id': desk(at(things.dispute)),
    'POST /operator/disputes/:id/decision': desk(
      at(things.dispute, { outcome: 'split', returned: '999.00', note: reason.reason })
    ),
    'GET /operator/members': desk(),
    'GET /operator/members/:id': desk(at(caregiver)),
    'GET /operator/members/:id/incidents': desk(at(caregiver)),
    'POST /operator/members/:id/suspend': desk(at({ id: randomUUID() }, reason)),
    'POST /operator/members/:id/reinstate': desk(at(caregiver, reason)),
    'POST /operator/members/:id/confirm-email': desk(at(caregiver, reason)),
    'POST /operator/incidents/:id/excuse': desk(at(things.missed, reason)),
    'GET /operator/reports': desk(),
    'GET /operator/reports/:id': desk(at(report)),
    'POST /operator/reports/:id/dismiss': desk(at(report, reason)),
    'POST /operator/reports/:id/remove': desk(at(report, { ...reason, rule: 'spam' })),
    'POST /operator/reports/:id/restore': desk(at(report, reason)),
  };
}
