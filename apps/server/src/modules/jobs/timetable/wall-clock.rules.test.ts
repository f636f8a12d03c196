import { HOUR_MS } from '@tendnest/shared';
import { Temporal } from 'temporal-polyfill';
import { expect, test } from 'vitest';
import { wallTimeOf } from './wall-clock.rules';

test.each(['America/New_York', 'America/Nuuk', 'Australia/Lord_Howe', 'Africa/Casablanca'])(
  'wall times in %s are right on both sides of each clock change',
  (zone) => {
    let change = Temporal.Instant.from('2020-01-01T00:00Z').toZonedDateTimeISO(zone);
    for (let count = 0; count < 10; count += 1) {
      change = change.getTimeZoneTransition('next');
      for (const hours of [-400, -25, -1, 0, 1, 25, 400]) {
        const instant = new Date(change.epochMilliseconds + hours * HOUR_MS);
        const shown = change.add({ hours }).toPlainDateTime();
        expect(wallTimeOf(instant, zone)).toBe(Date.parse(`${shown}Z`));
      }
    }
  }
);
