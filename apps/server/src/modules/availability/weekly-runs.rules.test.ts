import { DAY_MS, HOUR_MS, MINUTE_MS } from '@tendnest/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { weeklyRuns } from './weekly-runs.rules';

const WEEK_MS = 7 * DAY_MS;
const lasting = (from, minutes) => ({
  start: new Date(from),
  end: new Date(from + minutes * MINUTE_MS),
});
const inOrder = (times) => times.toSorted((a, b) => a.start - b.start || a.end - b.end);

function timesOf({ startsAt, endsAt, minutes }) {
  const length = Math.ceil((endsAt - startsAt) / WEEK_MS);
  return Array.from({ length }, (_, week) => lasting(startsAt.getTime() + week * WEEK_MS, minutes));
}

test('runs hold exactly the times given, in as few as can be', () => {
  const slot = fc.tuple(fc.nat(8), fc.constantFrom(0, 1, 48), fc.constantFrom(60, 2880));
  fc.assert(
    fc.property(fc.uniqueArray(slot, { selector: String, maxLength: 40, size: 'max' }), (slots) => {
      const times = slots.map(([week, hour, minutes]) =>
        lasting(week * WEEK_MS + hour * HOUR_MS, minutes)
      );
      const runs = weeklyRuns(times);
      expect(inOrder(runs.flatMap(timesOf))).toEqual(inOrder(times));
      const given = new Set(slots.map(String));
      const firsts = slots.filter(([week, ...rest]) => !given.has(String([week - 1, ...rest])));
      expect(runs).toHaveLength(firsts.length);
    }),
    { seed: 1 }
  );
});
