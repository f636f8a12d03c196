import { dayAndTimeText, extraRoutes, extraStanding, extraText } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { AuthorisedFile, Pill, Section, Table, useMoney, useRead } from '@/kit';

/** All that was asked for on a session, agreed or not, with the photos of receipts. */
export function ExtrasTable({ sessionId }: { sessionId: string }): ReactElement | null {
  const money = useMoney();
  const extras = useRead(extraRoutes.ofSession, { params: { id: sessionId } }).data?.items;
  if (!extras?.length) return null;
  return (
    <Section title="Extras">
      <Table
        rows={extras}
        columns={[
          { title: 'When', cell: ({ createdAt }) => dayAndTimeText(createdAt) },
          { title: 'From', cell: ({ askedBy }) => (askedBy === 'client' ? 'Family' : 'Caregiver') },
          {
            title: 'What',
            cell: (extra) => [extraText(extra), extra.note].filter(Boolean).join(' · '),
          },
          {
            title: 'Answer',
            cell: (extra) => (
              <Pill tone={extraStanding(extra).tone}>{extraStanding(extra).label}</Pill>
            ),
          },
          { title: 'Amount', numeric: true, cell: ({ amount }) => money(amount) },
        ]}
      />
      {extras.map(
        ({ id, photoUrl, note }) =>
          photoUrl && <AuthorisedFile key={id} url={photoUrl} label={`Receipt for ${note}`} />
      )}
    </Section>
  );
}
