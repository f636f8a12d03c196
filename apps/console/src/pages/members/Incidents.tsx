import { dateText, incidentNames, memberOperatorRoutes, moderationReason } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { Link } from 'react-router';
import { Button, PagedTable, ReasonDialog, Section, useAction, usePages } from '@/kit';

export function Incidents({ caregiverId }: { caregiverId: string }): ReactElement {
  const list = usePages(memberOperatorRoutes.incidents, { params: { id: caregiverId } });
  const excusing = useAction(memberOperatorRoutes.excuse, 'The incident is excused');
  const [chosenId, setChosenId] = useState<string>();
  return (
    <Section title="Incidents">
      <PagedTable
        list={list}
        columns={[
          {
            title: 'What',
            cell: ({ id, kind }) => <Link to={`/bookings?q=${id}`}>{incidentNames[kind]}</Link>,
          },
          { title: 'When', cell: ({ occurredAt }) => dateText(occurredAt) },
          {
            title: 'Excuse',
            cell: ({ id, excuse }) =>
              excuse ?? <Button onClick={() => setChosenId(id)}>Excuse</Button>,
          },
        ]}
        empty={<p className="secondary">No late arrivals, no-shows or late cancellations.</p>}
      />
      {chosenId && (
        <ReasonDialog
          title="Excuse this incident?"
          hint="It leaves the caregiver's record and ranking, and they are told. Only operators see your reason."
          rule={moderationReason.shape.reason}
          submitLabel="Excuse incident"
          onSubmit={(reason) =>
            excusing.mutateAsync({ params: { id: chosenId }, body: { reason } })
          }
          onClose={() => setChosenId(undefined)}
        />
      )}
    </Section>
  );
}
