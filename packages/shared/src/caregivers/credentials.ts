import { z } from 'zod';
import { withFallback, type CareType } from '../basics';

export const certificateTypeNames = withFallback(
  {
    child_cpr: 'Infant and child CPR',
    first_aid: 'First aid',
    childcare: 'Childcare qualification',
    nursing: 'Nursing or care assistant',
    dementia_care: 'Dementia care',
    pet_first_aid: 'Pet first aid',
    driving_licence: 'Driving licence',
    other: 'Other',
  },
  'Other'
);
export type CertificateType = keyof typeof certificateTypeNames;
export const CERTIFICATE_TYPES = Object.keys(certificateTypeNames) as CertificateType[];
export const certificateTypeField = z.enum(CERTIFICATE_TYPES, 'Choose the type of certificate');

export const roleTagNames = withFallback(
  {
    infants: 'Infants',
    toddlers: 'Toddlers',
    school_age: 'School age',
    twins: 'Twins',
    additional_needs: 'Additional needs',
    dogs: 'Dogs',
    cats: 'Cats',
    medication: 'Medication',
    dementia: 'Dementia',
    mobility: 'Mobility',
    personal_care: 'Personal care',
  },
  'Other'
);
export type RoleTag = keyof typeof roleTagNames;
export const ROLE_TAGS = Object.keys(roleTagNames) as RoleTag[];
export const roleTagField = z.enum(ROLE_TAGS, 'Choose from the list');

/** Each tag once, in the list's own order. */
export const roleTagsField = z
  .array(roleTagField)
  .max(ROLE_TAGS.length)
  .overwrite((tags) => ROLE_TAGS.filter((tag) => tags.includes(tag)));

const CHILD_TAGS = ['infants', 'toddlers', 'school_age', 'twins', 'additional_needs'] as const;

/** The tags that a role may have. */
export const TAGS_OF_CARE: Record<CareType, readonly RoleTag[]> = withFallback(
  {
    nanny: CHILD_TAGS,
    babysitter: CHILD_TAGS,
    pet: ['dogs', 'cats', 'medication'],
    elder: ['dementia', 'mobility', 'personal_care'],
  },
  []
);

export const UNFIT_TAGS = 'Choose only what goes with this type of care';

export function tagsFitting(careType: CareType, tags: readonly RoleTag[]): RoleTag[] {
  return tags.filter((tag) => TAGS_OF_CARE[careType].includes(tag));
}
