import { z } from 'zod';
import { careTypeField, moneyField, personSchema } from '../basics';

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
  /** Null until the first review. */
  ratingAvg: z.number().nullable(),
  ratingCount: z.int(),
  verifiedExperience: z.boolean(),
  verifiedMonths: z.int(),
  verifiedCertifications: z.int(),
  pendingVerification: z.boolean(),
  hasVideo: z.boolean(),
});
export type CaregiverSummary = z.output<typeof caregiverSummarySchema>;
export type CaregiverSummaryReply = z.input<typeof caregiverSummarySchema>;
