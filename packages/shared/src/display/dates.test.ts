import { expect, test } from 'vitest';
import { instantOn, minuteOfDayOf } from './dates';

test.each([
  ['2027-03-12', 480, 'America/New_York', '2027-03-12T13:00Z'],
  ['2027-03-14', 360, 'America/New_York', '2027-03-14T10:00Z'],
  ['2027-03-15', 480, 'America/New_York', '2027-03-15T12:00Z'],
  ['2027-03-28', 90, 'Europe/Berlin', '2027-03-28T00:30Z'],
  ['2027-01-01', 0, 'Pacific/Kiritimati', '2026-12-31T10:00Z'],
])('%s at minute %i in %s is %s', (day, minute, zone, instant) => {
  expect(instantOn(day, minute, zone)).toEqual(new Date(instant));
  expect(minuteOfDayOf(instant, zone)).toBe(minute);
});
