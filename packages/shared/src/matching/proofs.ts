import { z } from 'zod';
import type { CareType } from '../basics';
import {
  CERTIFICATE_TYPES,
  ROLE_TAGS,
  roleTagNames,
  TAGS_OF_CARE,
  type CaregiverSummaryReply,
  type RoleTag,
} from '../caregivers';

export const PERSONAL_PROOFS = ['identity', 'background_report'] as const;
export const CERTIFICATE_PROOFS = CERTIFICATE_TYPES.filter((type) => type !== 'other');

/** Everything that an operator can have verified and a family can search by. */
export const PROOFS = [...PERSONAL_PROOFS, ...ROLE_TAGS, ...CERTIFICATE_PROOFS];
export type Proof = (typeof PROOFS)[number];
export const proofField = z.enum(PROOFS, 'Choose from the list of things that we verify');

/** Short enough for a chip. */
export const proofNames: Record<Proof, string> = {
  identity: 'ID checked',
  background_report: 'Background report',
  ...roleTagNames,
  child_cpr: 'Infant CPR',
  first_aid: 'First aid',
  childcare: 'Childcare qualification',
  nursing: 'Nursing or care assistant',
  dementia_care: 'Dementia training',
  pet_first_aid: 'Pet first aid',
  driving_licence: 'Driving licence',
};

export const isRoleTag = (proof: Proof): proof is RoleTag => proof in roleTagNames;

const CHILD_CERTIFICATES: Proof[] = ['child_cpr', 'first_aid', 'childcare'];
const CERTIFICATES_OF_CARE: Record<CareType, Proof[]> = {
  nanny: CHILD_CERTIFICATES,
  babysitter: CHILD_CERTIFICATES,
  pet: ['pet_first_aid'],
  elder: ['nursing', 'dementia_care', 'first_aid'],
};

/** Those that matter to a type of care; all of them where none is chosen. */
export function proofsForCare(careType?: CareType | null): Proof[] {
  if (!careType) return PROOFS;
  const particular = [...TAGS_OF_CARE[careType], ...CERTIFICATES_OF_CARE[careType]];
  return [...PERSONAL_PROOFS, ...particular, 'driving_licence'];
}

type Verified = Pick<
  CaregiverSummaryReply,
  'identityVerified' | 'backgroundReportVerified' | 'verifiedTagMonths' | 'verifiedCertificateTypes'
>;

export function proofsOf(caregiver: Verified): Proof[] {
  return PROOFS.filter((proof) => {
    if (proof === 'identity') return caregiver.identityVerified;
    if (proof === 'background_report') return caregiver.backgroundReportVerified;
    return isRoleTag(proof)
      ? caregiver.verifiedTagMonths?.[proof]
      : caregiver.verifiedCertificateTypes?.includes(proof);
  });
}
