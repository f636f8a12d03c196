import { calendarDayAfter, calendarDayOf, minuteOfDayOf, minutesOf } from '@tendnest/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { overlapping } from './overlap.rules';
import { followedBy, retimed } from './retiming.rules';

const timeZone = fc.constantFrom('America/New_York', 'Europe/London', 'Australia/Sydney');
const span = (from, minutes) => ({ start: new Date(from), end: new Date(from + minutes * 60_000) });
// No zone changes its clocks between these hours.
const retiming = fc.record({
  days: fc.integer({ min: -6, max: 6 }),
  intoDayMs: fc.integer({ min: 4, max: 23 }).map((hour) => hour * 3_600_000),
  durationMin: fc.integer({ min: 120, max: 900 }),
});
const session = fc.nat(365).map((day) => span(Date.UTC(2027, 0, 1 + day, 12), 180));

test('two changes in turn put a session where the planner puts a later one', () => {
  fc.assert(
    fc.property(
      timeZone,
      fc.boolean(),
      session,
      retiming,
      retiming,
      (zone, fixedEnd, time, a, b) => {
        const job = { timeZone: zone, fixedEnd };
        const moved = retimed(job, retimed(job, time, a), b);
        expect(retimed(job, time, followedBy(a, b))).toEqual(moved);
        expect(minuteOfDayOf(moved.start, zone)).toBe(b.intoDayMs / 60_000);
        expect(calendarDayOf(moved.start, zone)).toBe(
          calendarDayAfter(calendarDayOf(time.start, zone), a.days + b.days)
        );
        expect(fixedEnd ? [-60, 0, 60] : [0]).toContain(minutesOf(moved) - b.durationMin);
      }
    ),
    { seed: 1, numRuns: 200 }
  );
});

test('with the overlapping sessions left out, no two meet', () => {
  const times = fc.array(fc.tuple(fc.nat(40), fc.integer({ min: 1, max: 9 })), { maxLength: 12 });
  const meet = (a, b) => a !== b && a.start < b.end && b.start < a.end;
  fc.assert(
    fc.property(times, (pairs) => {
      const all = pairs.map(([minute, length]) => span(minute * 60_000, length));
      const lost = overlapping(all);
      const kept = all.filter((time) => !lost.includes(time));
      for (const time of all) {
        expect(kept.some((other) => meet(time, other))).toBe(lost.includes(time));
      }
    }),
    { seed: 1 }
  );
});
