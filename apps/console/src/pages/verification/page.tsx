import { verificationRoutes } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Empty, Pill, fromNowText, usePages, type ConsolePage } from '@/kit';
import { ClaimsPage } from './ClaimsPage';

function VerificationQueue(): ReactElement {
  return (
    <ClaimsPage
      title="Verification"
      hint="Verified caregivers come first, since a pending item hides them from verified-only searches."
      list={usePages(verificationRoutes.queue)}
      column={{
        title: 'Sent',
        cell: ({ submittedAt, priority, referenceAnswered }) => (
          <>
            <p>{fromNowText(submittedAt)}</p>
            {priority && <Pill tone="urgent">Priority</Pill>}{' '}
            {referenceAnswered && <Pill tone="info">Answered</Pill>}
          </>
        ),
      }}
      empty={
        <Empty title="Nothing to verify">What caregivers send to be checked appears here.</Empty>
      }
    />
  );
}

export const page: ConsolePage = {
  path: '/verification',
  title: 'Verification',
  group: 'Queues',
  order: 1,
  queue: verificationRoutes.queue,
  Component: VerificationQueue,
};
