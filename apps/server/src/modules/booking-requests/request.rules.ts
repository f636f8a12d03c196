import {
  heldAtConfirmation,
  REQUEST_WAIT_MS,
  shifted,
  type bookingRequestRoutes,
  type Interval,
  type RouteOutput,
} from '@tendnest/shared';
import { overlap } from '#modules/availability';
import { firstTwelveWeeks, quoteOf, type Job, type Timetable } from '#modules/jobs';
import { newId, Refusal } from '#platform';
import type { BookingRequest, SessionMarks } from './booking-request.entity';

type Marks = BookingRequest['sessions'];

/** Leaves out the sessions for which the caregiver is busy, and picks those to hold now. */
export function markSessions(
  timetable: Timetable & { id?: string },
  busy: Interval[],
  now: Date
): Marks {
  const marks: Marks = {};
  const free: Interval[] = [];
  for (const session of firstTwelveWeeks(timetable, timetable.startsAt).sessions) {
    if (!busy.some((stretch) => overlap(stretch, session))) free.push(session);
    else marks[session.start.toISOString()] = { leftOut: true };
  }
  for (const [index, { start }] of heldAtConfirmation(free, now).entries()) {
    // As in quick care, the provider knows the first hold by the request's id.
    marks[start.toISOString()] = { heldAs: (index === 0 && timetable.id) || newId() };
  }
  return marks;
}

function withMarks(sessions: Interval[], marks: Marks): (Interval & SessionMarks)[] {
  const byStart = new Map(Object.entries(marks).map(([start, mark]) => [Date.parse(start), mark]));
  return sessions.map(({ start, end }) => ({ start, end, ...byStart.get(start.getTime()) }));
}

export function markedTimes(
  timetable: Timetable,
  marks: Marks,
  from = timetable.startsAt
): (Interval & SessionMarks)[] {
  return withMarks(firstTwelveWeeks(timetable, from).sessions, marks);
}

export function wantedTimes(timetable: Timetable, marks: Marks): (Interval & SessionMarks)[] {
  return markedTimes(timetable, marks).filter(({ leftOut }) => !leftOut);
}

export function requestQuote(
  job: Timetable & { rate: number },
  marks: Marks
): RouteOutput<typeof bookingRequestRoutes.quote> {
  const { sessions, nextStart } = firstTwelveWeeks(job, job.startsAt);
  const times = withMarks(sessions, marks);
  const held = times.filter(({ heldAs }) => heldAs);
  return { ...quoteOf(job, times, nextStart !== null), held: quoteOf(job, held, false).total };
}

/** Whoever is asked has a day, or until the first session starts. */
export function answerBy(job: Job, { sessions }: BookingRequest, now: Date): Date {
  const start = wantedTimes(job, sessions)[0]?.start ?? now;
  const tomorrow = shifted(now, REQUEST_WAIT_MS);
  return start < tomorrow ? start : tomorrow;
}

/** A deadline counts from its instant, whether or not the sweep has reached it. */
export function assertUnanswered({ status, expiresAt }: Job, now: Date): void {
  if (status === 'requested' && expiresAt && expiresAt > now) return;
  throw Refusal.conflict(
    'request_over',
    status === 'filled' ? 'This request has become a booking.' : 'This request is no longer open.'
  );
}
