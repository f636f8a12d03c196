import { z } from 'zod';
import { languageField } from '../basics';
import { defineRoute, EITHER_SIDE, idParams } from '../contract';
import { photoSchema, videoSchema } from '../media';
import {
  claimEntrySchema,
  fullClaimSchema,
  personalChecksSchema,
  shownClaimSchema,
} from './claims';
import { caregiverChangeSchema, PROFILE_STEPS, traitField } from './profile';
import { caregiverSummarySchema } from './summary';

const caregiverProfileSchema = caregiverSummarySchema.extend({
  bio: z.string(),
  personality: z.array(traitField),
  languages: z.array(languageField),
  nonSmoker: z.boolean(),
  hasCar: z.boolean(),
  radiusKm: z.int(),
  photos: z.array(photoSchema),
  video: videoSchema.nullable(),
  claims: z.array(shownClaimSchema),
  ...personalChecksSchema.shape,
  paused: z.boolean(),
  /** Complete and not paused, so families can find and invite them. */
  listed: z.boolean(),
});
export type CaregiverProfile = z.output<typeof caregiverProfileSchema>;
export type CaregiverProfileReply = z.input<typeof caregiverProfileSchema>;

export const ownProfileSchema = caregiverProfileSchema.extend({
  claims: z.array(fullClaimSchema),
  missingSteps: z.array(z.enum(PROFILE_STEPS)),
  complete: z.boolean(),
});
export type OwnCaregiverProfile = z.output<typeof ownProfileSchema>;
export type OwnCaregiverProfileReply = z.input<typeof ownProfileSchema>;

export const caregiverRoutes = {
  profile: defineRoute({
    method: 'GET',
    path: '/caregivers/:id',
    summary: 'A profile as families see it. A caregiver can open only their own',
    access: EITHER_SIDE,
    params: idParams,
    response: caregiverProfileSchema,
  }),
  mine: defineRoute({
    method: 'GET',
    path: '/me/caregiver',
    summary: "The caller's profile, with every claim and the steps still missing",
    access: ['caregiver'],
    response: ownProfileSchema,
  }),
  change: defineRoute({
    method: 'PATCH',
    path: '/me/caregiver',
    summary: "Saves the given parts of the caller's profile",
    access: ['caregiver'],
    body: caregiverChangeSchema,
    response: ownProfileSchema,
  }),
  submitClaim: defineRoute({
    method: 'POST',
    path: '/me/caregiver/claims',
    summary: 'Submits a role, a certificate, an identity or a background report for verification',
    access: ['caregiver'],
    adds: 'item',
    body: claimEntrySchema,
    response: fullClaimSchema,
  }),
  editClaim: defineRoute({
    method: 'PUT',
    path: '/me/caregiver/claims/:id',
    summary: 'Changes or resubmits a claim, which sends it back for verification',
    access: ['caregiver'],
    params: idParams,
    body: claimEntrySchema,
    response: fullClaimSchema,
  }),
  removeClaim: defineRoute({
    method: 'DELETE',
    path: '/me/caregiver/claims/:id',
    summary: 'Removes a claim with its evidence',
    access: ['caregiver'],
    params: idParams,
  }),
};
