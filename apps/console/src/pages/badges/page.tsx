import {
  verificationRoutes,
  type ClaimStatus,
  type QueuedClaimReply,
  type Tone,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Button, Empty, Pill, useAddressValue, usePages, type ConsolePage } from '@/kit';
import { ClaimsPage } from '../verification/ClaimsPage';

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

function statePill(claim: QueuedClaimReply): ReactElement {
  const [tone, words] = stateOf(claim);
  return <Pill tone={tone}>{words}</Pill>;
}

function Badges(): ReactElement {
  const [caregiverId, setCaregiverId] = useAddressValue('caregiver');
  return (
    <ClaimsPage
      key={caregiverId}
      title="Badges"
      hint={
        caregiverId
          ? 'Every claim of one caregiver. Open a badge to correct it or take it back.'
          : 'Badges that have no type or tags yet, or whose reference has answered since.'
      }
      tools={
        caregiverId && <Button onClick={() => setCaregiverId()}>Show what needs a look</Button>
      }
      list={usePages(verificationRoutes.badges, { query: { caregiverId } })}
      column={{ title: 'State', cell: statePill }}
      empty={
        caregiverId ? (
          <Empty title="No claims">This caregiver has sent nothing to verify.</Empty>
        ) : (
          <Empty title="No badge needs a look">
            To take one back, find its owner under Members.
          </Empty>
        )
      }
    />
  );
}

export const page: ConsolePage = {
  path: '/badges',
  title: 'Badges',
  group: 'Queues',
  order: 9,
  queue: verificationRoutes.badges,
  Component: Badges,
};
