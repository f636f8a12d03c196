import type { SessionDetail } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { Button, ItemRow, RowGroup } from '@/components';
import { BookSheet, useLeadsToBooking } from '@/features/requests';
import { useLeadsTo, useStack } from '@/navigation';
import { useMe, useNow } from '@/services';

interface Props {
  session: SessionDetail;
  canDispute?: boolean;
}

export function SessionActions({ session, canDispute }: Props): ReactElement {
  const stack = useStack();
  const { role } = useMe();
  const { id: sessionId, person, canViewProfile } = session;
  const [isBooking, setBooking] = useState(false);
  const now = useNow();
  // She may have turned back at the door, so this needs no check-in.
  const mayHaveCome = session.canCheckIn || session.checkIn || new Date(session.start) <= now;
  const canRebook = session.canBookAgain && session.status === 'completed';
  useLeadsTo(canViewProfile && ['CaregiverProfile', { caregiverId: person.id }]);
  useLeadsToBooking(canRebook ? [person.id] : []);
  return (
    <>
      {role === 'caregiver' && mayHaveCome && (
        <RowGroup>
          <ItemRow
            icon="shield-outline"
            tone="warning"
            title="I felt unsafe"
            subtitle="Tell our team. The family won't know."
            onPress={() =>
              stack.navigate('Report', {
                kind: 'session',
                subjectId: sessionId,
                personId: person.id,
              })
            }
          />
        </RowGroup>
      )}
      {role === 'client' && (canViewProfile || canDispute) && (
        <RowGroup>
          {canViewProfile && (
            <ItemRow
              icon="person-outline"
              title="View profile"
              onPress={() => stack.navigate('CaregiverProfile', { caregiverId: person.id })}
            />
          )}
          {canRebook && (
            <ItemRow icon="repeat" title="Book again" onPress={() => setBooking(true)} />
          )}
          {canDispute && (
            <ItemRow
              icon="flag-outline"
              tone="warning"
              title="Report a problem"
              onPress={() => stack.navigate('Dispute', { sessionId })}
            />
          )}
        </RowGroup>
      )}
      {session.isOpen && !session.checkIn && (
        <Button
          variant="danger"
          label="Cancel session"
          onPress={() => stack.navigate('CancelSession', { sessionId })}
        />
      )}
      {isBooking && <BookSheet caregiverId={person.id} onClose={() => setBooking(false)} />}
    </>
  );
}
