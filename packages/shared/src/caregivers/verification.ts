import { z } from 'zod';
import { personSchema } from '../basics';
import { defineRoute, idParams, pageOf, pageQuery, textField, versionField } from '../contract';
import { checkMethodField, fullClaimSchema } from './claims';

const queuedClaimSchema = fullClaimSchema.extend({
  caregiver: personSchema.extend({ town: z.string() }),
  /** Its owner is verified, and is hidden from verified-only searches while it waits. */
  priority: z.boolean(),
});
export type QueuedClaim = z.output<typeof queuedClaimSchema>;
export type QueuedClaimReply = z.input<typeof queuedClaimSchema>;

export const claimRejectionSchema = z.object({
  reason: textField(300, 'Give a reason that the caregiver can act on'),
});

export const verificationRoutes = {
  queue: defineRoute({
    method: 'GET',
    path: '/operator/verifications',
    summary: 'Claims that wait for a decision: those of verified caregivers first, then the oldest',
    access: ['operator'],
    query: pageQuery,
    response: pageOf(queuedClaimSchema),
  }),
  verify: defineRoute({
    method: 'POST',
    path: '/operator/verifications/:id/verify',
    summary: 'Verifies the version of a claim that the operator saw',
    access: ['operator'],
    params: idParams,
    body: z.object({ version: versionField, checkedBy: checkMethodField }),
  }),
  reject: defineRoute({
    method: 'POST',
    path: '/operator/verifications/:id/reject',
    summary: 'Rejects the version of a claim that the operator saw',
    access: ['operator'],
    params: idParams,
    body: claimRejectionSchema.extend({ version: versionField }),
  }),
};
