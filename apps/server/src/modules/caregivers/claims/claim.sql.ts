import type { FullClaim, MediaKind } from '@tendnest/shared';
import sql, { type Sql } from 'sql-template-tag';
import { attachmentOf } from '#modules/media';

type FileJson = { id: string; kind: MediaKind } | null;

export type ClaimJson = Omit<
  FullClaim,
  'submittedAt' | 'referenceAskedAt' | 'evidence' | 'selfie'
> & {
  submittedAt: string;
  referenceAskedAt: string | null;
  evidence: FileJson;
  selfie: FileJson;
};

const SHOWN_FIELDS = sql`
  'id', k.id, 'kind', k.kind, 'status', k.status, 'title', k.title, 'careType', k.care_type,
  'details', k.details, 'startMonth', k.start_month, 'endMonth', k.end_month, 'issuer', k.issuer,
  'expiresOn', k.expires_on, 'checkedBy', k.checked_by, 'checkedOn', k.checked_on,
  'certificateType', k.certificate_type, 'tags', k.tags,
  'referenceWords', CASE WHEN k.status = 'verified' AND k.words_shown
    THEN k.reference_answer - 'about' - 'confirms' - 'mayShow' END`;

/** What families may know of `caregiver_claims k`. */
export const shownClaimJson = sql`json_build_object(${SHOWN_FIELDS})`;

const fileJson = (id: Sql): Sql =>
  sql`(SELECT json_build_object('id', e.id, 'kind', e.kind) FROM uploads e WHERE e.id = ${id})`;

/** The same with what only its owner and operators may know. */
export const fullClaimJson = sql`json_build_object(${SHOWN_FIELDS},
  'version', k.version, 'submittedAt', k.submitted_at, 'issuedOn', k.issued_on,
  'referee', k.referee, 'referenceAskedAt', k.reference_asked_at,
  'referenceAnswered', k.reference_answer IS NOT NULL, 'scanRequest', k.scan_request,
  'rejectionReason', k.rejection_reason, 'takenBack', k.taken_back,
  'evidence', ${fileJson(sql`k.evidence_id`)}, 'selfie', ${fileJson(sql`k.selfie_id`)})`;

/** The columns `identity` and `background_report` of a profile, from `caregivers c`. */
export const personalCheckColumns = sql`(
    SELECT json_build_object('checkedOn', k.checked_on) FROM caregiver_claims k
    WHERE c.identity_verified AND k.caregiver_id = c.id AND k.kind = 'identity'
  ) AS identity, (
    SELECT json_build_object('issuer', k.issuer, 'issuedOn', k.issued_on,
      'checkedOn', k.checked_on, 'lapsesOn', k.expires_on)
    FROM caregiver_claims k
    WHERE c.background_report_verified AND k.caregiver_id = c.id AND k.kind = 'background_report'
  ) AS background_report`;

export function fullClaimOf(claim: ClaimJson): FullClaim {
  const { submittedAt, referenceAskedAt, evidence, selfie } = claim;
  return {
    ...claim,
    submittedAt: new Date(submittedAt),
    referenceAskedAt: referenceAskedAt === null ? null : new Date(referenceAskedAt),
    evidence: evidence && attachmentOf(evidence),
    selfie: selfie && attachmentOf(selfie),
  };
}
