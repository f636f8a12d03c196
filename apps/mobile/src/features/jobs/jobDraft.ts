import {
  jobInput,
  type CaregiverSummaryReply,
  type careNeedInput,
  type CareType,
  type Family,
  type OwnJobDetail,
} from '@tendnest/shared';
import type { DefaultValues } from 'react-hook-form';
import { z } from 'zod';
import { searchedFor } from '@/features/browse';
import { usualDependantIds } from '@/features/family';

type JobBody = z.input<typeof jobInput>;

/** The form keeps what was entered for every kind of job, so that switching loses nothing. */
export interface JobDraft extends JobBody {
  lengthBy: 'duration' | 'end';
  durationMin: number;
  end: string;
  recurrence: { weekdays: number[]; until: string | null };
}

const ROLES: Record<CareType, string> = {
  nanny: 'Nanny',
  babysitter: 'Babysitter',
  pet: 'Pet sitter',
  elder: 'Elder carer',
};

/** What the job is called unless its client gives it a title. */
export function usualTitle({ careType, kind, recurrence: { weekdays } }: JobDraft): string {
  if (kind === 'one_off' || weekdays.length === 0) return `${ROLES[careType]} needed`;
  return `${ROLES[careType]}, ${weekdays.length === 1 ? 'once' : `${weekdays.length} days`} a week`;
}

export function jobBodyOf(draft: JobDraft): JobBody {
  const { lengthBy, durationMin, end, recurrence, title, ...rest } = draft;
  return {
    ...rest,
    ...(lengthBy === 'end' ? { end } : { durationMin }),
    title: title.trim() || usualTitle(draft),
    recurrence: rest.kind === 'one_off' ? null : recurrence,
  };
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

/** The draft for another type of care. Its times follow, unless the client has begun on them. */
export function withCareType(draft: JobDraft, careType: CareType): JobDraft {
  const usual = usualPattern(draft.careType);
  const isUntouched =
    draft.start === '' &&
    draft.kind === usual.kind &&
    draft.durationMin === usual.durationMin &&
    draft.recurrence.weekdays.join() === usual.recurrence.weekdays.join() &&
    !draft.recurrence.until;
  return { ...draft, ...(isUntouched && usualPattern(careType)), careType };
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
    rate: earlier?.rate ?? invitee?.hourlyRate ?? profile?.budgetPerHour ?? '',
    durationMin: earlier?.durationMin ?? AN_EVENING.durationMin,
  };
}

export function firstDraft(prefill: Prefill): DefaultValues<JobDraft> {
  const { family, earlier, invitee } = prefill;
  // An invitation takes up what the client was searching for.
  const search = invitee && searchedFor();
  const need = firstNeed(prefill, [search?.careType ?? [], family.profile?.careTypes ?? []].flat());
  const blank = { ...need, title: '', start: '', end: '', lengthBy: 'duration' } as const;
  if (earlier) {
    return {
      ...blank,
      kind: earlier.kind,
      title: earlier.urgent ? '' : earlier.title,
      recurrence: { weekdays: earlier.recurrence?.weekdays ?? [], until: null },
    };
  }
  if (search?.start && search.durationMin && Date.parse(search.start) > Date.now()) {
    return { ...blank, ...AN_EVENING, start: search.start, durationMin: search.durationMin };
  }
  return { ...blank, ...usualPattern(need.careType) };
}
