import { CAREGIVERS_PER_STEP } from '@tendnest/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { praiseIn } from './praise.rules';

const isPraised = (yes, length) =>
  praiseIn(Array.from({ length }, (_, place) => ({ wouldReturn: place < yes, tags: [] }))) !== null;

test('whatever a step does to the line, any one new caregiver may have said yes', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 8 }),
      fc.nat(),
      fc.nat(CAREGIVERS_PER_STEP),
      (steps, some, newYes) => {
        const before = steps * CAREGIVERS_PER_STEP;
        const seen = (yes, more) => [
          isPraised(yes, before),
          isPraised(yes + more, before + CAREGIVERS_PER_STEP),
        ];
        const withAYes = Array.from({ length: before + 1 }, (_, yes) =>
          [1, 2, 3].map((more) => seen(yes, more))
        ).flat();
        expect(withAYes).toContainEqual(seen(some % (before + 1), newYes));
      }
    ),
    { seed: 3, numRuns: 1000 }
  );
});
