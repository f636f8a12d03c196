import fc from 'fast-check';
import { expect, test } from 'vitest';
import { planWaves } from './waves.rules';

test('however requests are repeated and withdrawn, they keep to their limits and order', () => {
  const request = fc.record({ eligible: fc.nat(400), openForMs: fc.nat(600_000) });
  fc.assert(
    fc.property(fc.array(request, { maxLength: 20, size: 'max' }), (requests) => {
      const called = [];
      for (const { eligible, openForMs } of requests) {
        const plan = planWaves([...Array(eligible).keys()], called);
        const ids = plan.map(({ caregiverId }) => caregiverId);
        if (called.length === 0) expect(ids).toEqual([...Array(Math.min(eligible, 100)).keys()]);
        expect(ids.length).toBeLessThanOrEqual(100);
        expect(ids).toEqual(ids.toSorted((a, b) => a - b));
        called.push(...ids.filter((_, place) => plan[place].afterMs <= openForMs));
      }
      expect(called.length).toBeLessThanOrEqual(200);
      const timesCalled = called.map((id) => called.filter((other) => other === id).length);
      expect(Math.max(...timesCalled)).toBeLessThanOrEqual(3);
    }),
    { seed: 1 }
  );
});
