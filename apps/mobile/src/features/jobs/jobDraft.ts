import {
  calendarDayAfter,
  calendarDayOf,
  DAY_MINUTES,
  DAY_MS,
  instantOn,
  jobInput,
  minuteOfDayOf,
  rateFor,
  withFallback,
  type CaregiverSummaryReply,
  type careNeedInput,
  type CareType,
  type Family,
  type OwnJobDetail,
  type WeeklySlot,
} from '@tendnest/shared';
import type { DefaultValues } from 'react-hook-form';
import { z } from 'zod';
import { searchedFor } from '@/features/browse';
import { usualDependantIds } from '@/features/family';

type JobBody = z.input<typeof jobInput>;

/** The form keeps what was entered for every kind of job, so that switching loses nothing. */
export interface JobDraft extends JobBody {
  lengthBy: 'duration' | 'end' | 'visits';
  durationMin: number;
  end: string;
  recurrence: { weekdays: number[]; until: string | null; visits?: WeeklySlot[] };
  /** Takes the place of `start` where each day has its own hours. */
  firstDay: string;
}

const ROLES: Record<CareType, string> = withFallback(
  {
    nanny: 'Nanny',
    babysitter: 'Babysitter',
    pet: 'Pet sitter',
    elder: 'Elder carer',
  },
  'Caregiver'
);

/** What the job is called unless its client gives it a title. */
export function usualTitle({
  careType,
  kind,
  recurrence: { weekdays },
}: Pick<JobDraft, 'careType' | 'kind' | 'recurrence'>): string {
  if (kind === 'one_off' || weekdays.length === 0) return `${ROLES[careType]} needed`;
  return `${ROLES[careType]}, ${weekdays.length === 1 ? 'once' : `${weekdays.length} days`} a week`;
}

export function jobBodyOf(draft: JobDraft): JobBody {
  const { lengthBy, durationMin, end, firstDay, recurrence, title, ...rest } = draft;
  const { weekdays, until } = recurrence;
  const described = { ...rest, title: title.trim() || usualTitle(draft) };
  if (lengthBy === 'visits') return { ...described, start: `${firstDay}T00:00`, recurrence };
  return {
    ...described,
    ...(lengthBy === 'end' ? { end } : { durationMin }),
    recurrence: rest.kind === 'one_off' ? null : { weekdays, until },
  };
}

/** An end keeps its time of day, and moves by as many days as its start does. */
export function movedEnd(end: string, from: Date, to: Date, timeZone?: string): string {
  const dayOf = (instant: Date): number => Date.parse(calendarDayOf(instant, timeZone)) / DAY_MS;
  const day = calendarDayAfter(calendarDayOf(end, timeZone), dayOf(to) - dayOf(from));
  return instantOn(day, minuteOfDayOf(end, timeZone), timeZone).toISOString();
}

export function usualStartMinute(careType: CareType): number {
  return (careType === 'nanny' ? 8 : 18) * 60;
}

/** The visits of the chosen days. A day with none gets the hours that the draft has so far. */
export function visitsOf(draft: JobDraft, timeZone?: string): WeeklySlot[] {
  const { careType, start, durationMin, recurrence } = draft;
  const { weekdays, visits = [] } = recurrence;
  const startMin = start ? minuteOfDayOf(start, timeZone) : usualStartMinute(careType);
  const on = (day?: number): WeeklySlot[] => visits.filter(({ weekday }) => weekday === day);
  const usual = visits[0]
    ? on(visits[0].weekday)
    : [{ startMin, endMin: (startMin + durationMin) % DAY_MINUTES }];
  return weekdays.flatMap((weekday) =>
    on(weekday).length > 0 ? on(weekday) : usual.map((hours) => ({ ...hours, weekday }))
  );
}

export const jobDraftSchema = z.custom<JobDraft>().transform(jobBodyOf).pipe(jobInput);

export interface Prefill {
  family: Family;
  earlier?: OwnJobDetail;
  invitee?: CaregiverSummaryReply;
}

type Pattern = Pick<JobDraft, 'kind' | 'durationMin' | 'recurrence'>;

const AN_EVENING: Pattern = {
  kind: 'one_off',
  durationMin: 180,
  recurrence: { weekdays: [], until: null },
};
const A_WORKING_WEEK: Pattern = {
  kind: 'long_term',
  durationMin: 480,
  recurrence: { weekdays: [1, 2, 3, 4, 5], until: null },
};

const usualPattern = (careType?: CareType): Pattern =>
  careType === 'nanny' ? A_WORKING_WEEK : AN_EVENING;

/** The draft for another type of care. Its times and rate follow, unless the client has begun on them. */
export function withCareType(
  draft: JobDraft,
  careType: CareType,
  invitee: Prefill['invitee']
): JobDraft {
  const isHerRate = invitee && draft.rate === rateFor(invitee, draft.careType);
  const rate = isHerRate ? rateFor(invitee, careType) : draft.rate;
  const usual = usualPattern(draft.careType);
  const isUntouched =
    draft.start === '' &&
    draft.kind === usual.kind &&
    draft.durationMin === usual.durationMin &&
    draft.recurrence.weekdays.join() === usual.recurrence.weekdays.join() &&
    !draft.recurrence.until;
  return { ...draft, ...(isUntouched && usualPattern(careType)), careType, rate };
}

/**
 * Starts from an earlier job if there is one, and else from the family and whoever is invited.
 * `wanted` lists the likeliest types of care first.
 */
export function firstNeed(
  { family: { profile, dependants }, earlier, invitee }: Prefill,
  wanted: CareType[]
): Partial<z.input<typeof careNeedInput>> & { durationMin: number } {
  const inCommon = wanted.find((type) => invitee?.careTypes.includes(type) ?? true);
  const careType = earlier?.careType ?? inCommon ?? invitee?.careTypes[0] ?? 'babysitter';
  return {
    careType,
    description: earlier?.description ?? '',
    dependantIds:
      earlier?.dependants.map(({ id }) => id) ?? usualDependantIds(dependants, careType),
    address: earlier?.address ?? profile?.address,
    rate: earlier?.rate ?? (invitee && rateFor(invitee, careType)) ?? profile?.budgetPerHour ?? '',
    durationMin: earlier?.durationMin ?? AN_EVENING.durationMin,
  };
}

export function firstDraft(prefill: Prefill): DefaultValues<JobDraft> {
  const { family, earlier, invitee } = prefill;
  // An invitation takes up what the client was searching for.
  const search = invitee && searchedFor();
  const need = firstNeed(prefill, [search?.careType ?? [], family.profile?.careTypes ?? []].flat());
  const blank = {
    ...need,
    ...(search?.near && !earlier && { address: undefined }),
    title: '',
    start: '',
    end: '',
    firstDay: '',
    lengthBy: 'duration',
  } as const;
  if (earlier) {
    const visits = earlier.recurrence?.visits ?? [];
    return {
      ...blank,
      kind: earlier.kind,
      title: earlier.urgent ? '' : earlier.title,
      lengthBy: visits.length > 0 ? 'visits' : 'duration',
      recurrence: { weekdays: earlier.recurrence?.weekdays ?? [], until: null, visits },
    };
  }
  if (search?.start && search.durationMin && Date.parse(search.start) > Date.now()) {
    const { start, durationMin, weekdays } = search;
    const pattern = weekdays?.length
      ? { ...A_WORKING_WEEK, recurrence: { ...A_WORKING_WEEK.recurrence, weekdays } }
      : AN_EVENING;
    return { ...blank, ...pattern, start, durationMin };
  }
  return { ...blank, ...usualPattern(need.careType) };
}

/** A job as it stands, with its dates. */
export function currentDraft(family: Family, job: OwnJobDetail): DefaultValues<JobDraft> {
  const { start, durationMin, recurrence, timeZone } = job;
  const copy = firstDraft({ family, earlier: job });
  const firstDay = calendarDayOf(start, timeZone);
  const end = instantOn(firstDay, minuteOfDayOf(start, timeZone) + durationMin, timeZone);
  return {
    ...copy,
    start,
    firstDay,
    ...(recurrence?.fixedEnd && !recurrence.visits && { lengthBy: 'end', end: end.toISOString() }),
    recurrence: { ...copy.recurrence, until: recurrence?.until ?? null },
  };
}
