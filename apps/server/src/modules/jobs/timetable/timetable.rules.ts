import {
  DAY_MS,
  SESSION_LENGTH_RULE,
  sessionMinutesField,
  shifted,
  visitMinutes,
  type JobTimingInput,
  type WeeklySlot,
} from '@tendnest/shared';
import { Temporal } from 'temporal-polyfill';
import { knownZone, Refusal } from '#platform';
import { sessionsBetween, sessionsFrom, type Timetable } from './recurrence.rules';

export const FURTHEST_START_MS = 2 * 366 * DAY_MS;
const HAS_OFFSET = /(Z|[+-]\d\d:\d\d)$/;
/** No clock change makes a day shorter than this, so shorter sessions never meet. */
const SHORTEST_DAY_MINUTES = 22 * 60;

interface JobTime {
  exact: Temporal.ZonedDateTime;
  /** As it was asked for, even where the clocks skip it. */
  wall: Temporal.PlainDateTime;
}

const distinct = (weekdays: number[]): number[] => [...new Set(weekdays)].sort();
const inOrderOfWeek = (a: WeeklySlot, b: WeeklySlot): number =>
  a.weekday - b.weekday || a.startMin - b.startMin;

function readTime(text: string, timeZone: string): JobTime {
  if (HAS_OFFSET.test(text)) {
    const exact = Temporal.Instant.from(text).toZonedDateTimeISO(timeZone);
    return { exact, wall: exact.toPlainDateTime() };
  }
  const wall = Temporal.PlainDateTime.from(text);
  return { exact: wall.toZonedDateTime(timeZone), wall };
}

export function readInstant(text: string, timeZone: string): Date {
  return new Date(readTime(text, timeZone).exact.epochMilliseconds);
}

/** Calendars are kept this far ahead, and no further. */
export function assertWithinCalendar(start: Date | undefined, now: Date): void {
  if (start && start > shifted(now, FURTHEST_START_MS)) {
    throw Refusal.invalid({ start: 'Choose a start within the next two years' });
  }
}

function readMinutes(timing: JobTimingInput, start: JobTime): number {
  if (timing.end === undefined) {
    if (timing.durationMin) return timing.durationMin;
    throw Refusal.invalid({ durationMin: 'Say how long the care lasts, or when it ends' });
  }
  if (timing.durationMin) throw Refusal.invalid({ end: 'Give an end or a length, not both' });
  const end = readTime(timing.end, start.exact.timeZoneId);
  // A clock change during the first of many sessions must not set the length of them all.
  const length = timing.recurrence ? start.wall.until(end.wall) : start.exact.until(end.exact);
  const minutes = Math.round(length.total('minutes'));
  if (minutes <= 0) throw Refusal.invalid({ end: 'The end must come after the start' });
  if (!sessionMinutesField.safeParse(minutes).success) {
    throw Refusal.invalid({ end: SESSION_LENGTH_RULE });
  }
  return minutes;
}

function readPattern(
  timing: JobTimingInput,
  start: JobTime
): Pick<Timetable, 'durationMin' | 'weekdays' | 'visits' | 'fixedEnd'> {
  const { recurrence, end } = timing;
  const weekdays = recurrence?.weekdays ? distinct(recurrence.weekdays) : null;
  const visits = recurrence?.visits?.toSorted(inOrderOfWeek);
  if (!visits) {
    if (recurrence && !weekdays) {
      throw Refusal.invalid({ 'recurrence.weekdays': 'Choose at least one day' });
    }
    const fixedEnd = weekdays !== null && end !== undefined;
    return { durationMin: readMinutes(timing, start), weekdays, visits: null, fixedEnd };
  }
  if (end ?? timing.durationMin) {
    throw Refusal.invalid({
      'recurrence.visits': 'Visits have their own hours, so give no length',
    });
  }
  const visited = distinct(visits.map(({ weekday }) => weekday));
  if (weekdays && weekdays.join() !== visited.join()) {
    throw Refusal.invalid({ 'recurrence.visits': 'Give hours for each chosen day, and no other' });
  }
  const durationMin = Math.max(...visits.map(visitMinutes));
  return { durationMin, weekdays: visited, visits, fixedEnd: true };
}

function sessionsOverlap(timetable: Timetable): boolean {
  if (!timetable.visits && timetable.durationMin <= SHORTEST_DAY_MINUTES) return false;
  const { startsAt } = timetable;
  const { sessions } = sessionsBetween(timetable, startsAt, shifted(startsAt, 380 * DAY_MS));
  return sessions.some(({ end }, index) => end > (sessions[index + 1]?.start ?? end));
}

/** Turns the times that a client gave into a timetable with at least one session, or refuses. */
export function readTimetable(timing: JobTimingInput, zone: string): Timetable {
  const timeZone = knownZone(zone);
  const start = readTime(timing.start, timeZone);
  const asked: Timetable = {
    timeZone,
    startsAt: new Date(start.exact.epochMilliseconds),
    startTime: start.wall.toPlainTime().toString({ smallestUnit: 'second' }),
    ...readPattern(timing, start),
    repeatsUntil: timing.recurrence?.until ?? null,
  };
  const first = sessionsFrom(asked, asked.startsAt).next().value;
  if (!first) {
    throw Refusal.invalid({
      'recurrence.until': 'None of the chosen days falls between the first and the last day',
    });
  }
  if (sessionsOverlap(asked)) {
    const length = timing.end ? 'end' : 'durationMin';
    throw Refusal.invalid({
      [asked.visits ? 'recurrence.visits' : length]:
        'Each session must end before the next starts, also when the clocks change',
    });
  }
  return { ...asked, startsAt: first.start };
}
