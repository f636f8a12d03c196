import { verificationRoutes } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Button, Empty, useAddressValue, usePages, type ConsolePage } from '@/kit';
import { ClaimsPage } from '../verification/ClaimsPage';
import { statePill } from './statePill';

function Badges(): ReactElement {
  const [caregiverId, setCaregiverId] = useAddressValue('caregiver');
  return (
    <ClaimsPage
      key={caregiverId}
      title="Badges"
      hint={
        caregiverId
          ? 'Every claim of one caregiver. Open a badge to correct it or take it back.'
          : 'Badges that have no type or tags yet, or whose reference has answered since.'
      }
      tools={
        caregiverId && <Button onClick={() => setCaregiverId()}>Show what needs a look</Button>
      }
      list={usePages(verificationRoutes.badges, { query: { caregiverId } })}
      column={{ title: 'State', cell: statePill }}
      empty={
        caregiverId ? (
          <Empty title="No claims">This caregiver has sent nothing to verify.</Empty>
        ) : (
          <Empty title="No badge needs a look">
            To take one back, find its owner under Members.
          </Empty>
        )
      }
    />
  );
}

export const page: ConsolePage = {
  path: '/badges',
  title: 'Badges',
  group: 'Queues',
  order: 9,
  queue: verificationRoutes.badges,
  Component: Badges,
};
