import {
  countText,
  daysOfWeekText,
  dayText,
  durationText,
  firstNameOf,
  MINUTE_MS,
  minuteOfDayText,
  nearDayText,
  shifted,
  timeRangeText,
  UNKNOWN_STATUS,
  weekdaysInOrder,
  type ApplicationStatus,
  type JobStatus,
  type JobSummary,
  type OwnJob,
  type Tone,
  type WeeklySlot,
} from '@tendnest/shared';
import { otherZoneName } from '@/features/availability';

export interface StatusPillLook {
  label: string;
  tone: Tone;
}

export const SESSION_LENGTH_WAYS = [
  { value: 'duration', label: 'Number of hours' },
  { value: 'end', label: 'End time' },
] as const;

/** A line for each set of days that share their hours. */
function visitsText(visits: WeeklySlot[], timeZone: string): string {
  const daysByHours = new Map<string, number[]>();
  for (const day of weekdaysInOrder()) {
    const hours = visits
      .filter(({ weekday }) => weekday === day)
      .map(({ startMin, endMin }) => `${minuteOfDayText(startMin)} – ${minuteOfDayText(endMin)}`)
      .join(' and ');
    if (hours) daysByHours.set(hours, [...(daysByHours.get(hours) ?? []), day]);
  }
  const lines = [...daysByHours].map(([hours, days]) => `${daysOfWeekText(days)} · ${hours}`);
  const zone = otherZoneName(timeZone);
  return lines.join('\n') + (zone ? `, ${zone}` : '');
}

/** "Tomorrow · 9:00 AM – 12:00 PM", "Mon to Fri · 8:00 AM – 4:00 PM" or "Now · 2 h". */
export function whenText(job: JobSummary, now: Date): string {
  const { durationMin, recurrence, timeZone, urgent, status } = job;
  const start = new Date(job.start);
  const isLooking = status === 'open' || status === 'awaiting_hold';
  if (urgent && isLooking && (start <= now || job.start <= job.createdAt)) {
    return `As soon as possible · ${durationText(durationMin)}`;
  }
  if (recurrence?.visits) return visitsText(recurrence.visits, timeZone);
  const days = recurrence ? daysOfWeekText(recurrence.weekdays) : nearDayText(start, timeZone, now);
  return `${days} · ${timeRangeText(start, shifted(start, durationMin * MINUTE_MS), timeZone)}`;
}

export function spanText({ start, recurrence, timeZone }: JobSummary): string {
  const first = dayText(start, timeZone);
  return recurrence?.until ? `${first} to ${dayText(recurrence.until)}` : `From ${first}, ongoing`;
}

export function jobStatusPill(job: OwnJob): StatusPillLook {
  const { status, hire, applicantCount, urgent } = job;
  if (hire?.confirmed)
    return { label: `Booked with ${firstNameOf(hire.caregiver)}`, tone: 'success' };
  if (hire) return { label: 'Confirm and pay to book', tone: 'warning' };
  if (status === 'awaiting_hold') return { label: 'Waiting for your card', tone: 'warning' };
  if (status === 'closed') return { label: 'Closed', tone: 'neutral' };
  if (status === 'expired') return { label: 'Expired', tone: 'neutral' };
  if (status === 'requested') return { label: 'Waiting for an answer', tone: 'info' };
  if (status !== 'open') return UNKNOWN_STATUS;
  if (urgent) return { label: 'Looking for someone', tone: 'urgent' };
  return applicantCount > 0
    ? { label: `Open · ${countText(applicantCount, 'applicant')}`, tone: 'action' }
    : { label: 'Open', tone: 'info' };
}

/** Where an application stands, as its caregiver reads it. */
export function applicationStatusPill(
  status: ApplicationStatus | undefined,
  jobStatus: JobStatus,
  booked: boolean
): StatusPillLook {
  if (booked) return { label: 'Booked', tone: 'success' };
  if (status === 'withdrawn') return { label: 'Withdrawn', tone: 'neutral' };
  if (status === 'declined') return { label: 'Not chosen', tone: 'neutral' };
  if (jobStatus === 'filled') {
    return status === 'accepted'
      ? { label: 'Accepted · the family is confirming', tone: 'warning' }
      : { label: 'Filled by someone else', tone: 'neutral' };
  }
  if (jobStatus !== 'open') return { label: 'No longer open', tone: 'neutral' };
  return status === 'invited'
    ? { label: 'Invited · needs your answer', tone: 'action' }
    : { label: 'Applied', tone: 'info' };
}
