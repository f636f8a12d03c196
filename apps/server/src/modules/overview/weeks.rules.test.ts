import { DAY_MS } from '@tendnest/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { latestWeeks } from './weeks.rules';

test('twelve weeks run back without a gap from the week that holds the moment', () => {
  const moments = fc.date({ min: new Date('2024'), max: new Date('2040'), noInvalidDate: true });
  fc.assert(
    fc.property(moments, fc.nat(6), (now, firstWeekday) => {
      const firstDays = latestWeeks(now, firstWeekday).map((day) => new Date(day));
      expect(firstDays.map((day) => day.getUTCDay())).toEqual(Array(12).fill(firstWeekday));
      expect(firstDays.map((day) => Math.floor((+now - +day) / (7 * DAY_MS)))).toEqual([
        ...firstDays.keys(),
      ]);
    }),
    { seed: 22 }
  );
});
