import { expect, test } from 'vitest';
import { redacted } from './redaction.rules';

test.each([
  ["ZOË's favourite. Thanks, dana", ['Dana Whitfield', 'Zoë'], [], "[…]'s favourite. Thanks, […]"],
  ['Always available for Ava', ['Ava'], [], 'Always available for […]'],
  ['Fed Tom and Jerry and the fish', ['Tom and Jerry'], [], 'Fed […] and […] and the fish'],
  ['小明很喜欢她', ['小明'], [], '[…]很喜欢她'],
  ['Ask dana+x@example.com', ['Dana'], ['dana+x@example.com'], 'Ask […]'],
  ['Nothing to hide', ['J'], [], 'Nothing to hide'],
])('%s', (text, names, phrases, expected) => {
  expect(redacted(text, names, phrases)).toBe(expected);
});
