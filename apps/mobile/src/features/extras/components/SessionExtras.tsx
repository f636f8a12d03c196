import { dayText, type ExtrasOfSession, type SessionExtra } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Card, ReadFailure, Section } from '@/components';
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

const isShown = ({ status }: SessionExtra): boolean => status !== 'withdrawn';

/** Whether the family waits to hear that the caregiver can stay longer. */
export function isAskedToStay({ items }: ExtrasOfSession): boolean {
  return items.some(({ askedBy, status }) => askedBy === 'client' && status === 'pending');
}

function headingOf(extras: ExtrasOfSession, isClient: boolean): { title: string; hint?: string } {
  const { phase, openUntil } = extras;
  const hint = openUntil ? `Open until ${dayText(openUntil)}` : undefined;
  if (phase === 'after') return { title: 'Settle up', hint };
  if (phase === 'missed') return { title: 'Did the care take place?', hint };
  if (phase !== 'during' || !(isClient || isAskedToStay(extras))) return { title: 'Extras' };
  const title = isClient ? 'Running late?' : 'The family is running late';
  const listsExpense = extras.items.some((extra) => isShown(extra) && extra.kind === 'expense');
  return listsExpense ? { title: 'Extras', hint: isClient ? undefined : title } : { title };
}

/** A session's extra time, expenses and tip, with whatever the reader can do about them now. */
export function SessionExtras({
  sessionId,
  isCharged,
}: Omit<ExtrasProps, 'extras'>): ReactElement | null {
  const isClient = useMe().role === 'client';
  const { data: extras, error } = useExtras({ params: { id: sessionId } });
  if (!extras) return <ReadFailure error={error} />;
  const Actions = ACTIONS[isClient ? 'client' : 'caregiver'][extras.phase];
  const shown = extras.items.filter(isShown);
  if (!Actions && shown.length === 0) return null;
  return (
    <Section {...headingOf(extras, isClient)}>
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
