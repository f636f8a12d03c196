import {
  calendarDayOf,
  careTypeNames,
  DAY_MINUTES,
  instantOn,
  jobInput,
  MINUTE_MS,
  minuteOfDayOf,
  rateFor,
  shifted,
  type careNeedInput,
  type CareType,
  type Family,
  type Interval,
  type Regular,
} from '@tendnest/shared';
import type { DefaultValues } from 'react-hook-form';
import { z } from 'zod';
import { searchedFor } from '@/features/browse';
import { firstNeed, usualTitle } from '@/features/jobs';
import { firstHours } from './firstHours';
import { firstAddress } from './requestPlaces';

export interface RequestDraft extends z.input<typeof careNeedInput> {
  day: string;
  startMin: number;
  lengthBy: 'duration' | 'end';
  durationMin: number;
  endMin: number;
  repeats: boolean;
  recurrence: { weekdays: number[]; until: string | null };
  /** The hold that the button names. */
  expectedCost?: string;
}

/** A session's length on the clocks. An end that is not after the start falls on the next day. */
export function clockMinutesOf({ startMin, lengthBy, durationMin, endMin }: RequestDraft): number {
  if (lengthBy === 'duration') return durationMin;
  return endMin - startMin + (endMin <= startMin ? DAY_MINUTES : 0);
}

/** The session on that day. With an end time, a clock change alters its length. */
export function sessionOn(day: string, draft: RequestDraft, timeZone?: string): Interval {
  const start = instantOn(day, draft.startMin, timeZone);
  const end =
    draft.lengthBy === 'end'
      ? instantOn(day, draft.startMin + clockMinutesOf(draft), timeZone)
      : shifted(start, draft.durationMin * MINUTE_MS);
  return { start, end };
}

const clockTimeOn = (day: string, minutes: number): string =>
  day &&
  shifted(new Date(day), minutes * MINUTE_MS)
    .toISOString()
    .slice(0, 16);

export function jobOf(draft: RequestDraft): z.input<typeof jobInput> {
  const {
    day,
    startMin,
    lengthBy,
    durationMin,
    endMin,
    repeats,
    recurrence,
    expectedCost,
    ...need
  } = draft;
  const repeating = recurrence.until ? 'recurring' : 'long_term';
  const kind = repeats ? repeating : 'one_off';
  return {
    ...need,
    kind,
    title: repeats ? usualTitle({ ...draft, kind }) : careTypeNames[need.careType],
    start: clockTimeOn(day, startMin),
    ...(lengthBy === 'end'
      ? { end: clockTimeOn(day, startMin + clockMinutesOf(draft)) }
      : { durationMin }),
    recurrence: repeats ? recurrence : null,
  };
}

export const requestDraftSchema = z.custom<RequestDraft>().transform(jobOf).pipe(jobInput);

/** Whether the family has chosen more than a day, which one tap would bring back. */
export function hasOwnTerms(draft: RequestDraft, first: DefaultValues<RequestDraft>): boolean {
  const untouched = { ...draft, ...first, day: draft.day } as RequestDraft;
  return JSON.stringify(jobOf(draft)) !== JSON.stringify(jobOf(untouched));
}

/** What the family paid last time for such care, unless the caregiver now asks for more. */
export function rateToOffer(caregiver: Regular, careType: CareType): string {
  const { lastTime } = caregiver;
  const asked = rateFor(caregiver, careType);
  const paid = lastTime?.careType === careType ? lastTime.rate : asked;
  return Number(paid) > Number(asked) ? paid : asked;
}

/** Starts from last time, or else from the search, whose clocks are those of `searchZone`. */
export function firstRequest(
  family: Family,
  caregiver: Regular,
  searchZone: string | undefined
): DefaultValues<RequestDraft> {
  const { lastTime } = caregiver;
  const { careType: sought, start, durationMin, weekdays } = searchedFor();
  const wanted = [lastTime?.careType ?? [], sought ?? [], family.profile?.careTypes ?? []].flat();
  const { careType = 'babysitter', ...need } = firstNeed({ family, invitee: caregiver }, wanted);
  const stillHere = family.dependants
    .map(({ id }) => id)
    .filter((id) => lastTime?.careType === careType && lastTime.dependantIds.includes(id));
  const hours = lastTime ?? firstHours(careType, caregiver.usualWeek);
  const draft = {
    ...need,
    careType,
    ...(stillHere.length > 0 && { dependantIds: stillHere }),
    address: firstAddress(family, caregiver),
    rate: rateToOffer(caregiver, careType),
    day: '',
    startMin: hours.startMin,
    lengthBy: 'duration' as const,
    durationMin: hours.durationMin,
    repeats: false,
    recurrence: { weekdays: [], until: null },
  };
  if (lastTime || !start || !durationMin || Date.parse(start) <= Date.now()) return draft;
  // Someone new was found by searching for a time.
  return {
    ...draft,
    day: calendarDayOf(start, searchZone),
    startMin: minuteOfDayOf(start, searchZone),
    durationMin,
    ...(weekdays?.length && { repeats: true, recurrence: { weekdays, until: null } }),
  };
}
