import { daysText, distanceText, durationText, type CalendarFit } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Notice } from './Notice';

type Journey = CalendarFit['tightJourneys'][number];

interface Props {
  journeys: Journey[];
  timeZone: string;
}

function journeyText({ other, distanceM, gapMin, travelMin }: Journey): string {
  const gap = gapMin === 0 ? 'no time' : durationText(gapMin);
  return `Your session ${other} this one is about ${distanceText(distanceM)} away. You'd have ${gap} for a journey of about ${durationText(travelMin)}`;
}

export function TravelWarning({ journeys, timeZone }: Props): ReactElement | null {
  const [tight, ...alsoTight] = journeys;
  if (!tight) return null;
  return (
    <Notice tone="warning" icon="car" title="You may not get there in time">
      {`${journeyText(tight)} on ${daysText([tight], timeZone)}.`}
      {alsoTight.length > 0 && ` It is also tight on ${daysText(alsoTight, timeZone)}.`}
    </Notice>
  );
}
