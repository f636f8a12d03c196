import fc from 'fast-check';
import { expect, test } from 'vitest';
import { rankingScore } from './ranking.rules';

const clean = { noShows: 0, lateCancellations: 0, onTimePercent: null };
const rated = (families, average) => ({ families, starsTotal: families * average });

test('one delighted family does not outrank forty at 4.8', () => {
  expect(rankingScore(rated(0, 0), clean)).toBe(4);
  expect(rankingScore(rated(1, 5), clean)).toBeCloseTo(4.17);
  expect(rankingScore(rated(40, 4.8), clean)).toBeCloseTo(4.71);
});

test('a no-show costs more than a late cancellation, and lateness up to half a star', () => {
  expect(rankingScore(rated(10, 5), clean)).toBeCloseTo(4.67);
  expect(rankingScore(rated(10, 5), { ...clean, lateCancellations: 1 })).toBeCloseTo(4.55);
  expect(rankingScore(rated(10, 5), { ...clean, noShows: 1 })).toBeCloseTo(4.44);
  expect(rankingScore(rated(10, 5), { ...clean, onTimePercent: 0 })).toBeCloseTo(4.17);
});

test('the score stays on the scale, and no incident raises it', () => {
  const ratings = fc.tuple(fc.nat(500), fc.double({ min: 1, max: 5, noNaN: true }));
  const records = fc.record({
    noShows: fc.nat(50),
    lateCancellations: fc.nat(50),
    onTimePercent: fc.option(fc.nat(100)),
  });
  const incidents = fc.constantFrom('noShows', 'lateCancellations');
  fc.assert(
    fc.property(ratings, records, incidents, (rating, record, kind) => {
      const score = rankingScore(rated(...rating), record);
      const after = rankingScore(rated(...rating), { ...record, [kind]: record[kind] + 1 });
      expect(score).toBeLessThanOrEqual(5);
      expect(after).toBeLessThanOrEqual(score);
      expect(after).toBeGreaterThanOrEqual(1);
    }),
    { seed: 5 }
  );
});
