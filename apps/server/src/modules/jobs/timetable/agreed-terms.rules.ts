import { DAY_MINUTES, DAY_MS, MINUTE_MS, visitMinutes, type WeeklySlot } from '@tendnest/shared';
import { instantAt, wallTimeOf } from './wall-clock.rules';

/** How sessions depart from the time that they had. What is left out stays. */
export interface Retiming {
  days: number;
  /** On the local clocks. */
  intoDayMs?: number;
  durationMin?: number;
}

/** By `nameOfHours`, so that moving the morning walk leaves the evening one alone. */
export type Retimings = Partial<Record<string, Retiming>>;

/** What the two sides of a job's booking, if it has one, have agreed for its later sessions. */
export interface Agreed {
  agreed: { rate: number; retimings: Retimings } | null;
}

interface Terms {
  rate: number;
  start: Date;
  durationMin: number;
  timeZone: string;
  recurrence: { weekdays: number[]; visits?: WeeklySlot[] | null } | null;
}

/** A timetable with no visits of their own has the same hours every day. */
export function nameOfHours(visit?: WeeklySlot): string {
  return visit ? `${visit.startMin}-${visit.endMin}` : 'all';
}

const weekdayAfter = (weekday: number, days: number): number => (((weekday + days) % 7) + 7) % 7;

const inOrder = (weekdays: number[]): number[] => [...new Set(weekdays)].sort((a, b) => a - b);

function retimedVisit(visit: WeeklySlot, retiming?: Retiming): WeeklySlot {
  if (!retiming) return visit;
  const { days, intoDayMs, durationMin = visitMinutes(visit) } = retiming;
  const startMin = intoDayMs === undefined ? visit.startMin : Math.floor(intoDayMs / MINUTE_MS);
  // A visit cannot describe a whole day or more.
  const endMin = (startMin + Math.min(durationMin, DAY_MINUTES - 1)) % DAY_MINUTES;
  return { weekday: weekdayAfter(visit.weekday, days), startMin, endMin };
}

/** A job with the rate and weekly hours that its booking now has, in place of those posted. */
export function asAgreed<Job extends Terms & Agreed>(posted: Job): Job {
  if (!posted.agreed) return posted;
  const { rate, retimings } = posted.agreed;
  const job = { ...posted, rate };
  const { recurrence, timeZone } = job;
  if (recurrence?.visits) {
    const visits = recurrence.visits.map((visit) =>
      retimedVisit(visit, retimings[nameOfHours(visit)])
    );
    const weekdays = inOrder(visits.map(({ weekday }) => weekday));
    const durationMin = Math.max(...visits.map(visitMinutes));
    return { ...job, durationMin, recurrence: { ...recurrence, weekdays, visits } };
  }
  const retiming = retimings[nameOfHours()];
  if (!recurrence || !retiming) return job;
  const wall = wallTimeOf(job.start, timeZone);
  const { days, intoDayMs = wall % DAY_MS, durationMin = job.durationMin } = retiming;
  const start = instantAt(wall - (wall % DAY_MS) + intoDayMs, timeZone);
  const weekdays = inOrder(recurrence.weekdays.map((weekday) => weekdayAfter(weekday, days)));
  return { ...job, start, durationMin, recurrence: { ...recurrence, weekdays } };
}
