import { PROFILE_STEPS, REQUIRED_PROFILE_STEPS, type ProfileStep } from '@tendnest/shared';
import type { Caregiver } from './caregiver.entity';
import type { Claim } from './claims/claim.entity';
import { isStanding } from './claims/claim.rules';

type Stated = Pick<
  Caregiver,
  'headline' | 'bio' | 'careTypes' | 'hourlyRate' | 'languages' | 'town' | 'photoIds' | 'videoId'
>;
type Judged = Pick<Claim, 'kind' | 'status'>;

export function missingSteps(profile: Stated, claims: Judged[]): ProfileStep[] {
  const kinds = claims.filter(isStanding).map(({ kind }) => kind);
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
