import { dateText, incidentNames, memberOperatorRoutes, moderationReason } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { Link } from 'react-router';
import { Button, PagedTable, ReasonDialog, Section, useAction, usePages, type ItemOf } from '@/kit';

export function Incidents({ caregiverId }: { caregiverId: string }): ReactElement {
  const list = usePages(memberOperatorRoutes.incidents, { params: { id: caregiverId } });
  const excusing = useAction(memberOperatorRoutes.excuse, 'The incident is excused');
  const [chosen, setChosen] = useState<ItemOf<typeof memberOperatorRoutes.incidents>>();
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
            cell: (incident) =>
              incident.excuse ?? <Button onClick={() => setChosen(incident)}>Excuse</Button>,
          },
        ]}
        empty={<p className="secondary">No late arrivals, no-shows or late cancellations.</p>}
      />
      {chosen && (
        <ReasonDialog
          title={`Excuse the ${incidentNames[chosen.kind].toLowerCase()} of ${dateText(chosen.occurredAt)}?`}
          hint="It leaves the caregiver's record and ranking, and they are told. Only operators see your reason."
          rule={moderationReason.shape.reason}
          submitLabel="Excuse incident"
          onSubmit={(reason) =>
            excusing.mutateAsync({ params: { id: chosen.id }, body: { reason } })
          }
          onClose={() => setChosen(undefined)}
        />
      )}
    </Section>
  );
}
