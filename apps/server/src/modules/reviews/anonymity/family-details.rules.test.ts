import fc from 'fast-check';
import { expect, test } from 'vitest';
import { familyDetailsIn } from './family-details.rules';

const FAMILY = {
  names: [
    'Mr Will Whitfield-Kennedy',
    'Happy the dog',
    'Zoë',
    "Don O'Brien",
    'Ava',
    'J',
    '小明',
    'נועה',
  ],
  streets: [
    '14 North Alder Lane, Apt 2, side door',
    'Hauptstraße 5',
    '3 Great Pond Road',
    '9 1st St',
  ],
};

test.each([
  ["Zoe's favourite, and HAPPY's", ['Zoe', 'HAPPY']],
  ['The Whitfields and the Kennedies thank you', ['Whitfields', 'Kennedies']],
  ['From will whitfield kennedy', ['will whitfield kennedy']],
  ['Ask the O’Briens, or OBrien', ["O'Briens", 'OBrien']],
  ['Will loved her. Happy was walked.', ['Will', 'Happy']],
  ['Happy dog, happy home', ['Happy']],
  ['She took Happy to book club', ['Happy']],
  ['小明很喜欢她', ['小明']],
  ['她很喜欢Ava的', ['Ava']],
  ['נועה אוהבת אותה', ['נועה']],
  ['Call 207-555-0161 or (207) 555 0199', ['207-555-0161', '(207) 555 0199']],
  ['Call +44 20 7946 0018 or ５５５０１６１', ['+44 20 7946 0018', '5550161']],
  ['Write to anyone+x@example.com.', ['anyone+x@example.com']],
  ['We are on alder ln', ['alder ln']],
  ['The corner of Alder and Great Pond', ['Alder', 'Great Pond']],
  ['In der Hauptstr. und first street', ['Hauptstr', 'first street']],
])('finds the family in: %s', (text, details) => {
  expect(familyDetailsIn(text, FAMILY)).toEqual(details);
});

test.each([
  'so happy and we will book again',
  'Lovely. Will definitely book again! Happy to recommend her.',
  "Always available. Don't hesitate. The best, says Mr J",
  'Great with the dog. First class. North of the lane, by the side door',
  'From 9.30-11.30 on 12/03/2027, as in 2019–2023, for $120.00',
  'One happy dog',
  '明天见',
])('finds nothing in: %s', (text) => {
  expect(familyDetailsIn(text, FAMILY)).toEqual([]);
});

test('a name is found by its capital wherever it stands, and never without', () => {
  const filler = fc.array(fc.constantFrom('So', 'kind.', 'and', '🐣', '"calm"', '\n', '很好'));
  const ending = fc.constantFrom('', 's', "'s", '’s', "s'", '!', ',');
  fc.assert(
    fc.property(
      fc.stringMatching(/^[QXZ][a-z]{2,9}$/),
      filler,
      ending,
      filler,
      (name, before, end, after) => {
        const text = (word) => [...before, word + end, ...after].join(' ');
        const family = { names: [name.toLowerCase()], streets: [] };
        expect(familyDetailsIn(text(name), family)).toEqual([expect.stringContaining(name)]);
        expect(familyDetailsIn(text(name.toLowerCase()), family)).toEqual([]);
      }
    ),
    { seed: 19 }
  );
});
