import { amountForMinutes, HOUR_MS, MINUTE_MS, shifted } from '@tendnest/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { checksOf, priceOnArrival } from '../attendance/attendance.rules';
import { cancellationTerms } from './cancellation.rules';

const seed = 20270301;
const startsAt = new Date('2027-03-12T13:00:00Z');
const sessions = fc
  .record({
    rate: fc.integer({ min: 500, max: 1_000_000 }),
    minutes: fc.integer({ min: 30, max: 2880 }),
  })
  .map(({ rate, minutes }) => ({
    rate,
    startsAt,
    endsAt: shifted(startsAt, minutes * MINUTE_MS),
    amount: amountForMinutes(rate, minutes),
  }));
const offsets = fc.oneof(
  fc.integer({ min: -72 * HOUR_MS, max: 2 * HOUR_MS }),
  fc.constantFrom(-24 * HOUR_MS - 1, -24 * HOUR_MS, 30 * MINUTE_MS - 1, 30 * MINUTE_MS)
);

test('cancelling costs half, rounded up, only for a client between 24 h before and a no-show', () => {
  const reasons = fc.constantFrom('client', 'caregiver', 'suspension', 'unsecured');
  fc.assert(
    fc.property(sessions, reasons, offsets, (session, reason, offset) => {
      const pays = reason === 'client' && offset >= -24 * HOUR_MS && offset < 30 * MINUTE_MS;
      const { cost } = cancellationTerms(session, reason, shifted(startsAt, offset));
      expect(cost).toBe(pays ? Math.ceil(session.amount / 2) : 0);
    }),
    { seed, numRuns: 500 }
  );
});

test('arriving later never costs more, and care that happens is never free', () => {
  const shares = fc.double({ min: 0, max: 0.9999, noNaN: true });
  fc.assert(
    fc.property(sessions, shares, shares, (session, one, other) => {
      const [earlier, later] = [Math.min(one, other), Math.max(one, other)].map((share) =>
        priceOnArrival(
          session,
          session.rate,
          shifted(startsAt, share * (session.endsAt - startsAt))
        )
      );
      expect(earlier).toBeLessThanOrEqual(session.amount);
      expect(later).toBeLessThanOrEqual(earlier);
      expect(later).toBeGreaterThan(0);
    }),
    { seed }
  );
});

test('no distance over 1 km is ever shown', () => {
  fc.assert(
    fc.property(sessions, fc.nat(3000), (session, metres) => {
      const { checkOut } = checksOf({
        ...session,
        checkInAt: null,
        checkOutAt: session.endsAt,
        checkOutDistanceM: metres,
      });
      expect(checkOut.distanceM).toBe(metres > 1000 ? null : metres);
    }),
    { seed }
  );
});
