import { claimKindNames, type QueuedClaimReply } from '@tendnest/shared';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Page, PagedTable, useAddressValue } from '@/kit';
import { ClaimPanel } from './ClaimPanel';

interface Props {
  title: string;
  hint: string;
  tools?: ReactNode;
  list: UseInfiniteQueryResult<QueuedClaimReply[]>;
  /** Follows the column that names the claim. */
  column: { title: string; cell(claim: QueuedClaimReply): ReactNode };
  empty: ReactElement;
}

function nameOf({ title, kind, caregiver }: QueuedClaimReply): ReactElement {
  const kindName = claimKindNames[kind];
  return (
    <>
      <strong>{title}</strong>
      <p className="secondary">
        {caregiver.displayName}
        {kindName !== title.toLowerCase() && ` · ${kindName}`}
      </p>
    </>
  );
}

/** A list of claims, where deciding one opens the next. */
export function ClaimsPage({ list, column, empty, ...heading }: Props): ReactElement {
  const claims = list.data ?? [];
  const [linkedId] = useAddressValue('claim');
  // A copy, so that a refresh never swaps in a version that the operator has not read.
  const [opened, open] = useState(claims.find(({ id }) => id === linkedId));
  const place = claims.findIndex(({ id }) => id === opened?.id);
  return (
    <Page
      {...heading}
      panel={
        opened && (
          <ClaimPanel
            key={`${opened.id} ${opened.version} ${opened.status}`}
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
        columns={[{ title: 'Claim', cell: nameOf }, column]}
        empty={empty}
      />
    </Page>
  );
}
