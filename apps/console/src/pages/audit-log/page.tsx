import { dayAndTimeText, operatorRoutes, type AuditMatter } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import {
  Button,
  Empty,
  MemberLink,
  Page,
  PagedTable,
  useAddressValue,
  usePages,
  type ConsolePage,
  type ItemOf,
} from '@/kit';

const MATTERS: Record<AuditMatter['type'], { name: string; address(id: string): string }> = {
  session: { name: 'Session', address: (id) => `/bookings?q=${id}` },
  dispute: { name: 'Dispute', address: (id) => `/disputes?id=${id}` },
  report: { name: 'Report', address: (id) => `/reports?id=${id}` },
  payout: { name: 'Payout', address: (id) => `/payouts?q=${id}&id=${id}` },
  ad: { name: 'Ad', address: (id) => `/ads?id=${id}` },
  support: { name: 'Request', address: (id) => `/support?view=closed&id=${id}` },
};

function Links({ matter, subjectId }: ItemOf<typeof operatorRoutes.auditLog>): ReactElement {
  return (
    <div className="row">
      {matter && (
        <Link to={MATTERS[matter.type].address(matter.id)}>{MATTERS[matter.type].name}</Link>
      )}
      {subjectId && <Link to={`?subject=${subjectId}`}>History</Link>}
    </div>
  );
}

function AuditLog(): ReactElement {
  const [subjectId, setSubjectId] = useAddressValue('subject');
  const list = usePages(operatorRoutes.auditLog, { query: { subjectId } });
  return (
    <Page
      title="Audit log"
      hint={
        subjectId
          ? 'What operators have done about one subject.'
          : 'Everything that operators have done, newest first.'
      }
      tools={subjectId && <Button onClick={() => setSubjectId()}>Show everything</Button>}
    >
      <PagedTable
        list={list}
        columns={[
          { title: 'When', cell: ({ at }) => dayAndTimeText(at) },
          { title: 'Operator', cell: ({ operatorName }) => operatorName },
          { title: 'Action', cell: ({ summary }) => summary },
          {
            title: 'Members',
            cell: ({ members }) =>
              members.map((member) => (
                <p key={member.id}>
                  <MemberLink {...member} />
                </p>
              )),
          },
          { title: 'See', cell: (entry) => <Links {...entry} /> },
        ]}
        empty={<Empty title="Nothing yet">Each decision appears here as it is made.</Empty>}
      />
    </Page>
  );
}

export const page: ConsolePage = {
  path: '/audit-log',
  title: 'Audit log',
  group: 'Manage',
  order: 9,
  Component: AuditLog,
};
