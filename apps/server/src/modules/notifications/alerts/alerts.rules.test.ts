import { DAY_MS, HOUR_MS, minuteOfDayOf, shifted } from '@tendnest/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { withoutQuotes } from './alert-wording.rules';
import { textTime } from './timing.rules';

const SEEDED = { seed: 16, numRuns: 300 };
const instants = fc.date({
  min: new Date('2027-01-01'),
  max: new Date('2028-01-01'),
  noInvalidDate: true,
});
const zones = fc.constantFrom('America/New_York', 'Asia/Kathmandu', 'Australia/Lord_Howe');

test('a text that can wait goes in the daytime, within half a day', () => {
  const property = fc.property(instants, zones, (now, zone) => {
    const sentAt = textTime(null, now, zone);
    const hour = minuteOfDayOf(sentAt, zone) / 60;
    return hour >= 8 && hour < 21 && sentAt >= now && sentAt <= shifted(now, 12 * HOUR_MS);
  });
  expect(fc.check(property, SEEDED).counterexample).toBeNull();
});

test('a text is held only if two hours are still left after it', () => {
  const property = fc.property(instants, zones, fc.nat(DAY_MS), (now, zone, leftMs) => {
    const deadline = shifted(now, leftMs);
    const sentAt = textTime(deadline, now, zone);
    return sentAt === now || shifted(sentAt, 2 * HOUR_MS) < deadline;
  });
  expect(fc.check(property, SEEDED).counterexample).toBeNull();
});

test('whatever a member types between the quotes, only the sentences around it are left', () => {
  const typed = fc.array(fc.constantFrom('Juniper', '. ', '“', '”', '\n', '? '));
  fc.assert(
    fc.property(typed, (parts) => {
      const body = `It starts at six. Dana needs you for “${parts.join('')}”, she says. Say yes or no.`;
      expect(withoutQuotes(body)).toBe('It starts at six. Say yes or no.');
    }),
    SEEDED
  );
});
