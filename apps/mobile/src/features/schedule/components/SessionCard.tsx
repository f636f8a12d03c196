import {
  nearDayText,
  sessionStatusNames,
  sessionStatusTones,
  timeRangeText,
  withFallback,
  type SessionStatus,
  type ListedSession,
} from '@tendnest/shared';
import { memo, type ReactElement } from 'react';
import { Avatar, Card, Column, FaceRow, Pill, Row, Text } from '@/components';
import { ProposalPill } from '@/features/changes';
import { useLink } from '@/navigation';
import { useMe, useNow } from '@/services';

export function SessionStatusPill({ status }: { status: SessionStatus }): ReactElement {
  return <Pill label={sessionStatusNames[status]} tone={sessionStatusTones[status]} />;
}

/** Shown only where it changes what someone should do. */
export function SecuredPill({ session }: { session: ListedSession }): ReactElement | null {
  const { role } = useMe();
  if (session.paymentStatus === 'failed') {
    const isOver = session.status === 'completed' || session.status === 'cancelled';
    const forCaregiver = isOver ? 'Not paid in full' : 'Payment not secured';
    const label = role === 'client' ? 'Payment needed' : forCaregiver;
    return <Pill label={label} tone="warning" icon="warning" />;
  }
  const isSecured = session.paymentStatus === 'authorised' && session.secured;
  if (!isSecured || session.status === 'missed') return null;
  return <Pill label="Payment secured" tone="success" icon="lock-closed" />;
}

const EXTRAS_TO_ANSWER = withFallback(
  { time: 'Extra time to answer', expense: 'Expense to answer', care: 'Care to confirm' },
  'Request to answer'
);

/** When a session is, and with whom. */
export function SessionOutline({ session }: { session: ListedSession }): ReactElement {
  const { person, start, end, timeZone, extraToAnswer } = session;
  const now = useNow();
  return (
    <FaceRow face={<Avatar person={person} />} align="flex-start" gap={8}>
      <Column gap={0}>
        <Text variant="strong">{nearDayText(start, timeZone, now)}</Text>
        <Text>{timeRangeText(start, end, timeZone)}</Text>
        <Text variant="small">
          {person.displayName} · {session.title}
        </Text>
      </Column>
      <Row gap={6} wrap>
        <SessionStatusPill status={session.status} />
        <SecuredPill session={session} />
        <ProposalPill session={session} />
        {extraToAnswer && (
          <Pill label={EXTRAS_TO_ANSWER[extraToAnswer]} tone="warning" icon="receipt-outline" />
        )}
      </Row>
    </FaceRow>
  );
}

export const SessionCard = memo(function SessionCard({ session }: { session: ListedSession }) {
  return (
    <Card onPress={useLink('SessionDetail', { sessionId: session.id })}>
      <SessionOutline session={session} />
    </Card>
  );
});
