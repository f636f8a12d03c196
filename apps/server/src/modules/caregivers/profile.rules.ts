import { PROFILE_STEPS, REQUIRED_PROFILE_STEPS, type ProfileStep } from '@tendnest/shared';
import type { Caregiver } from './caregiver.entity';
import type { Claim } from './claims/claim.entity';

type Stated = Pick<
  Caregiver,
  'headline' | 'bio' | 'careTypes' | 'hourlyRate' | 'languages' | 'town' | 'photoIds' | 'videoId'
>;
type Judged = Pick<Claim, 'kind' | 'status'>;
type Dated = Judged & Pick<Claim, 'startMonth' | 'endMonth' | 'checkedOn'>;
type Badges = Pick<
  Caregiver,
  'verifiedExperience' | 'verifiedMonths' | 'verifiedCertifications' | 'pendingVerification'
>;

export function isShownToFamilies({ status }: Pick<Claim, 'status'>): boolean {
  return status === 'submitted' || status === 'verified';
}

export function missingSteps(profile: Stated, claims: Judged[]): ProfileStep[] {
  const kinds = claims.filter(isShownToFamilies).map(({ kind }) => kind);
  const done: Record<ProfileStep, boolean> = {
    about: profile.headline !== '' && profile.bio !== '',
    offer: profile.careTypes.length > 0 && profile.languages.length > 0 && profile.hourlyRate > 0,
    area: profile.town !== '',
    photos: profile.photoIds.length > 0,
    video: profile.videoId !== null,
    experience: kinds.includes('experience'),
    certification: kinds.includes('certification'),
  };
  return PROFILE_STEPS.filter((step) => !done[step]);
}

export function isComplete(profile: Stated): boolean {
  const missing = missingSteps(profile, []);
  return REQUIRED_PROFILE_STEPS.every((step) => !missing.includes(step));
}

const monthNumber = (date: string): number =>
  Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));

/** A month with two roles counts once, and a role that goes on counts up to its check. */
function monthsCovered(roles: Dated[]): number {
  const months = new Set<number>();
  for (const { startMonth, endMonth, checkedOn } of roles) {
    const end = endMonth ?? checkedOn;
    if (!startMonth || !end) continue;
    for (let month = monthNumber(startMonth); month <= monthNumber(end); month += 1) {
      months.add(month);
    }
  }
  return months.size;
}

export function badgesFor(claims: Dated[]): Badges {
  const verified = claims.filter(({ status }) => status === 'verified');
  const roles = verified.filter(({ kind }) => kind === 'experience');
  return {
    verifiedExperience: roles.length > 0,
    verifiedMonths: monthsCovered(roles),
    verifiedCertifications: verified.length - roles.length,
    pendingVerification: claims.some(({ status }) => status === 'submitted'),
  };
}
