import {
  amountForMinutes,
  bookingRequestRoutes,
  centsToDecimal,
  hourlyRateField,
  minutesOf,
  sessionMinutesField,
  type JobQuote,
} from '@tendnest/shared';
import { useRequestQuote } from '@/services/api/endpoints/bookingRequests';
import { clockMinutesOf, jobOf, sessionOn, type RequestDraft } from '../requestDraft';

interface DraftCost {
  /** What sending the request holds. Missing until that is known. */
  held?: string;
  quote?: JobQuote;
  problem?: string;
  error?: Error;
}

/** One session is priced on the phone. Weekly care depends on the caregiver's calendar. */
export function useDraftCost(
  draft: RequestDraft,
  caregiverId: string,
  timeZone?: string
): DraftCost {
  const { rate, start, durationMin, end, recurrence } = jobOf(draft);
  const body = { rate, start, durationMin, end, recurrence, caregiverId, timeZone: timeZone ?? '' };
  const reading = bookingRequestRoutes.quote.body.safeParse(body);
  const {
    data: quote,
    error,
    isPaused,
  } = useRequestQuote({ body }, { enabled: draft.repeats && reading.success });
  const fault =
    sessionMinutesField.safeParse(clockMinutesOf(draft)).error ?? (draft.day && reading.error);
  if (fault) return { problem: fault.issues[0]?.message };
  if (!draft.repeats) {
    const cents = hourlyRateField.safeParse(rate).data;
    const minutes = draft.day
      ? minutesOf(sessionOn(draft.day, draft, timeZone))
      : clockMinutesOf(draft);
    return cents ? { held: centsToDecimal(amountForMinutes(cents, minutes)) } : {};
  }
  if (isPaused) return { problem: 'The cost shows once you connect.' };
  return error ? { error } : { quote, held: quote?.held };
}
