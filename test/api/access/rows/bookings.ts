import { any, at, CAREGIVER, CLIENT, EITHER, only, operators } from '../row';

export default function rows({ things, hence }) {
  const { past, coming, unpaid } = things;
  const reason = { reason: 'A reason that is long enough.' };
  const place = { lat: 43.66, lng: -70.25 };
  const position = { ...place, accuracyM: 5 };
  return {
    'GET /bookings/:id': only(CLIENT, at(unpaid)),
    'POST /bookings/:id/authorise': only(CLIENT, at(unpaid)),
    'POST /bookings/:id/recheck': only(CLIENT, at(unpaid)),
    'PUT /bookings/:id/card': only(
      CLIENT,
      at({ id: coming.bookingId }, { cardId: things.card.id })
    ),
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
    'POST /sessions/:id/refund': operators(at(past, { ...reason, amount: '0.10' })),
    'GET /operator/bookings': operators(),
    'GET /operator/bookings/:id': operators(at({ id: past.bookingId })),
  };
}
