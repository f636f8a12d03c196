import { expect, test } from 'vitest';
import { diallingOf } from './care-sheet';

test.each([
  ['(207) 555–0161', '2075550161'],
  ['+44 (0)20 7946 0018', '+442079460018'],
  ['030 / 123 4567', '0301234567'],
  ['207.555.0161 ext. 12', '2075550161,12'],
  ['911', '911'],
  ['555 0161 / 555 0162', undefined],
  ['207-555-0161 or 207-555-0162', undefined],
  ['*21*2075550161#', undefined],
  ['ask Nan', undefined],
])('%s dials %s', (typed, dialled) => {
  expect(diallingOf(typed)).toBe(dialled);
});
