import type { FullClaim, MediaKind } from '@tendnest/shared';
import sql from 'sql-template-tag';
import { attachmentOf } from '#modules/media';

export type ClaimJson = Omit<FullClaim, 'submittedAt' | 'evidence'> & {
  submittedAt: string;
  evidence: { id: string; kind: MediaKind } | null;
};

/** What families may know of `caregiver_claims k`. */
export const shownClaimJson = sql`jsonb_build_object(
  'id', k.id, 'kind', k.kind, 'status', k.status, 'title', k.title, 'careType', k.care_type,
  'details', k.details, 'startMonth', k.start_month, 'endMonth', k.end_month, 'issuer', k.issuer,
  'expiresOn', k.expires_on, 'checkedBy', k.checked_by, 'checkedOn', k.checked_on)`;

/** The same with what only its owner and operators may know. */
export const fullClaimJson = sql`(${shownClaimJson} || jsonb_build_object(
  'version', k.version, 'submittedAt', k.submitted_at, 'referee', k.referee,
  'rejectionReason', k.rejection_reason,
  'evidence', (
    SELECT jsonb_build_object('id', e.id, 'kind', e.kind) FROM uploads e WHERE e.id = k.evidence_id
  )))`;

export function fullClaimOf({ submittedAt, evidence, ...claim }: ClaimJson): FullClaim {
  return {
    ...claim,
    submittedAt: new Date(submittedAt),
    evidence: evidence && attachmentOf(evidence),
  };
}
