import { isDeepStrictEqual } from 'node:util';
import { tagsFitting, type ClaimEntry } from '@tendnest/shared';
import { Temporal } from 'temporal-polyfill';
import type { Claim } from './claim.entity';

/** What every claim but a verified one has. */
export const UNCHECKED = { checkedBy: null, checkedOn: null, needsReview: false };

/** Pending or verified, as against rejected or expired. */
export function isStanding({ status }: Pick<Claim, 'status'>): boolean {
  return status === 'submitted' || status === 'verified';
}

/** Roles and certificates are listed on the profile, even while they are pending. */
export function isListed({ kind }: Pick<Claim, 'kind'>): boolean {
  return kind === 'experience' || kind === 'certification';
}

/** Its files are erased once they have served. */
export function isConfidential({ kind }: Pick<Claim, 'kind'>): boolean {
  return kind === 'identity' || kind === 'background_report';
}

const aYearAfter = (day: string): string =>
  Temporal.PlainDate.from(day).add({ years: 1 }).toString();

/** Why an entry can't be true today, by field. */
export function objectionTo(entry: ClaimEntry, today: string): Record<string, string> | undefined {
  if (entry.kind === 'certification' && entry.expiresOn !== null && entry.expiresOn <= today) {
    return { expiresOn: 'This has already expired. Add the renewed certificate' };
  }
  if (entry.kind === 'background_report') {
    if (entry.issuedOn > today) return { issuedOn: "The date can't be in the future" };
    if (aYearAfter(entry.issuedOn) <= today) {
      return { issuedOn: 'A report counts for one year. Add a newer one' };
    }
  }
  if (entry.kind === 'experience') {
    if (entry.startMonth > today) return { startMonth: "The start can't be in the future" };
    if (entry.endMonth !== null && entry.endMonth > today) {
      return { endMonth: "The end can't be in the future" };
    }
  }
  return undefined;
}

/** The columns that an entry sets. A type or tags that it leaves out stay as they were. */
export function statedBy(entry: ClaimEntry, earlier?: Claim): Partial<Claim> {
  switch (entry.kind) {
    case 'experience':
      return { ...entry, tags: tagsFitting(entry.careType, entry.tags ?? earlier?.tags ?? []) };
    case 'certification':
      return {
        ...entry,
        certificateType: entry.certificateType ?? earlier?.certificateType ?? null,
      };
    case 'identity':
      return { ...entry, title: 'Identity' };
    case 'background_report':
      return { ...entry, title: 'Background report', expiresOn: aYearAfter(entry.issuedOn) };
  }
}

/** A repeated request, or a save that changes nothing, must cost no badge and no place in line. */
export function alreadyStates(claim: Claim, entry: ClaimEntry): boolean {
  return (
    isStanding(claim) && isDeepStrictEqual({ ...claim, ...statedBy(entry, claim) }, { ...claim })
  );
}

const PUT_TO_REFERENCE = [
  'referee',
  'title',
  'careType',
  'tags',
  'startMonth',
  'endMonth',
] as const;

/** A reference's link and answer hold only for what they were asked. */
export function asksTheSame(earlier: Claim, stated: Partial<Claim>): boolean {
  return PUT_TO_REFERENCE.every((column) => isDeepStrictEqual(earlier[column], stated[column]));
}
