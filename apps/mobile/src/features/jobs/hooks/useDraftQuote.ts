import { quoteRoute, type JobQuote } from '@tendnest/shared';
import { useWatch } from 'react-hook-form';
import { useSettled, type SchemaForm } from '@/components';
import { useHasConnection } from '@/services';
import { useQuote } from '@/services/api/endpoints/jobs';
import { jobBodyOf, type JobDraft } from '../jobDraft';

export interface DraftInZone {
  form: SchemaForm<JobDraft>;
  timeZone: string | undefined;
}

/** The server's price for the draft as it stands, once it says enough to be priced. */
export function useDraftQuote({ form, timeZone }: DraftInZone): {
  quote?: JobQuote;
  error?: Error;
  awaitsConnection?: boolean;
} {
  const priced = useWatch({
    control: form.control,
    compute: (draft: JobDraft) => {
      const { rate, start, end, durationMin, recurrence } = jobBodyOf(draft);
      return JSON.stringify({ rate, start, end, durationMin, recurrence });
    },
  });
  const body = { ...JSON.parse(useSettled(priced)), timeZone };
  const enabled = quoteRoute.body.safeParse(body).success;
  const { data, error, isPaused } = useQuote({ body }, { enabled });
  const isOnline = useHasConnection();
  if (!enabled) return {};
  if (isPaused && !isOnline) return { awaitsConnection: true };
  return error ? { error } : { quote: data };
}
