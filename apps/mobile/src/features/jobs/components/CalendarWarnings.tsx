import { distanceText, durationText, type CalendarFit } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Notice } from '@/components';
import { daysText } from './SessionDates';

export type WarnedOffer = Partial<CalendarFit> & { timeZone: string };

const CLASHES = [
  { reason: 'time_off', title: 'You have time off then' },
  { reason: 'booked', title: 'You have another session then' },
] as const;

function journeyText({
  other,
  distanceM,
  gapMin,
  travelMin,
}: CalendarFit['tightJourneys'][number]): string {
  const gap = gapMin === 0 ? 'no time' : durationText(gapMin);
  return `Your session ${other} this one is about ${distanceText(distanceM)} away. You'd have ${gap} for a journey of about ${durationText(travelMin)}`;
}

/** What in a caregiver's own calendar stands in the way of a job. */
export function CalendarWarnings({ offer }: { offer: WarnedOffer }): ReactElement {
  const { clashes = [], tightJourneys = [], timeZone } = offer;
  const [tight, ...alsoTight] = tightJourneys;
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
      {tight && (
        <Notice tone="warning" icon="car" title="You may not get there in time">
          {`${journeyText(tight)} on ${daysText([tight], timeZone)}.`}
          {alsoTight.length > 0 && ` It is also tight on ${daysText(alsoTight, timeZone)}.`}
        </Notice>
      )}
    </>
  );
}
