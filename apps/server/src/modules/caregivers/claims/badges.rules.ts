import { CARE_TYPES, CERTIFICATE_TYPES, ROLE_TAGS } from '@tendnest/shared';
import type { Caregiver } from '../caregiver.entity';
import type { Claim } from './claim.entity';
import { isListed } from './claim.rules';

type Badges = Pick<
  Caregiver,
  | 'verifiedExperience'
  | 'verifiedMonths'
  | 'verifiedCareTypes'
  | 'verifiedTagMonths'
  | 'verifiedCertifications'
  | 'verifiedCertificateTypes'
  | 'backgroundReportVerified'
  | 'pendingVerification'
>;

const verifiedOf = (claims: Claim[], wanted: Claim['kind']): Claim[] =>
  claims.filter(({ kind, status }) => kind === wanted && status === 'verified');

const monthNumber = (date: string): number =>
  Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));

/** A month with two roles counts once, and a role that goes on counts up to its check. */
function monthsCovered(roles: Claim[]): number {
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

export function badgesFor(claims: Claim[]): Badges {
  const roles = verifiedOf(claims, 'experience');
  const certificates = verifiedOf(claims, 'certification');
  const tagMonths = ROLE_TAGS.map(
    (tag) => [tag, monthsCovered(roles.filter(({ tags }) => tags.includes(tag)))] as const
  );
  return {
    verifiedExperience: roles.length > 0,
    verifiedMonths: monthsCovered(roles),
    verifiedCareTypes: CARE_TYPES.filter((type) => roles.some(({ careType }) => careType === type)),
    verifiedTagMonths: Object.fromEntries(tagMonths.filter(([, months]) => months > 0)),
    verifiedCertifications: certificates.length,
    verifiedCertificateTypes: CERTIFICATE_TYPES.filter((type) =>
      certificates.some(({ certificateType }) => certificateType === type)
    ),
    backgroundReportVerified: verifiedOf(claims, 'background_report').length > 0,
    pendingVerification: claims.filter(isListed).some(({ status }) => status === 'submitted'),
  };
}

/** The cover that an operator last matched to a verified identity. */
export function approvedPhotoOf(
  { photoIds: [coverId], approvedPhotoId }: Caregiver,
  claims: Claim[]
): string | null {
  if (verifiedOf(claims, 'identity').length === 0) return null;
  const isJustApproved = approvedPhotoId === null || verifiedOf(claims, 'cover_photo').length > 0;
  return isJustApproved ? (coverId ?? null) : approvedPhotoId;
}
