import {
  daysText,
  distanceText,
  durationText,
  type CalendarFit,
  type DistanceUnit,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import { useDistanceUnit } from '@/services';
import { Notice } from './Notice';

type Journey = CalendarFit['tightJourneys'][number];

interface Props {
  journeys: Journey[];
  timeZone: string;
}

function journeyText({ other, distanceM, gapMin, travelMin }: Journey, unit: DistanceUnit): string {
  const gap = gapMin === 0 ? 'no time' : durationText(gapMin);
  return `Your session ${other} this one is about ${distanceText(distanceM, unit)} away. You'd have ${gap} for a journey of about ${durationText(travelMin)}`;
}

export function TravelWarning({ journeys, timeZone }: Props): ReactElement | null {
  const unit = useDistanceUnit();
  const [tight, ...alsoTight] = journeys;
  if (!tight) return null;
  return (
    <Notice tone="warning" icon="car" title="You may not get there in time">
      {`${journeyText(tight, unit)} on ${daysText([tight], timeZone)}.`}
      {alsoTight.length > 0 && ` It is also tight on ${daysText(alsoTight, timeZone)}.`}
    </Notice>
  );
}
