import {
  calendarDayOf,
  careTypeNames,
  jobInput,
  MINUTE_MS,
  minuteOfDayOf,
  rateFor,
  type Address,
  type careNeedInput,
  type CareType,
  type Family,
  type Regular,
} from '@tendnest/shared';
import type { DefaultValues } from 'react-hook-form';
import { z } from 'zod';
import { searchedFor } from '@/features/browse';
import { firstNeed, usualStartMinute, usualTitle } from '@/features/jobs';
import { areFarApart, isSamePlace } from '@/features/places';

export interface RequestDraft extends z.input<typeof careNeedInput> {
  day: string;
  startMin: number;
  durationMin: number;
  repeats: boolean;
  recurrence: { weekdays: number[]; until: string | null };
  /** The hold that the button names. */
  expectedCost?: string;
}

export function jobOf(draft: RequestDraft): z.input<typeof jobInput> {
  const { day, startMin, repeats, recurrence, expectedCost, ...need } = draft;
  const repeating = recurrence.until ? 'recurring' : 'long_term';
  const kind = repeats ? repeating : 'one_off';
  return {
    ...need,
    kind,
    title: repeats ? usualTitle({ ...draft, kind }) : careTypeNames[need.careType],
    start: day + new Date(startMin * MINUTE_MS).toISOString().slice(10, 16),
    recurrence: repeats ? recurrence : null,
  };
}

export const requestDraftSchema = z.custom<RequestDraft>().transform(jobOf).pipe(jobInput);

/** What the family paid last time for such care, unless the caregiver now asks for more. */
export function rateToOffer(caregiver: Regular, careType: CareType): string {
  const { lastTime } = caregiver;
  const asked = rateFor(caregiver, careType);
  const paid = lastTime?.careType === careType ? lastTime.rate : asked;
  return Number(paid) > Number(asked) ? paid : asked;
}

export type LikelyPlaces = Record<'home' | 'last', Address>;

/** Where last time was not at today's home, only the family knows if it has moved or was visiting. */
export function placesToChooseFrom(
  { profile }: Family,
  { lastTime }: Regular
): LikelyPlaces | undefined {
  if (!profile || !lastTime || isSamePlace(profile.address, lastTime.address)) return undefined;
  return { home: profile.address, last: lastTime.address };
}

/** Whoever worked at a distant parent's cannot be wanted at home. */
const likelierPlace = ({ home, last }: LikelyPlaces): Address | undefined =>
  areFarApart(home, last) ? last : undefined;

/** Starts from last time, or else from the search, whose clocks are those of `searchZone`. */
export function firstRequest(
  family: Family,
  caregiver: Regular,
  searchZone: string | undefined
): DefaultValues<RequestDraft> {
  const { lastTime } = caregiver;
  const { careType: sought, start, durationMin, weekdays, near } = searchedFor();
  const wanted = [lastTime?.careType ?? [], sought ?? [], family.profile?.careTypes ?? []].flat();
  const { careType = 'babysitter', ...need } = firstNeed({ family, invitee: caregiver }, wanted);
  const stillHere = family.dependants
    .map(({ id }) => id)
    .filter((id) => lastTime?.careType === careType && lastTime.dependantIds.includes(id));
  const places = placesToChooseFrom(family, caregiver);
  const draft = {
    ...need,
    careType,
    ...(stillHere.length > 0 && { dependantIds: stillHere }),
    ...(places && { address: likelierPlace(places) }),
    ...(!lastTime && near && { address: undefined }),
    rate: rateToOffer(caregiver, careType),
    day: '',
    startMin: lastTime?.startMin ?? usualStartMinute(careType),
    durationMin: lastTime?.durationMin ?? need.durationMin,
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
