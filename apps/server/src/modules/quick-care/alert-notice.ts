import { careTypeNames, dayAndTimeText, durationText } from '@tendnest/shared';
import { quoteFor, type Job } from '#modules/jobs';
import type { NoticeWithSubject } from '#modules/notifications';
import type { CurrencyService } from '#platform';
import { isWantedNow } from './quick-care.rules';

/** The end of an alert, which is true only while its request is open. */
export const ALERT_CALL = 'The first to accept is booked.';

export function alertNotice(
  job: Job,
  now: Date,
  currency: CurrencyService,
  readerZone: string
): NoticeWithSubject {
  const length = durationText(job.durationMin);
  const when = isWantedNow(job, now)
    ? `As soon as possible, for ${length}`
    : `${length} from ${dayAndTimeText(job.startsAt, job.timeZone, readerZone)}`;
  const pay = currency.text(quoteFor(job, job.startsAt).caregiverTotal);
  return {
    kind: 'quick_care_alert',
    title: `${careTypeNames[job.careType]} needed near you`,
    body: `${when}. You take home ${pay}. ${ALERT_CALL}`,
    subject: { type: 'quick_care', id: job.id },
    urgent: true,
    alert: 'quick_care',
    deadline: job.expiresAt ?? now,
    aboutId: job.id,
  };
}
