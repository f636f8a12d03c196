import fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';
import { expect, test } from 'vitest';
import { firstTwelveWeeks, lastSession, sessionsBetween } from './recurrence.rules';

const DAY = 86_400_000;
const ZONES = ['America/New_York', 'Europe/Berlin', 'Australia/Lord_Howe', 'Pacific/Kiritimati'];
const formats = new Map(
  ZONES.map((timeZone) => [
    timeZone,
    new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'medium' }),
  ])
);
const wallClock = (instant, zone) => formats.get(zone).format(instant).split(' ');
const dayAfter = (day, days) => new Date(Date.parse(day) + days * DAY).toISOString().slice(0, 10);

const timetables = fc
  .record({
    timeZone: fc.constantFrom(...ZONES),
    quarterHours: fc.nat(365 * 96),
    days: fc.nat(200),
    weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6]),
    durationMin: fc.integer({ min: 30, max: 1200 }),
  })
  .map(({ timeZone, quarterHours, days, weekdays, durationMin }) => {
    const startsAt = new Date(Date.UTC(2027, 0, 1, 0, 15 * quarterHours));
    const [day, startTime] = wallClock(startsAt, timeZone);
    return {
      timeZone,
      startsAt,
      startTime,
      durationMin,
      weekdays: [...new Set([...weekdays, new Date(day).getUTCDay()])],
      repeatsUntil: dayAfter(day, days),
    };
  });
const allOf = (timetable) => sessionsBetween(timetable, new Date(0), new Date('2030')).sessions;
const seeded = { seed: 11, numRuns: 40 };

test('there is one session on each chosen day, at the same time on the clock', () => {
  const neverSkipped = timetables.filter(({ startTime }) => !startTime.startsWith('02'));
  fc.assert(
    fc.property(neverSkipped, (timetable) => {
      const { timeZone, startsAt, startTime, weekdays, repeatsUntil, durationMin } = timetable;
      const [firstDay] = wallClock(startsAt, timeZone);
      const days = Array.from({ length: 201 }, (_, ahead) => dayAfter(firstDay, ahead)).filter(
        (day) => day <= repeatsUntil && weekdays.includes(new Date(day).getUTCDay())
      );
      const sessions = allOf(timetable);
      expect(sessions.map(({ start }) => wallClock(start, timeZone))).toEqual(
        days.map((day) => [day, startTime])
      );
      expect(new Set(sessions.map(({ start, end }) => end - start))).toEqual(
        new Set([durationMin * 60_000])
      );
      expect(lastSession(timetable)).toEqual(sessions.at(-1));
    }),
    seeded
  );
});

test.each([
  ['Africa/Casablanca', '02:30'],
  ['America/Nuuk', '23:30'],
  ['America/Santiago', '00:15'],
  ['Australia/Lord_Howe', '01:45'],
])('a year of days in %s at %s is what working out each day alone gives', (timeZone, startTime) => {
  const starts = Array.from({ length: 365 }, (_, ahead) => {
    const wall = `${dayAfter('2027-01-01', ahead)}T${startTime}[${timeZone}]`;
    return new Date(Temporal.ZonedDateTime.from(wall).epochMilliseconds);
  });
  const daily = { weekdays: [0, 1, 2, 3, 4, 5, 6], repeatsUntil: '2027-12-31', durationMin: 60 };
  const sessions = allOf({ ...daily, timeZone, startTime, startsAt: starts[0] });
  expect(sessions.map(({ start }) => start)).toEqual(starts);
});

test('rolling forward twelve weeks at a time misses and repeats nothing', () => {
  fc.assert(
    fc.property(timetables, (timetable) => {
      const rolled = [];
      for (let from = timetable.startsAt; from;) {
        const { sessions, nextStart } = firstTwelveWeeks(timetable, from);
        if (nextStart) expect(sessions).toHaveLength(12 * new Set(timetable.weekdays).size);
        rolled.push(...sessions);
        from = nextStart;
      }
      expect(rolled).toEqual(allOf(timetable));
    }),
    seeded
  );
});

test('visits start and end at their own times on the clock, all year', () => {
  const HOURS = [
    [480, 510],
    [720, 1080],
    [1200, 420],
  ];
  const everyVisit = [0, 1, 2, 3, 4, 5, 6].flatMap((weekday) =>
    HOURS.map(([startMin, endMin]) => ({ weekday, startMin, endMin }))
  );
  const time = (minute) => new Date(minute * 60_000).toISOString().slice(11, 19);
  const days = Array.from({ length: 365 }, (_, ahead) => dayAfter('2027-01-01', ahead));
  const patterns = fc.subarray(everyVisit, { minLength: 1 });
  fc.assert(
    fc.property(fc.constantFrom(...ZONES), patterns, (timeZone, visits) => {
      const timetable = {
        timeZone,
        startsAt: new Date(
          Temporal.ZonedDateTime.from(`2027-01-01[${timeZone}]`).epochMilliseconds
        ),
        weekdays: visits.map(({ weekday }) => weekday),
        visits,
        fixedEnd: true,
        repeatsUntil: '2027-12-31',
      };
      const expected = days.flatMap((day) =>
        visits
          .filter(({ weekday }) => weekday === new Date(day).getUTCDay())
          .map(({ startMin, endMin }) => [
            [day, time(startMin)],
            [dayAfter(day, endMin < startMin ? 1 : 0), time(endMin)],
          ])
      );
      const sessions = allOf(timetable);
      expect(
        sessions.map(({ start, end }) => [wallClock(start, timeZone), wallClock(end, timeZone)])
      ).toEqual(expected);
      expect(lastSession(timetable)).toEqual(sessions.at(-1));
    }),
    { ...seeded, numRuns: 12 }
  );
});
