import { z } from 'zod';
import { CARE_TYPES, careTypeField, hourlyRateField, languageField, withFallback } from '../basics';
import { idField, textField } from '../contract';
import { radiusText, type DistanceUnit } from '../display';
import { addressSchema } from '../places';

export const PROFILE_PHOTO_LIMIT = 6;
export const HEADLINE_LIMIT = 80;
export const BIO_LIMIT = 1500;
export const TRAIT_LIMIT = 5;
export const SERVICE_RADIUS_LIMIT_KM = 50;
export const YEARS_EXPERIENCE_LIMIT = 60;
const LANGUAGE_LIMIT = 10;

export const traitNames = withFallback(
  {
    patient: 'Patient',
    playful: 'Playful',
    calm: 'Calm',
    energetic: 'Energetic',
    creative: 'Creative',
    organised: 'Organised',
    gentle: 'Gentle',
    outdoorsy: 'Outdoorsy',
    musical: 'Musical',
    chatty: 'Chatty',
    good_listener: 'Good listener',
    loves_cooking: 'Loves cooking',
  },
  'Other'
);
export type PersonalityTrait = keyof typeof traitNames;
export const PERSONALITY_TRAITS = Object.keys(traitNames) as PersonalityTrait[];
export const traitField = z.enum(PERSONALITY_TRAITS, 'Choose a word from the list');

const distinct = <Value>(values: Value[]): Value[] => [...new Set(values)];

const YEARS_MESSAGE = `Enter a whole number of years, up to ${YEARS_EXPERIENCE_LIMIT}`;

/** Always in kilometres; `unit` words its refusal. */
export function radiusField(unit: DistanceUnit): z.ZodInt {
  const message = `Choose from 1 to ${radiusText(SERVICE_RADIUS_LIMIT_KM, unit)}`;
  return z.int(message).min(1).max(SERVICE_RADIUS_LIMIT_KM);
}

export const caregiverAboutSchema = z.object({
  headline: textField(HEADLINE_LIMIT, 'Write a headline').overwrite((text) =>
    text.replace(/\s+/g, ' ')
  ),
  bio: textField(BIO_LIMIT, 'Tell families about yourself'),
  personality: z
    .array(traitField)
    .max(TRAIT_LIMIT, `Choose up to ${TRAIT_LIMIT}`)
    .overwrite(distinct),
});

export const caregiverOfferSchema = z.object({
  careTypes: z
    .array(careTypeField)
    .min(1, 'Choose at least one type of care')
    .max(CARE_TYPES.length)
    .overwrite(distinct),
  yearsExperience: z.int(YEARS_MESSAGE).min(0).max(YEARS_EXPERIENCE_LIMIT),
  hourlyRate: hourlyRateField,
  /** Replaces the earlier ones. A type of care without one goes by `hourlyRate`. */
  rates: z.partialRecord(careTypeField, hourlyRateField.nullish()).optional(),
  languages: z
    .array(languageField)
    .min(1, 'Choose at least one language')
    .max(LANGUAGE_LIMIT, `Choose up to ${LANGUAGE_LIMIT} languages`)
    .overwrite(distinct),
  nonSmoker: z.boolean(),
  hasCar: z.boolean(),
});

export const caregiverAreaSchema = z.object({
  /** Only the 500 m cell around it is kept. */
  home: z.object(addressSchema.omit({ street: true }).shape, 'Choose where you live'),
  radiusKm: radiusField('km'),
});

/** Each step of the profile is saved by itself, so every field may be left out. */
export const caregiverChangeSchema = z
  .object({
    ...caregiverAboutSchema.shape,
    ...caregiverOfferSchema.shape,
    ...caregiverAreaSchema.shape,
    /** In order; the first is the cover. */
    photoIds: z
      .array(idField)
      .max(PROFILE_PHOTO_LIMIT, `A profile holds up to ${PROFILE_PHOTO_LIMIT} photos`)
      .overwrite(distinct),
    videoId: idField.nullable(),
    paused: z.boolean(),
    /** Leaves the first-time setup, whether or not the profile is complete. */
    setupFinished: z.literal(true),
  })
  .partial();
export type CaregiverChange = z.output<typeof caregiverChangeSchema>;

/** A profile is complete, and can be found, once these are done. */
export const REQUIRED_PROFILE_STEPS = ['about', 'offer', 'area', 'photos'] as const;
export const PROFILE_STEPS = [
  ...REQUIRED_PROFILE_STEPS,
  'video',
  'experience',
  'certification',
] as const;
export type ProfileStep = (typeof PROFILE_STEPS)[number];
