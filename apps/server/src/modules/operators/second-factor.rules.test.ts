import { expect, test } from 'vitest';
import { stepOfCode } from './second-factor.rules';

// RFC 6238's example: the key "12345678901234567890" at 1,111,111,109 seconds.
const SECRET = 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ';
const STEP = 37_037_036;

test.each([
  [-60, undefined],
  [-30, STEP],
  [0, STEP],
  [30, STEP],
  [60, undefined],
])('a code typed %i seconds from its time belongs to step %s', (seconds, step) => {
  expect(stepOfCode(SECRET, '081804', new Date((1_111_111_109 + seconds) * 1000))).toBe(step);
});
