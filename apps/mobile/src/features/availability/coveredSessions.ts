import type { TimeOffReply } from '@tendnest/shared';

/** The booked care that time off covers, whether or not it is on the schedule yet. */
export function coveredBy({ bookedSessions, laterSessions = [] }: TimeOffReply): {
  count: number;
  firstStart: string | undefined;
} {
  const [firstStart] = [
    ...bookedSessions.map(({ start }) => start),
    ...laterSessions.map((later) => later.firstStart),
  ].sort();
  const count = laterSessions.reduce((sum, later) => sum + later.count, bookedSessions.length);
  return { count, firstStart };
}
