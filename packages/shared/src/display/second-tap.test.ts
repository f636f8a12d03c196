import { expect, test } from 'vitest';
import { SecondTapGuard } from './second-tap';

const [first, other] = [{}, {}];

test.each([
  ['the same button again', false, { at: 300 }],
  ['what now lies there', false, { control: other, x: 110, at: 300 }],
  ['what a slow reply has just put there', false, { control: other, at: 1200, changed: other }],
  ['what a slow reply has just uncovered', false, { control: other, at: 1200, changed: first }],
  ['a stepper that now lies there', false, { control: other, at: 300, repeats: true }],
  ['the same stepper again', true, { at: 100, repeats: true }],
  ['the neighbouring control', true, { control: other, x: 144, at: 100 }],
  ['the same place after half a second', true, { control: other, at: 500 }],
  ['what has been there for half a second', true, { control: other, at: 1500, changed: other }],
  ['a control by keyboard or screen reader', true, { x: undefined, y: undefined, at: 100 }],
])('tapping %s is admitted: %s', (_, expected, { changed, repeats, ...tap }) => {
  const guard = new SecondTapGuard();
  const place = { control: first, x: 100, y: 700 };
  guard.admits({ ...place, at: 0 });
  if (changed) guard.noteChange(changed, 1000);
  expect(guard.admits({ ...place, ...tap }, repeats)).toBe(expected);
});
