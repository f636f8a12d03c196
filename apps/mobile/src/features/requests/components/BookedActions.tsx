import type { ReactElement } from 'react';
import { Button, Row } from '@/components';
import { MessageButton } from '@/features/chat';
import { useStack } from '@/navigation';

/** Where a request leads once it has become a session. */
export function BookedActions({
  personId,
  sessionId,
}: {
  personId: string;
  sessionId: string;
}): ReactElement {
  const { navigate } = useStack();
  return (
    <Row wrap>
      <MessageButton personId={personId} />
      <Button grow label="View session" onPress={() => navigate('SessionDetail', { sessionId })} />
    </Row>
  );
}
