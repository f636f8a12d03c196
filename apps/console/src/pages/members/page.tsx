import { dateText, memberOperatorRoutes } from '@tendnest/shared';
import type { ReactElement } from 'react';
import {
  Empty,
  Page,
  PagedTable,
  SearchBox,
  useAddressValue,
  usePages,
  type ConsolePage,
} from '@/kit';
import { MemberPanel } from './MemberPanel';
import { ROLE_NAMES, STANDINGS } from './words';

function Members(): ReactElement {
  const [id, setId] = useAddressValue('id');
  const [q, setQ] = useAddressValue('q');
  const list = usePages(memberOperatorRoutes.find, { query: { q } });
  return (
    <Page
      title="Members"
      hint="Clients and caregivers, newest first."
      tools={<SearchBox label="Name, email or phone" value={q} onSearch={setQ} />}
      panel={id && <MemberPanel key={id} id={id} onClose={() => setId()} />}
    >
      <PagedTable
        list={list}
        isSelected={(member) => member.id === id}
        onSelect={(member) => setId(member.id)}
        columns={[
          {
            title: 'Member',
            cell: ({ displayName, role, town }) => (
              <>
                <strong>{displayName}</strong>
                <p className="caption">{[ROLE_NAMES[role], town].filter(Boolean).join(' · ')}</p>
              </>
            ),
          },
          { title: 'Joined', cell: ({ createdAt }) => dateText(createdAt) },
          { title: 'Account', cell: ({ standing }) => STANDINGS[standing] },
        ]}
        empty={
          <Empty title="Nobody found">
            Try part of a name, or a whole email address or phone number.
          </Empty>
        }
      />
    </Page>
  );
}

export const page: ConsolePage = {
  path: '/members',
  title: 'Members',
  group: 'Look up',
  order: 2,
  Component: Members,
};
