import { z } from 'zod';
import { careTypeField, moneyField, personSchema } from '../basics';
import { certificateTypeField, roleTagField } from './credentials';

/** Where a caregiver with no reviews ranks, on the scale of stars. */
export const UNRATED_RANKING_SCORE = 4;

/** What a card shows of a caregiver. `photoUrl` is the cover photo in card size. */
export const caregiverSummarySchema = personSchema.extend({
  photoPlaceholder: z.string().nullable(),
  headline: z.string(),
  town: z.string(),
  careTypes: z.array(careTypeField),
  yearsExperience: z.int(),
  hourlyRate: moneyField,
  /** The types of care that have a rate other than `hourlyRate`. */
  rates: z.partialRecord(careTypeField, moneyField).default({}),
  /** Null until the first review. */
  ratingAvg: z.number().nullable(),
  ratingCount: z.int(),
  verifiedExperience: z.boolean(),
  verifiedMonths: z.int(),
  /** How many months of verified roles have each tag. */
  verifiedTagMonths: z.partialRecord(roleTagField, z.int()).default({}),
  verifiedCertifications: z.int(),
  verifiedCertificateTypes: z.array(certificateTypeField).default([]),
  identityVerified: z.boolean().default(false),
  backgroundReportVerified: z.boolean().default(false),
  pendingVerification: z.boolean(),
  hasVideo: z.boolean(),
});
export type CaregiverSummary = z.output<typeof caregiverSummarySchema>;
export type CaregiverSummaryReply = z.input<typeof caregiverSummarySchema>;
