import type { ClaimStatus, QueuedClaimReply, Tone } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Pill } from '@/kit';

const STATES: Record<ClaimStatus, [Tone, string]> = {
  submitted: ['warning', 'Pending'],
  verified: ['success', 'Verified'],
  rejected: ['error', 'Rejected'],
  expired: ['neutral', 'Expired'],
};

function stateOf(claim: QueuedClaimReply): [Tone, string] {
  if (claim.scanRequest) return ['warning', 'Awaits a scan'];
  if (claim.status === 'rejected' && claim.takenBack) return ['error', 'Taken back'];
  if (!claim.needsReview) return STATES[claim.status];
  if (!claim.referenceAnswer) return ['info', claim.careType ? 'No tags' : 'No type'];
  return claim.referenceAnswer.confirms ? ['info', 'New answer'] : ['urgent', 'Not confirmed'];
}

export function statePill(claim: QueuedClaimReply): ReactElement {
  const [tone, words] = stateOf(claim);
  return <Pill tone={tone}>{words}</Pill>;
}
