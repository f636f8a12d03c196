import { dayAndTimeText, operatorRoutes } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import {
  Button,
  Empty,
  Page,
  PagedTable,
  useAddressValue,
  usePages,
  type ConsolePage,
} from '@/kit';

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
            title: 'Subject',
            cell: (entry) =>
              entry.subjectId && <Link to={`?subject=${entry.subjectId}`}>History</Link>,
          },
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
