import { isFormerMember, type SessionDetail } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Button, ItemRow, RowGroup } from '@/components';
import { useStack } from '@/navigation';
import { useMe } from '@/services';

interface Props {
  session: SessionDetail;
  canDispute?: boolean;
}

export function SessionActions({ session, canDispute }: Props): ReactElement {
  const stack = useStack();
  const { role } = useMe();
  const { id: sessionId, person, jobId } = session;
  const hasProfile = !isFormerMember(person);
  return (
    <>
      {role === 'client' && (hasProfile || canDispute) && (
        <RowGroup>
          {hasProfile && (
            <ItemRow
              icon="person-outline"
              title="View profile"
              onPress={() => stack.navigate('CaregiverProfile', { caregiverId: person.id })}
            />
          )}
          {hasProfile && session.status === 'completed' && (
            <ItemRow
              icon="repeat"
              title="Book again"
              onPress={() =>
                stack.navigate('PostJob', { inviteCaregiverId: person.id, likeJobId: jobId })
              }
            />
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
    </>
  );
}
