import { dayText, type ExtrasOfSession } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Card, Section } from '@/components';
import { useMe } from '@/services';
import { useExtras } from '@/services/api/endpoints/extras';
import type { ExtrasProps } from '../types';
import { CaregiverRequests } from './CaregiverRequests';
import { ExtraRow } from './ExtraRow';
import { RunningLate } from './RunningLate';
import { SettleUpForm } from './SettleUpForm';
import { UnrecordedCare } from './UnrecordedCare';

const ACTIONS = {
  client: { during: RunningLate, after: SettleUpForm, missed: UnrecordedCare, closed: null },
  caregiver: {
    during: CaregiverRequests,
    after: CaregiverRequests,
    missed: UnrecordedCare,
    closed: null,
  },
};

/** Whether the family waits to hear that the caregiver can stay longer. */
export function isAskedToStay({ items }: ExtrasOfSession): boolean {
  return items.some(({ askedBy, status }) => askedBy === 'client' && status === 'pending');
}

function titleOf(extras: ExtrasOfSession, isClient: boolean): string {
  const { phase } = extras;
  if (phase === 'after') return 'Settle up';
  if (phase === 'missed') return 'Did the care take place?';
  if (phase === 'during' && isClient) return 'Running late?';
  return isAskedToStay(extras) ? 'The family is running late' : 'Extras';
}

/** A session's extra time, expenses and tip, with whatever the reader can do about them now. */
export function SessionExtras({
  sessionId,
  isCharged,
}: Omit<ExtrasProps, 'extras'>): ReactElement | null {
  const isClient = useMe().role === 'client';
  const extras = useExtras({ params: { id: sessionId } }).data;
  if (!extras) return null;
  const Actions = ACTIONS[isClient ? 'client' : 'caregiver'][extras.phase];
  const shown = extras.items.filter(({ status }) => status !== 'withdrawn');
  if (!Actions && shown.length === 0) return null;
  const until = Actions && extras.openUntil;
  return (
    <Section
      title={titleOf(extras, isClient)}
      hint={until ? `Open until ${dayText(until)}` : undefined}
    >
      <Card>
        {shown.map((extra) => (
          <ExtraRow key={extra.id} extra={extra} phase={extras.phase} isCharged={isCharged} />
        ))}
        {Actions && (
          <Actions key={sessionId} sessionId={sessionId} extras={extras} isCharged={isCharged} />
        )}
      </Card>
    </Section>
  );
}
