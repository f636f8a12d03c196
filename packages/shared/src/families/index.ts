import { z } from 'zod';
import {
  CARE_TYPES,
  careTypeField,
  hourlyRateField,
  languageField,
  SPOKEN_LANGUAGES,
  withFallback,
  type CareType,
} from '../basics';
import { defineRoute, idField, idParams, textField } from '../contract';
import { countText } from '../display';
import { proofField } from '../matching/proofs';
import { addressSchema } from '../places';
import { careDetailFields, emergencyContactSchema } from './care-sheet';

export * from './care-sheet';

export const DEPENDANTS_PER_FAMILY = 20;
export const DEPENDANT_NOTES_LENGTH = 2000;

export const DEPENDANT_KINDS = ['child', 'pet', 'elder'] as const;
export type DependantKind = (typeof DEPENDANT_KINDS)[number];

export const dependantKindNames: Record<DependantKind, string> = withFallback(
  {
    child: 'Child',
    pet: 'Pet',
    elder: 'Older adult',
  },
  'Family member'
);

export const dependantKindForCare: Record<CareType, DependantKind> = {
  nanny: 'child',
  babysitter: 'child',
  pet: 'pet',
  elder: 'elder',
};

/** Below this, an age that was given in months is told in months. */
export const MONTHS_AS_BABY = 24;

const AGE_RULE = "Enter whole years up to 120, or a baby's age in months";
const MONTHS_RULE = 'Enter whole months up to 60, or the age in years';

export const dependantInput = z.object({
  name: textField(60, 'Enter a name'),
  kind: z.enum(DEPENDANT_KINDS, 'Choose who this is'),
  /** The age today. It is counted on from the day on which it was given. */
  ageYears: z.int(AGE_RULE).min(0, AGE_RULE).max(120, AGE_RULE).nullable(),
  /** A baby's whole age, in place of `ageYears`. */
  ageMonths: z.int(MONTHS_RULE).min(0, MONTHS_RULE).max(60, MONTHS_RULE).nullish(),
  notes: textField(DEPENDANT_NOTES_LENGTH),
  ...careDetailFields,
});

export const dependantSchema = dependantInput.extend({ id: idField });
export type DependantDetails = z.input<typeof dependantSchema>;

/** All that a caregiver learns of a dependant before a booking is confirmed. */
export const dependantOutlineSchema = dependantInput.pick({
  kind: true,
  ageYears: true,
  ageMonths: true,
});
export type DependantOutline = z.input<typeof dependantOutlineSchema>;

function ageText({ ageYears, ageMonths = null }: DependantOutline): string | null {
  if (ageMonths !== null) return ageMonths === 0 ? 'newborn' : countText(ageMonths, 'month');
  if (ageYears === null) return null;
  return ageYears === 0 ? 'under 1' : `age ${ageYears}`;
}

/** "Juniper (age 4)", "Theo (7 months)", or without a name "Child (age 4)". */
function dependantText(dependant: DependantOutline & { name?: string }): string {
  const who = dependant.name ?? dependantKindNames[dependant.kind];
  const age = ageText(dependant);
  return age ? `${who} (${age})` : who;
}

export function dependantsText(dependants: DependantOutline[]): string {
  return dependants.map(dependantText).join(', ');
}

export const familyProfileInput = z.object({
  careTypes: z
    .array(careTypeField)
    .min(1, 'Choose at least one type of care')
    .max(CARE_TYPES.length),
  address: addressSchema,
  languages: z.array(languageField).max(SPOKEN_LANGUAGES.length),
  wantsNonSmoker: z.boolean(),
  wantsCar: z.boolean(),
  budgetPerHour: hourlyRateField.nullable(),
});

const familySchema = z.object({
  /** Null until the client has finished setup. */
  profile: familyProfileInput.extend({ timeZone: z.string() }).nullable(),
  dependants: z.array(dependantSchema),
  emergencyContacts: z.array(emergencyContactSchema).optional(),
  /** What suits these dependants at their ages, and so counts in best match. */
  suitedProofs: z.array(proofField).default([]),
});
export type Family = z.input<typeof familySchema>;

export const familyRoutes = {
  mine: defineRoute({
    method: 'GET',
    path: '/family',
    summary: 'My needs, address, preferences and dependants',
    access: ['client'],
    response: familySchema,
  }),
  saveProfile: defineRoute({
    method: 'PUT',
    path: '/family',
    summary: 'Save my needs, address and preferences, which finishes setup',
    access: ['client'],
    body: familyProfileInput,
    response: familySchema,
  }),
  addDependant: defineRoute({
    method: 'POST',
    path: '/family/dependants',
    summary: 'Add someone who needs care',
    access: ['client'],
    adds: 'family member',
    body: dependantInput,
    response: dependantSchema,
  }),
  editDependant: defineRoute({
    method: 'PUT',
    path: '/family/dependants/:id',
    summary: 'Change a dependant',
    access: ['client'],
    params: idParams,
    body: dependantInput,
    response: dependantSchema,
  }),
  removeDependant: defineRoute({
    method: 'DELETE',
    path: '/family/dependants/:id',
    summary: 'Remove a dependant who is on no current job',
    access: ['client'],
    params: idParams,
  }),
};
