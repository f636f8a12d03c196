import { claimKindNames, dateText, verificationRoutes, type Person } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { PagedTable, usePages } from '@/kit';
import { statePill } from '../badges/statePill';

export function Claims({ member: { id } }: { member: Person }): ReactElement {
  const list = usePages(verificationRoutes.badges, { query: { caregiverId: id } });
  return (
    <div className="stack tight">
      <PagedTable
        list={list}
        columns={[
          {
            title: 'Claim',
            cell: ({ id: claimId, title, kind, status, rejectionReason }) => (
              <>
                <Link to={`/badges?caregiver=${id}&claim=${claimId}`}>{title}</Link>
                {claimKindNames[kind] !== title.toLowerCase() && ` · ${claimKindNames[kind]}`}
                {status === 'rejected' && <p className="secondary">{rejectionReason}</p>}
              </>
            ),
          },
          { title: 'Sent', cell: ({ submittedAt }) => dateText(submittedAt) },
          { title: 'State', cell: statePill },
        ]}
        empty={<p className="secondary">This caregiver has sent nothing to verify.</p>}
      />
      {Boolean(list.data?.length) && (
        <Link to={`/badges?caregiver=${id}`}>See the evidence, or decide on a claim</Link>
      )}
    </div>
  );
}
