import {
  distanceInMetres,
  minutesOf,
  type calendarFitSchema,
  type Interval,
  type Position,
} from '@tendnest/shared';
import type { z } from 'zod';

type TightJourney = z.output<typeof calendarFitSchema>['tightJourneys'][number];

/** 30 km an hour in a straight line, which is about 40 by road. */
const METRES_A_MINUTE = 500;
/** Positions are snapped, so places nearer than this may well be next door. */
const NEXT_DOOR_M = 1000;

/** Where `wanted` sessions at `place` leave too little time beside the `booked`, which are in order. */
export function tightJourneys(
  wanted: Interval[],
  place: Position,
  booked: (Interval & Position)[]
): TightJourney[] {
  return wanted.flatMap(({ start, end }) => {
    const check = (other: TightJourney['other'], at: Position, gap: Interval): TightJourney[] => {
      const distanceM = Math.round(distanceInMetres(place, at));
      const [gapMin, travelMin] = [minutesOf(gap), Math.ceil(distanceM / METRES_A_MINUTE / 5) * 5];
      const isTight = distanceM > NEXT_DOOR_M && gapMin < travelMin;
      return isTight ? [{ start, other, distanceM, gapMin, travelMin }] : [];
    };
    const before = booked.findLast((session) => session.end.getTime() <= start.getTime());
    const after = booked.find((session) => session.start.getTime() >= end.getTime());
    return [
      ...(before ? check('before', before, { start: before.end, end: start }) : []),
      ...(after ? check('after', after, { start: end, end: after.start }) : []),
    ];
  });
}
