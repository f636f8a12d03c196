import { z } from 'zod';
import { personSchema } from '../basics';
import {
  defineRoute,
  idField,
  idParams,
  pageOf,
  pageQuery,
  textField,
  versionField,
} from '../contract';
import { checkMethodField, fullClaimSchema } from './claims';
import { certificateTypeField, roleTagsField } from './credentials';
import { referenceAnswerSchema } from './references';

const queuedClaimSchema = fullClaimSchema.extend({
  caregiver: personSchema.extend({ town: z.string() }),
  /** Its owner is verified, and is hidden from some searches while it waits. */
  priority: z.boolean(),
  /** It is verified, but has no type or tags yet, or its reference has answered since. */
  needsReview: z.boolean(),
  referenceAnswer: referenceAnswerSchema.nullable(),
  /** What a face is compared with: the profile's photos, or for a new cover the approved one. */
  photoUrls: z.array(z.string()),
});
export type QueuedClaim = z.output<typeof queuedClaimSchema>;
export type QueuedClaimReply = z.input<typeof queuedClaimSchema>;

const reasonedDecisionSchema = z.object({
  version: versionField,
  reason: textField(300, 'Give a reason that the caregiver can act on'),
});

/** What an operator confirms or corrects. Whatever is left out stays as it is. */
const findingsSchema = z.object({
  certificateType: certificateTypeField.optional(),
  tags: roleTagsField.optional(),
  /** Puts the reference's words on the profile, if the reference agreed to that. */
  showWords: z.boolean().optional(),
});
export type ClaimFindings = z.output<typeof findingsSchema>;

export const identityCheckNames = {
  name: 'The name on the ID is the name on the profile',
  face: "The ID, the selfie and the profile's cover photo show the same person",
  adult: 'They are 18 or over',
} as const;
export type IdentityCheck = keyof typeof identityCheckNames;
export const IDENTITY_CHECKS = Object.keys(identityCheckNames) as IdentityCheck[];

const verificationSchema = findingsSchema.extend({
  version: versionField,
  checkedBy: checkMethodField,
  /** An identity needs all of these. */
  confirmed: z.array(z.enum(IDENTITY_CHECKS)).max(IDENTITY_CHECKS.length).default([]),
});
export type Verification = z.output<typeof verificationSchema>;

const decision = { method: 'POST', access: ['operator'], params: idParams } as const;

export const verificationRoutes = {
  queue: defineRoute({
    method: 'GET',
    path: '/operator/verifications',
    summary: 'Claims that wait for a decision: those of verified caregivers first, then the oldest',
    access: ['operator'],
    query: pageQuery,
    response: pageOf(queuedClaimSchema),
  }),
  badges: defineRoute({
    method: 'GET',
    path: '/operator/badges',
    summary: "Verified claims that need another look, or with `caregiverId` all of one caregiver's",
    access: ['operator'],
    query: pageQuery.extend({ caregiverId: idField.optional() }),
    response: pageOf(queuedClaimSchema),
  }),
  verify: defineRoute({
    ...decision,
    path: '/operator/verifications/:id/verify',
    summary: 'Verifies the version of a claim that the operator saw',
    body: verificationSchema,
  }),
  reject: defineRoute({
    ...decision,
    path: '/operator/verifications/:id/reject',
    summary: 'Rejects the version of a claim that the operator saw',
    body: reasonedDecisionSchema,
  }),
  requestScan: defineRoute({
    ...decision,
    path: '/operator/verifications/:id/request-scan',
    summary: 'Asks for a better scan. The claim stays pending, and leaves the queue until it comes',
    body: reasonedDecisionSchema,
  }),
  amend: defineRoute({
    ...decision,
    path: '/operator/verifications/:id/amend',
    summary: "Sets the type or tags of a verified claim, and whether its reference's words show",
    body: findingsSchema.extend({ version: versionField }),
  }),
  takeBack: defineRoute({
    ...decision,
    path: '/operator/verifications/:id/take-back',
    summary: 'Takes the badge from a verified claim, which becomes rejected',
    body: reasonedDecisionSchema,
  }),
};
