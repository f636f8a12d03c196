import { daysText, type CalendarFit } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Notice, TravelWarning } from '@/components';

export type WarnedOffer = Partial<CalendarFit> & { timeZone: string };

const CLASHES = [
  { reason: 'time_off', title: 'You have time off then' },
  { reason: 'booked', title: 'You have another session then' },
] as const;

/** What in a caregiver's own calendar stands in the way of a job. */
export function CalendarWarnings({ offer }: { offer: WarnedOffer }): ReactElement {
  const { clashes = [], tightJourneys = [], timeZone } = offer;
  return (
    <>
      {CLASHES.map(({ reason, title }) => {
        const times = clashes.filter((clash) => clash.reason === reason);
        return (
          times.length > 0 && (
            <Notice key={reason} tone="warning" title={title}>
              {`You can't be booked for ${daysText(times, timeZone)}.`}
            </Notice>
          )
        );
      })}
      <TravelWarning journeys={tightJourneys} timeZone={timeZone} />
    </>
  );
}
