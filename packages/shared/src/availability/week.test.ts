import fc from 'fast-check';
import { expect, test } from 'vitest';
import { slotsToSpans, spansToSlots, weeklySlotSchema } from './week';

const slot = (weekday, from, to) => ({ weekday, startMin: from * 60, endMin: to * 60 });
const merged = (...slots) => spansToSlots(slotsToSpans(slots));

test("slots that touch merge, across midnight and the week's end", () => {
  expect(merged(slot(1, 9, 12), slot(1, 12, 17))).toEqual([slot(1, 9, 17)]);
  expect(merged(slot(2, 22, 24), slot(3, 0, 2))).toEqual([slot(2, 22, 2)]);
  expect(merged(slot(0, 0, 6), slot(6, 20, 0))).toEqual([slot(6, 20, 6)]);
});

test('a stretch of a day or more is kept as a slot a day', () => {
  expect(merged(slot(6, 18, 8), slot(0, 8, 7))).toEqual([
    slot(0, 0, 24),
    slot(1, 0, 7),
    slot(6, 18, 24),
  ]);
});

test('merging gives valid slots that cover each original hour exactly once', () => {
  const hoursOf = (slots) =>
    slots.flatMap(({ weekday, startMin, endMin }) =>
      Array.from(
        { length: (endMin > startMin ? endMin - startMin : endMin + 1440 - startMin) / 60 },
        (_, hour) => (weekday * 24 + startMin / 60 + hour) % 168
      )
    );
  const anySlot = fc
    .tuple(fc.nat(6), fc.nat(23), fc.nat(24))
    .filter(([, from, to]) => from !== to)
    .map((parts) => slot(...parts));
  fc.assert(
    fc.property(fc.array(anySlot, { maxLength: 40, size: 'max' }), (slots) => {
      const result = merged(...slots).map((one) => weeklySlotSchema.parse(one));
      expect(hoursOf(result).sort()).toEqual([...new Set(hoursOf(slots))].sort());
    }),
    { seed: 6, numRuns: 500 }
  );
});
