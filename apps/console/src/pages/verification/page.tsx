import { relativeTimeText, verificationRoutes, type QueuedClaimReply } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { Empty, Page, PagedTable, Pill, usePages, type ConsolePage } from '@/kit';
import { ClaimPanel } from './ClaimPanel';

function VerificationQueue(): ReactElement {
  const list = usePages(verificationRoutes.queue);
  // A copy, so that a refresh never swaps in a version that the operator has not read.
  const [opened, open] = useState<QueuedClaimReply>();
  const claims = list.data ?? [];
  const place = claims.findIndex(({ id }) => id === opened?.id);
  return (
    <Page
      title="Verification"
      hint="Verified caregivers come first, since a pending item hides them from verified-only searches."
      panel={
        opened && (
          <ClaimPanel
            key={`${opened.id} ${opened.version}`}
            claim={opened}
            latest={claims[place]}
            onOpen={open}
            onDecided={() => open(claims[place + 1] ?? claims[place - 1])}
          />
        )
      }
    >
      <PagedTable
        list={list}
        isSelected={({ id }) => id === opened?.id}
        onSelect={(claim) => open(claim)}
        columns={[
          {
            title: 'Claim',
            cell: ({ title, kind, caregiver }) => (
              <>
                <strong>{title}</strong>
                <p className="secondary">
                  {caregiver.displayName} · {kind}
                </p>
              </>
            ),
          },
          {
            title: 'Sent',
            cell: ({ submittedAt, priority }) => (
              <>
                <p>{relativeTimeText(submittedAt)}</p>
                {priority && <Pill tone="urgent">Priority</Pill>}
              </>
            ),
          },
        ]}
        empty={
          <Empty title="Nothing to verify">New experience and certifications appear here.</Empty>
        }
      />
    </Page>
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
