import { isDeepStrictEqual } from 'node:util';
import {
  checkMethodNames,
  claimKindNames,
  claimLabelsText,
  DAY_MS,
  hasWordsToShow,
  IDENTITY_CHECKS,
  SCAN_WAIT_DAYS,
  shifted,
  tagsFitting,
  UNFIT_TAGS,
  type ClaimFindings,
  type Verification,
} from '@tendnest/shared';
import type { Notice } from '#modules/notifications';
import { Refusal } from '#platform';
import type { Claim } from '../claims/claim.entity';
import { isConfidential, isListed, UNCHECKED } from '../claims/claim.rules';

/** What an operator's action does to a claim, tells its owner, and leaves in the audit log. */
export interface Decision {
  change: Partial<Claim>;
  notice?: Pick<Notice, 'kind' | 'title' | 'body' | 'key'>;
  action: string;
  summary: string;
}

type Settled = Pick<Claim, 'certificateType' | 'tags' | 'wordsShown' | 'needsReview'>;

const A_CLAIM: Record<Claim['kind'], string> = {
  experience: 'an experience entry',
  certification: 'a certification',
  identity: 'an identity',
  background_report: 'a background report',
  cover_photo: 'a new cover photo',
};

function settle(claim: Claim, findings: ClaimFindings): Settled {
  const { certificateType = claim.certificateType, tags = claim.tags } = findings;
  const { showWords: wordsShown = claim.wordsShown } = findings;
  const isCertificate = claim.kind === 'certification';
  if (certificateType && !isCertificate) {
    throw Refusal.invalid({ certificateType: 'Only a certificate has a type' });
  }
  if ((claim.careType ? tagsFitting(claim.careType, tags) : []).length < tags.length) {
    throw Refusal.invalid({ tags: UNFIT_TAGS });
  }
  if (wordsShown && !hasWordsToShow(claim.referenceAnswer)) {
    throw Refusal.invalid({ showWords: 'No reference has agreed to their words being shown' });
  }
  return { certificateType, tags, wordsShown, needsReview: isCertificate && !certificateType };
}

/** What the owner should know of an operator's findings, in sentences. */
function newsOf(claim: Claim, settled: Settled): string[] {
  const news = [];
  if (
    claim.certificateType !== settled.certificateType ||
    !isDeepStrictEqual(claim.tags, settled.tags)
  ) {
    const labels = claimLabelsText(settled);
    news.push(labels ? `It counts for: ${labels}.` : "We couldn't confirm what it involved.");
  }
  if (claim.wordsShown !== settled.wordsShown) {
    news.push(`Families ${settled.wordsShown ? 'now' : 'no longer'} see your reference's words.`);
  }
  return news;
}

const about = (claim: Claim, reason: string): string =>
  isListed(claim) ? `“${claim.title}”: ${reason}` : reason;

function badgeText({ kind, title }: Claim): string {
  if (kind === 'cover_photo') return 'Your identity badge is back on your profile.';
  return isConfidential({ kind })
    ? 'Your profile now carries its badge, and we have erased what you sent.'
    : `“${title}” now carries a badge on your profile.`;
}

export function verification(claim: Claim, found: Verification, checkedOn: string): Decision {
  const { kind } = claim;
  const { checkedBy, confirmed } = found;
  const method = checkMethodNames[checkedBy];
  if (!(checkedBy === 'document' ? claim.evidenceId : claim.referee)) {
    throw Refusal.invalid({ checkedBy: `This item has no ${method} to check` });
  }
  if (kind === 'identity' && !IDENTITY_CHECKS.every((check) => confirmed.includes(check))) {
    throw Refusal.invalid({ confirmed: 'Confirm the name, the face and the age' });
  }
  const settled = settle(claim, found);
  return {
    change: {
      ...settled,
      status: 'verified',
      checkedBy,
      checkedOn,
      priority: false,
      scanRequest: null,
      rejectionReason: null,
      takenBack: false,
    },
    notice: {
      kind: 'claim_verified',
      // One mail tells of all that an operator verifies in a sitting.
      key: `verified:${claim.caregiverId}`,
      title: `Your ${claimKindNames[kind]} is verified`,
      body: [badgeText(claim), ...newsOf(claim, settled)].join(' '),
    },
    action: 'claim.verify',
    summary: `Verified ${A_CLAIM[kind]}${isListed(claim) ? ` by its ${method}` : ''}`,
  };
}

const rejected = (rejectionReason: string, takenBack: boolean): Partial<Claim> => ({
  ...UNCHECKED,
  status: 'rejected',
  rejectionReason,
  takenBack,
  priority: false,
  scanRequest: null,
  warnAt: null,
  expireAt: null,
});

export function rejection(claim: Claim, reason: string): Decision {
  return {
    change: rejected(reason, false),
    notice: {
      kind: 'claim_rejected',
      title: `We couldn't verify your ${claimKindNames[claim.kind]}`,
      body: about(claim, reason),
    },
    action: 'claim.reject',
    summary: `Rejected ${A_CLAIM[claim.kind]}`,
  };
}

export function takingBack(claim: Claim, reason: string): Decision {
  return {
    change: rejected(reason, true),
    notice: {
      kind: 'claim_taken_back',
      title: `We've taken back your ${claimKindNames[claim.kind]} badge`,
      body: about(claim, reason),
    },
    action: 'claim.take_back',
    summary: `Took back the badge of ${A_CLAIM[claim.kind]}`,
  };
}

export function scanRequest(claim: Claim, reason: string, now: Date): Decision {
  if (!claim.evidenceId || claim.kind === 'cover_photo') {
    throw Refusal.conflict('no_scan', 'This item has no document to scan again.');
  }
  return {
    change: {
      scanRequest: reason,
      version: claim.version + 1,
      eraseFilesAt: isConfidential(claim) ? shifted(now, SCAN_WAIT_DAYS * DAY_MS) : null,
    },
    notice: {
      kind: 'claim_scan_requested',
      title: `We need a better scan for your ${claimKindNames[claim.kind]}`,
      body: about(claim, reason),
    },
    action: 'claim.request_scan',
    summary: `Asked for a better scan for ${A_CLAIM[claim.kind]}`,
  };
}

export function amendment(claim: Claim, findings: ClaimFindings): Decision {
  const settled = settle(claim, findings);
  const news = newsOf(claim, settled).join(' ');
  return {
    change: { ...settled, version: claim.version + 1 },
    notice: news
      ? {
          kind: 'claim_amended',
          key: `amended:${claim.id}`,
          title: "We've updated a badge",
          body: about(claim, news),
        }
      : undefined,
    action: 'claim.amend',
    summary: `Reviewed the badge of ${A_CLAIM[claim.kind]}`,
  };
}
