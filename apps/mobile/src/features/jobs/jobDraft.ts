import {
  jobInput,
  type careNeedInput,
  type CaregiverSummaryReply,
  type Family,
  type OwnJobDetail,
} from '@tendnest/shared';
import type { DefaultValues } from 'react-hook-form';
import { z } from 'zod';
import { usualDependantIds } from '@/features/family';

type JobBody = z.input<typeof jobInput>;

/** The form keeps what was entered for every kind of job, so that switching loses nothing. */
export interface JobDraft extends JobBody {
  lengthBy: 'duration' | 'end';
  durationMin: number;
  end: string;
  recurrence: { weekdays: number[]; until: string | null };
}

export function jobBodyOf({ lengthBy, durationMin, end, recurrence, ...rest }: JobDraft): JobBody {
  return {
    ...rest,
    ...(lengthBy === 'end' ? { end } : { durationMin }),
    recurrence: rest.kind === 'one_off' ? null : recurrence,
  };
}

export const jobDraftSchema = z.custom<JobDraft>().transform(jobBodyOf).pipe(jobInput);

export interface Prefill {
  family: Family;
  earlier?: OwnJobDetail;
  invitee?: CaregiverSummaryReply;
}

/** Starts from an earlier job if there is one, and else from the family and whoever is invited. */
export function firstNeed({
  family: { profile, dependants },
  earlier,
  invitee,
}: Prefill): Partial<z.input<typeof careNeedInput>> & { durationMin: number } {
  const inCommon = profile?.careTypes.find((type) => invitee?.careTypes.includes(type) ?? true);
  const careType = earlier?.careType ?? inCommon ?? invitee?.careTypes[0] ?? 'babysitter';
  return {
    careType,
    description: earlier?.description ?? '',
    dependantIds:
      earlier?.dependants.map(({ id }) => id) ?? usualDependantIds(dependants, careType),
    address: earlier?.address ?? profile?.address,
    rate: earlier?.rate ?? invitee?.hourlyRate ?? profile?.budgetPerHour ?? '',
    durationMin: earlier?.durationMin ?? 180,
  };
}

export function firstDraft(prefill: Prefill): DefaultValues<JobDraft> {
  const { earlier } = prefill;
  return {
    ...firstNeed(prefill),
    kind: earlier?.kind ?? 'one_off',
    title: earlier && !earlier.urgent ? earlier.title : '',
    start: '',
    end: '',
    lengthBy: 'duration',
    recurrence: { weekdays: earlier?.recurrence?.weekdays ?? [], until: null },
  };
}
