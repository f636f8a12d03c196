import { HOUR_MS, MINUTE_MS, shifted } from '@tendnest/shared';
import type { SessionReminder } from './session-reminder.entity';

/** The first comes an hour before cancelling stops being free. */
const LEADS = [
  { ahead: 'day', leadMs: 25 * HOUR_MS },
  { ahead: 'hour', leadMs: HOUR_MS },
] as const;

/** Nobody needs reminding of what they have only just agreed. */
const FRESH_MS = 30 * MINUTE_MS;

export function reminderAfter(now: Date, startsAt: Date): Omit<SessionReminder, 'id'> | undefined {
  return LEADS.map(({ ahead, leadMs }) => ({ ahead, dueAt: shifted(startsAt, -leadMs) })).find(
    ({ dueAt }) => dueAt > shifted(now, FRESH_MS)
  );
}
