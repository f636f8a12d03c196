import { afterEach, expect, test } from 'vitest';
import { daysOfWeekText, setFirstWeekday } from './weekdays';

afterEach(() => setFirstWeekday(null));

test.each([
  [null, 'Tue, Thu, Sat, Sun'],
  [0, 'Sun, Tue, Thu, Sat'],
  [6, 'Sat, Sun, Tue, Thu'],
])('from first weekday %s, scattered days are "%s", and days in a row stay so', (first, text) => {
  setFirstWeekday(first);
  expect(daysOfWeekText([0, 2, 4, 6])).toBe(text);
  expect(daysOfWeekText([0, 6])).toBe('Sat, Sun');
  expect(daysOfWeekText([0, 5, 6])).toBe('Fri to Sun');
  expect(daysOfWeekText([0, 1, 2, 3, 4])).toBe('Sun to Thu');
  expect(daysOfWeekText([3])).toBe('Wednesday');
});
